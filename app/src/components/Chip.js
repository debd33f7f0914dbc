import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../config/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const Chip = ({label, lang, selected, role = 'radio', ...rest}) => (
  <Touchable
    role={role}
    aria-label={label}
    aria-checked={Boolean(selected)}
    style={[styles.chip, selected && styles.selected]}
    {...rest}>
    {selected && <Icon name="check" tone="onAccent" size={16} />}
    <Text
      variant="label"
      lang={lang}
      tone={selected ? 'onAccent' : 'text'}
      style={styles.label}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    borderBottomStartRadius: 0,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  selected: {borderColor: colors.action, backgroundColor: colors.action},
  label: {flexShrink: 1},
});

export default Chip;
