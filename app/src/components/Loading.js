import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, space} from '../config/theme';

const Loading = () => {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.link}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: {padding: space.xl},
});

export default Loading;
