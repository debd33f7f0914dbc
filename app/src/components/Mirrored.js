import {Platform, StyleSheet, View} from 'react-native';
import {useDirection} from '../store/settings';

/** Lays out all that it holds in the interface language's direction, with no restart. */
const Mirrored = ({style, ...rest}) => {
  const direction = useDirection();
  return (
    <View
      dir={direction}
      style={[styles.fill, Platform.OS !== 'web' && {direction}, style]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default Mirrored;
