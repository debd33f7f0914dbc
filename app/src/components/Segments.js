import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../config/theme';

const Segment = memo(({fill}) => (
  <View style={[styles.segment, {backgroundColor: fill}]} />
));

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
      <Segment
        key={index}
        fill={index < done ? (fills[index] ?? colors.action) : colors.line}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 3},
  segment: {flex: 1, height: 8, borderRadius: 4},
});

export default Segments;
