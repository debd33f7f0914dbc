import {writeBackup} from '@exam-prep/core/backup';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Panel, Text} from '../../components';
import {getCollection, readHistory} from '../../store/collection';
import {useExport} from './useExport';

const SavePanel = ({cardCount}) => {
  const {t} = useTranslation();
  const save = useExport('exam prep backup', 'json', async () => {
    const history = await readHistory();
    return writeBackup(getCollection(), history, new Date());
  });
  return (
    <Panel>
      <Text variant="heading">{t('backup.title')}</Text>
      <Text tone="muted">
        {cardCount > 0 ? t('backup.text') : t('backup.nothing')}
      </Text>
      <Notice error={save.error} />
      {cardCount > 0 && (
        <Button
          icon="archive"
          label={t('backup.save')}
          busy={save.busy}
          onPress={save.run}
        />
      )}
    </Panel>
  );
};

export default SavePanel;
