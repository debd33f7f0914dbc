/**
 * In the page: (CSS property names) → the app and each open sheet as a tree of
 * {words, style, width, height}, with `children` or, for text, its width on `oneLine`.
 */
export const readBoxes = properties => {
  const givenShrink = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule.style?.flexShrink)
    .map(rule => rule.selectorText)
    .join();

  const styleOf = element => {
    // The first keeps percentages, and the second knows which borders are drawn.
    const [written, drawn] = [
      element.computedStyleMap(),
      getComputedStyle(element),
    ];
    const style = Object.fromEntries(
      properties.map(name => [
        name,
        name.startsWith('border')
          ? drawn.getPropertyValue(name)
          : String(written.get(name)),
      ]),
    );
    // A browser lets text shrink unasked, and a phone does not.
    const shrinks = element.style.flexShrink || element.matches(givenShrink);
    return shrinks ? style : {...style, 'flex-shrink': '0'};
  };

  const widthOnOneLine = element => {
    const copy = element.cloneNode(true);
    copy.style.cssText += 'position:fixed;width:max-content;max-width:none';
    element.after(copy);
    const {width} = copy.getBoundingClientRect();
    copy.remove();
    return width;
  };

  const read = element => {
    const {display} = getComputedStyle(element);
    const children = () => [...element.children].flatMap(read);
    if (display === 'none' || display === 'contents') {
      return display === 'none' ? [] : children();
    }
    const width = element.offsetWidth ?? element.clientWidth;
    return {
      words: element.textContent.slice(0, 60) || element.tagName,
      style: styleOf(element),
      width,
      height: element.offsetHeight ?? element.clientHeight,
      ...(display === 'flex'
        ? {children: children()}
        : {
            oneLine: element.matches('div, h1')
              ? widthOnOneLine(element)
              : width,
          }),
    };
  };
  return [...document.querySelectorAll('#root, [aria-modal]')].flatMap(read);
};
