import {useSyncExternalStore} from 'react';
import {View} from 'react-native';

const viewport = window.visualViewport;

const subscribe = notify => {
  viewport.addEventListener('resize', notify);
  viewport.addEventListener('scroll', notify);
  return () => {
    viewport.removeEventListener('resize', notify);
    viewport.removeEventListener('scroll', notify);
  };
};

// Safari lays its keyboard over the page. A pinch also shrinks the viewport, and is left alone.
const coveredHeight = () =>
  viewport.scale > 1.01
    ? 0
    : Math.max(
        0,
        Math.round(window.innerHeight - viewport.height - viewport.offsetTop),
      );

const AboveKeyboard = ({style, ...rest}) => (
  <View
    style={[
      style,
      {paddingBottom: useSyncExternalStore(subscribe, coveredHeight)},
    ]}
    {...rest}
  />
);

export default AboveKeyboard;
