import {StyleSheet, View} from 'react-native';
import {colors, space} from '../config/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const Toggle = ({label, hint, value, onChange, ...rest}) => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={value}
    onPress={() => onChange(!value)}
    {...rest}>
    <View style={styles.row}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb}>
          {value && <Icon name="check" tone="onAccent" size={14} />}
        </View>
      </View>
    </View>
    {Boolean(hint) && (
      <Text variant="small" tone="muted">
        {hint}
      </Text>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  label: {flex: 1},
  track: {
    width: 56,
    padding: 3,
    borderRadius: 16,
    alignItems: 'flex-start',
    backgroundColor: colors.outline,
  },
  on: {alignItems: 'flex-end', backgroundColor: colors.action},
  thumb: {
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onNavy,
  },
});

export default Toggle;
