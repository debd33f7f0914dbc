import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../config/theme';
import Icon from './Icon';
import Labelled from './Labelled';
import Text from './Text';
import Touchable from './Touchable';

/** A field that shows the current choice and opens a list when tapped. */
const Select = ({text, onPress, ...labels}) => (
  <Labelled {...labels}>
    <Touchable
      aria-label={`${labels.label}: ${text}`}
      style={styles.select}
      onPress={onPress}>
      <Text style={styles.text}>{text}</Text>
      <Icon name="chevron-down" tone="muted" />
    </Touchable>
  </Labelled>
);

const styles = StyleSheet.create({
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  text: {flexGrow: 1, flexShrink: 1},
});

export default Select;
