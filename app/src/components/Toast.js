import {useIsFocused} from '@react-navigation/native';
import {memo, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../config/theme';
import {hideToast, useToast} from '../store/toast';
import Button from './Button';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

const BRIEF_MS = 3000;
const LONG_MS = 12_000;

/** Every Screen holds one, so a message sits above that screen's own buttons. */
const Toast = () => {
  const {t} = useTranslation();
  const current = useToast(state => state.toast);
  const toast = useIsFocused() && current;

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.text);
      const timer = setTimeout(
        hideToast,
        toast.action || toast.isError ? LONG_MS : BRIEF_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  const act = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    <View role={toast.isError ? 'alert' : 'status'} style={styles.toast}>
      <Row spread style={styles.message}>
        <Text tone="onNavy">{toast.text}</Text>
        {toast.action && (
          <Button kind="plain" label={toast.action.label} onPress={act} />
        )}
      </Row>
      <IconButton
        icon="x"
        tone="onNavy"
        label={t('common.dismiss')}
        onPress={hideToast}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    bottom: space.sm,
    start: space.lg,
    end: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.navy,
  },
  message: {flex: 1},
});

export default memo(Toast);
