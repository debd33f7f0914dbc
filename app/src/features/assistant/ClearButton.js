import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog, IconButton, Notice, useTask} from '../../components';
import {clearChat} from './chat';

const ClearButton = ({disabled}) => {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  const clear = useTask(clearChat);
  return (
    <>
      <IconButton
        icon="trash-2"
        label={t('assistant.clear')}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          danger
          title={t('assistant.clear')}
          text={t('assistant.clearText')}
          confirmLabel={t('common.delete')}
          busy={clear.busy}
          onConfirm={clear.run}
          onCancel={() => setAsking(false)}>
          <Notice error={clear.error} />
        </Dialog>
      )}
    </>
  );
};

export default ClearButton;
