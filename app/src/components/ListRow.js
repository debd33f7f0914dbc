import {StyleSheet, View} from 'react-native';
import {colors, radius, shadow, space} from '../config/theme';
import {useLargeText} from '../store/settings';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A tappable list card. `children` go under the texts, and `end` takes the arrow's place. */
const ListRow = ({
  title,
  lang,
  detail,
  icon,
  accent = colors.action,
  inset,
  end,
  children,
  style,
  ...rest
}) => {
  // Large text needs the whole width.
  const roomy = !useLargeText();
  return (
    <Touchable
      style={[styles.row, inset ? styles.inset : styles.raised, style]}
      {...rest}>
      {icon && roomy && (
        <View style={[styles.icon, {backgroundColor: accent}]}>
          <Icon name={icon} tone="onAccent" />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="label" lang={lang}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
        {children}
      </View>
      {end === undefined
        ? roomy && <Icon name="chevron-right" tone="muted" />
        : end}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  raised: {backgroundColor: colors.panel, ...shadow},
  inset: {backgroundColor: colors.inset},
  icon: {padding: 10, borderRadius: radius.button, borderBottomStartRadius: 0},
  texts: {flex: 1, gap: 2},
});

export default ListRow;
