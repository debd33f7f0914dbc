import Yoga from 'yoga-layout';
import {readBoxes} from './pageBoxes.js';

// Phones lay out with Yoga, which differs from a browser in percentages, shrinking and scrolling.
const config = Yoga.Config.create();
config.setErrata(Yoga.ERRATA_ALL);
config.setPointScaleFactor(0);

const TOLERANCE_PX = 4;

const constant = (group, value) =>
  Yoga[`${group}_${value.replace('-', '_').toUpperCase()}`];
const length = value =>
  /^-?\d/.test(value) ? value.replace('px', '') : undefined;

const SETTERS = {
  direction: (node, value) => node.setDirection(constant('DIRECTION', value)),
  position: (node, value) =>
    /absolute|fixed/.test(value) &&
    node.setPositionType(Yoga.POSITION_TYPE_ABSOLUTE),
  'overflow-y': (node, value) =>
    value === 'auto' && node.setOverflow(Yoga.OVERFLOW_SCROLL),
  'flex-direction': (node, value) =>
    node.setFlexDirection(constant('FLEX_DIRECTION', value)),
  'flex-wrap': (node, value) =>
    value === 'wrap' && node.setFlexWrap(Yoga.WRAP_WRAP),
  'flex-grow': (node, value) => node.setFlexGrow(Number(value)),
  'flex-shrink': (node, value) => node.setFlexShrink(Number(value)),
  'flex-basis': (node, value) =>
    value === '0%' ? node.setFlex(1) : node.setFlexBasis(length(value)),
  'align-items': (node, value) =>
    node.setAlignItems(constant('ALIGN', value) ?? Yoga.ALIGN_STRETCH),
  'align-self': (node, value) => node.setAlignSelf(constant('ALIGN', value)),
  'justify-content': (node, value) =>
    node.setJustifyContent(
      constant('JUSTIFY', value) ?? Yoga.JUSTIFY_FLEX_START,
    ),
  'row-gap': (node, value) => node.setGap(Yoga.GUTTER_ROW, length(value)),
  'column-gap': (node, value) => node.setGap(Yoga.GUTTER_COLUMN, length(value)),
  'aspect-ratio': (node, value) => node.setAspectRatio(parseFloat(value)),
  width: (node, value) => node.setWidth(length(value)),
  height: (node, value) => node.setHeight(length(value)),
  'min-width': (node, value) => node.setMinWidth(length(value)),
  'min-height': (node, value) => node.setMinHeight(length(value)),
  'max-width': (node, value) => node.setMaxWidth(length(value)),
  'max-height': (node, value) => node.setMaxHeight(length(value)),
};
for (const side of ['left', 'top', 'right', 'bottom']) {
  const edge = constant('EDGE', side);
  Object.assign(SETTERS, {
    [side]: (node, value) => node.setPosition(edge, length(value)),
    [`margin-${side}`]: (node, value) => node.setMargin(edge, length(value)),
    [`padding-${side}`]: (node, value) => node.setPadding(edge, length(value)),
    [`border-${side}-width`]: (node, value) =>
      node.setBorder(edge, parseFloat(value)),
  });
}

const inset = ({style}, sides) =>
  sides
    .flatMap(side => [`padding-${side}`, `border-${side}-width`])
    .reduce((sum, name) => sum + parseFloat(style[name]), 0);

const toNode = box => {
  const node = Yoga.Node.create(config);
  Object.entries(box.style).forEach(([name, value]) =>
    SETTERS[name](node, value),
  );
  if (box.children) {
    box.children.forEach((child, index) =>
      node.insertChild(toNode(child), index),
    );
  } else {
    node.setMeasureFunc((room, mode) => ({
      width: Math.min(
        box.oneLine - inset(box, ['left', 'right']),
        mode === Yoga.MEASURE_MODE_UNDEFINED ? Infinity : room,
      ),
      height: box.height - inset(box, ['top', 'bottom']),
    }));
  }
  return node;
};

/** The innermost boxes whose sizes differ. */
const differences = (box, node) => {
  const {width, height} = node.getComputedLayout();
  const inner = (box.children ?? []).flatMap((child, index) =>
    differences(child, node.getChild(index)),
  );
  const gap = Math.max(
    Math.abs(width - box.width),
    Math.abs(height - box.height),
  );
  return gap > TOLERANCE_PX && inner.length === 0
    ? [
        `${box.words}: ${box.width} × ${box.height}, on a phone ${width} × ${height}`,
      ]
    : inner;
};

/** (page) → the boxes that a phone's layout engine would size otherwise than the browser did. */
export const phoneLayoutDifferences = async page =>
  (await page.evaluate(readBoxes, Object.keys(SETTERS))).flatMap(root => {
    const node = toNode(root);
    node.setWidth(root.width);
    node.setHeight(root.height);
    node.calculateLayout();
    const found = differences(root, node);
    node.freeRecursive();
    return found;
  });
