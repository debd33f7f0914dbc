import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../config/theme';
import Text from './Text';

const Brand = () => {
  const {t} = useTranslation();
  return (
    <View style={styles.brand}>
      <View style={styles.dot} />
      <Text variant="heading" style={styles.name}>
        {t('common.brand')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  brand: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  dot: {width: 20, height: 20, borderRadius: 10, backgroundColor: colors.brand},
  name: {flexShrink: 1},
});

export default Brand;
