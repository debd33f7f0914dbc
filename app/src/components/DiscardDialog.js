import {useTranslation} from 'react-i18next';
import Dialog from './Dialog';

/** Asks before typed text is thrown away. It takes Dialog's props. */
const DiscardDialog = props => {
  const {t} = useTranslation();
  return (
    <Dialog
      danger
      title={t('common.discardTitle')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      {...props}
    />
  );
};

export default DiscardDialog;
