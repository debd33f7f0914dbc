import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow, Text} from '../../components';
import {colors, space} from '../../config/theme';

const WAYS = [
  {key: 'sentences', icon: 'edit-3', accent: colors.green, route: 'Sentences'},
  {
    key: 'shadowing',
    icon: 'headphones',
    accent: colors.cyan,
    route: 'Player',
    params: {mode: 'shadowing'},
  },
  {
    key: 'statistics',
    icon: 'bar-chart-2',
    accent: colors.yellow,
    route: 'Statistics',
  },
];

const MoreWays = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.ways}>
      <Text variant="heading">{t('study.more')}</Text>
      {WAYS.map(({key, route, params, ...look}) => (
        <ListRow
          key={key}
          title={t(`study.${key}`)}
          onPress={() => navigation.navigate(route, params)}
          {...look}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  ways: {gap: space.sm, marginTop: space.lg},
});

export default MoreWays;
