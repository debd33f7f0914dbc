import {useTranslation} from 'react-i18next';
import {Linking, Platform} from 'react-native';
import {Button, EmptyState} from '../../components';

const isWeb = Platform.OS === 'web';

const MicrophoneDenied = ({onRetry, onSkip}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="mic-off"
      title={t('exams.speaking.denied')}
      text={t(
        isWeb ? 'exams.speaking.allowInBrowser' : 'exams.speaking.allow',
      )}>
      {!isWeb && (
        <Button
          kind="second"
          label={t('exams.speaking.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
      <Button kind="plain" label={t('common.retry')} onPress={onRetry} />
      <Button kind="plain" label={t('exams.speaking.skip')} onPress={onSkip} />
    </EmptyState>
  );
};

export default MicrophoneDenied;
