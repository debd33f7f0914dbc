import {StyleSheet, View} from 'react-native';
import {colors} from '../config/theme';

/** Progress as short rounded segments. `fills` may give each finished one its own colour. */
const Segments = ({label, done, total, fills = []}) => (
  <View
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={total}
    aria-valuenow={done}
    style={styles.row}>
    {Array.from({length: total}, (_, index) => (
      <View
        key={index}
        style={[
          styles.segment,
          index < done && {backgroundColor: fills[index] ?? colors.action},
        ]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 3},
  segment: {flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.line},
});

export default Segments;
