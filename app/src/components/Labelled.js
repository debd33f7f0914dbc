import {StyleSheet, View} from 'react-native';
import {space} from '../config/theme';
import Text from './Text';

/** A control with its label above, and its error or hint below. */
const Labelled = ({label, hideLabel, hint, error, style, children}) => (
  <View style={[styles.group, style]}>
    {!hideLabel && <Text variant="label">{label}</Text>}
    {children}
    {Boolean(error || hint) && (
      <Text
        variant="small"
        tone={error ? 'error' : 'muted'}
        role={error ? 'alert' : undefined}>
        {error || hint}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  group: {gap: 6, marginBottom: space.xs},
});

export default Labelled;
