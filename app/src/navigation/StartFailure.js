import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button, EmptyState} from '../components';
import {space} from '../config/theme';
import {errorText} from '../services/i18n';

const StartFailure = ({error, onRetry}) => {
  const {t} = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        icon="alert-circle"
        title={t('common.couldNotLoad')}
        text={error.code ? errorText(error) : error.message}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: {flexGrow: 1, justifyContent: 'center', padding: space.lg},
});

export default StartFailure;
