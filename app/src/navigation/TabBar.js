import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Icon, Text, Touchable} from '../components';
import {colors, radius, size, space} from '../config/theme';
import {useTextScale} from '../store/settings';
import {tabs} from './routes';

const LABEL_WIDTH = 62;

const TabBar = ({state, navigation, insets}) => {
  const {t} = useTranslation();
  const width = Math.min(useWindowDimensions().width, size.column);
  // Where five names cannot fit, the icons stand alone and each screen's title names it.
  const showLabels = width / tabs.length >= LABEL_WIDTH * useTextScale();

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({name, icon}, index) => {
          const selected = index === state.index;
          const label = t(`tabs.${name.toLowerCase()}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}>
              <View style={[styles.icon, selected && styles.selected]}>
                <Icon name={icon} tone={selected ? 'onAccent' : 'muted'} />
              </View>
              {showLabels && (
                <Text center variant="tab" tone={selected ? 'link' : 'muted'}>
                  {label}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {backgroundColor: colors.panel},
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6},
  icon: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderBottomStartRadius: 0,
  },
  selected: {backgroundColor: colors.action},
});

export default TabBar;
