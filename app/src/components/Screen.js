import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, size, space} from '../config/theme';
import {useLargeText} from '../store/settings';
import AboveKeyboard from './AboveKeyboard';
import Header from './Header';
import Text from './Text';
import Toast from './Toast';

/**
 * A page: header, body and a `footer` that stays above the keyboard. The body scrolls, unless
 * `scroll={false}` leaves that to a list. Outside the tabs it has a back button.
 */
const Screen = ({
  title,
  titleLang,
  actions,
  footer,
  scroll = true,
  back,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const hasBack = back ?? !inTabs;
  const isLarge = useLargeText();
  const heading =
    typeof title === 'string' ? (
      <Text
        variant={isLarge && !scroll ? 'small' : 'title'}
        role="heading"
        lang={titleLang}
        numberOfLines={scroll && isLarge ? undefined : 2}>
        {title}
      </Text>
    ) : (
      title
    );
  // A large title beside the buttons would fill the screen, so it scrolls with the body.
  const titleScrolls = isLarge && scroll && typeof title === 'string';
  const edges = {
    paddingTop: insets.top,
    paddingBottom: inTabs ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };

  return (
    <AboveKeyboard style={styles.page}>
      <View style={[styles.column, edges]}>
        {(hasBack || actions || !titleScrolls) && (
          <Header
            title={titleScrolls ? null : heading}
            back={hasBack}
            actions={actions}
          />
        )}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.body, styles.scrolled]}>
              {titleScrolls && heading}
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.fill]}>{children}</View>
          )}
          <Toast />
        </View>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </View>
    </AboveKeyboard>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  column: {flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center'},
  fill: {flex: 1},
  body: {gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs},
  scrolled: {flexGrow: 1, paddingBottom: space.xl},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});

export default Screen;
