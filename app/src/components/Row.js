import {StyleSheet, View} from 'react-native';
import {space} from '../config/theme';

/** Side by side, wrapping onto more lines when the text is large. */
const Row = ({center, spread, style, ...rest}) => (
  <View
    style={[
      styles.row,
      center && styles.center,
      spread && styles.spread,
      style,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  center: {justifyContent: 'center'},
  spread: {justifyContent: 'space-between'},
});

export default Row;
