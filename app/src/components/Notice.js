import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../config/theme';
import {errorText} from '../services/i18n';
import {useLargeText} from '../store/settings';
import Icon from './Icon';
import Text from './Text';

const KINDS = {
  info: {icon: 'info', tone: 'text', ground: colors.inset},
  warning: {icon: 'alert-triangle', tone: 'text', ground: colors.warningGround},
  success: {
    icon: 'check-circle',
    tone: 'success',
    ground: colors.successGround,
  },
  error: {icon: 'alert-circle', tone: 'error', ground: colors.errorGround},
};

/** A line of `text`, or the message of an `error`. With neither it shows nothing. */
const Notice = ({
  text,
  error,
  kind = error ? 'error' : 'info',
  icon,
  children,
}) => {
  const roomy = !useLargeText();
  if (!text && !error) {
    return null;
  }
  const look = KINDS[kind];
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      style={[styles.notice, {backgroundColor: look.ground}]}>
      {roomy && <Icon name={icon ?? look.icon} tone={look.tone} size={20} />}
      <View style={styles.body}>
        <Text variant="small" tone={look.tone}>
          {text ?? errorText(error)}
        </Text>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.button,
  },
  body: {flex: 1, gap: space.sm},
});

export default Notice;
