import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {size, space} from '../config/theme';
import IconButton from './IconButton';

const BackButton = memo(() => {
  const {t} = useTranslation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      onPress={useNavigation().goBack}
    />
  );
});

const Header = ({title, back, actions}) => (
  <View style={[styles.header, !back && styles.indented]}>
    {back && <BackButton />}
    <View style={styles.title}>{title}</View>
    {actions}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.button,
    padding: space.xs,
  },
  indented: {paddingStart: space.lg},
  title: {flex: 1, marginEnd: space.sm},
});

export default Header;
