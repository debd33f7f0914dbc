import {writeBackup} from '@exam-prep/core/backup';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Panel, Text, useTask} from '../../components';
import {saveTextFile} from '../../services/files';
import {getCollection, readHistory} from '../../store/collection';
import {fileName} from './fileName';

const SavePanel = ({cardCount}) => {
  const {t} = useTranslation();
  const save = useTask(async () => {
    const history = await readHistory();
    await saveTextFile(
      fileName('exam prep backup', 'json'),
      'application/json',
      writeBackup(getCollection(), history, new Date()),
    );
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
