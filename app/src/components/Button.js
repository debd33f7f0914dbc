import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radius, shadow, size, space} from '../config/theme';
import {useLargeText} from '../store/settings';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const TONES = {
  main: 'onAccent',
  second: 'onNavy',
  plain: 'text',
  quiet: 'link',
  danger: 'error',
};

/** `kind` is main, second, plain, quiet or danger. In a Row, `grow` shares out the width. */
const Button = ({
  label,
  icon,
  kind = 'main',
  grow,
  busy,
  disabled,
  style,
  ...rest
}) => {
  const showsIcon = !useLargeText() && Boolean(icon);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], grow && styles.grow, style]}
      {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[TONES[kind]]} />
      ) : (
        showsIcon && <Icon name={icon} tone={TONES[kind]} />
      )}
      <Text
        center
        variant={kind === 'main' ? 'button' : 'label'}
        tone={TONES[kind]}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const pill = {borderRadius: radius.field};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  main: {
    minHeight: size.button,
    borderRadius: radius.button,
    backgroundColor: colors.action,
    ...shadow,
  },
  second: {...pill, backgroundColor: colors.navy},
  plain: {
    ...pill,
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.line,
  },
  quiet: {paddingHorizontal: space.sm},
  danger: {...pill, backgroundColor: colors.errorGround},
  grow: {flexGrow: 1},
  label: {flexShrink: 1},
});

export default Button;
