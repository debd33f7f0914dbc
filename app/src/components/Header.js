import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {size, space} from '../config/theme';
import IconButton from './IconButton';
import Text from './Text';

const Header = ({title, back, actions}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, !back && styles.indented]}>
      {back && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text variant="title">{title}</Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.button,
    paddingHorizontal: space.xs,
  },
  indented: {paddingStart: space.lg},
  title: {flex: 1},
});

export default Header;
