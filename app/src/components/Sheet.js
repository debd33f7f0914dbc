import {useTranslation} from 'react-i18next';
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, size, space} from '../config/theme';
import {useLargeText} from '../store/settings';
import AboveKeyboard from './AboveKeyboard';
import IconButton from './IconButton';
import Mirrored from './Mirrored';
import Text from './Text';

/**
 * A panel over the screen, shown while it is mounted. `tall` keeps its height as a list is searched.
 * iOS shows one modal at a time, so a second Sheet or Dialog goes inside the first.
 */
const Sheet = ({title, titleLang, onClose, footer, tall, children}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const titleScrolls = useLargeText();
  const heading = (
    <Text variant="heading" lang={titleLang}>
      {title}
    </Text>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <Mirrored style={styles.scrim}>
        <AboveKeyboard style={styles.fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            accessible={false}
            style={[styles.outside, {minHeight: insets.top + space.lg}]}
            onPress={onClose}
          />
          <View
            style={[
              styles.sheet,
              tall && styles.tall,
              {paddingBottom: insets.bottom},
            ]}>
            <View style={styles.header}>
              <View style={styles.fill}>{!titleScrolls && heading}</View>
              <IconButton
                icon="x"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}>
              {titleScrolls && heading}
              {children}
            </ScrollView>
            {Boolean(footer) && (
              <View style={[styles.body, styles.footer]}>{footer}</View>
            )}
          </View>
        </AboveKeyboard>
      </Mirrored>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  fill: {flex: 1},
  outside: {flexGrow: 1},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    borderTopStartRadius: radius.field,
    borderTopEndRadius: radius.field,
    backgroundColor: colors.page,
  },
  tall: {height: '100%'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.xs,
    paddingVertical: space.sm,
  },
  body: {gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg},
  footer: {gap: space.sm, paddingTop: space.sm},
});

export default Sheet;
