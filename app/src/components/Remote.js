import {useTranslation} from 'react-i18next';
import {errorText} from '../services/i18n';
import Button from './Button';
import EmptyState from './EmptyState';
import Loading from './Loading';

/** Shows `useRemote`'s loading, offline and error states, or `children(data)`. */
const Remote = ({state: {data, error, reload}, children}) => {
  const {t} = useTranslation();
  if (data !== undefined) {
    return children(data);
  }
  if (!error) {
    return <Loading />;
  }
  const offline = error.code === 'offline';
  return (
    <EmptyState
      icon={offline ? 'wifi-off' : 'alert-circle'}
      title={t(offline ? 'common.offline' : 'common.couldNotLoad')}
      text={offline ? t('common.needsConnection') : errorText(error)}>
      <Button kind="second" label={t('common.retry')} onPress={reload} />
    </EmptyState>
  );
};

export default Remote;
