import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components';
import {errorText} from '../../services/i18n';

const LookupFailure = ({error, reload}) => {
  const {t} = useTranslation();
  const isOffline = error.code === 'offline';
  return (
    <Notice
      kind="warning"
      icon={isOffline ? 'wifi-off' : undefined}
      text={isOffline ? t('lookup.offline') : errorText(error)}>
      <Button kind="plain" label={t('common.retry')} onPress={reload} />
    </Notice>
  );
};

export default LookupFailure;
