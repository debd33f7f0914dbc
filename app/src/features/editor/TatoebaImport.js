import {EDITOR_LIMITS} from '@exam-prep/core/editor';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Sheet, Text, Toggle, useTask} from '../../components';
import {importPairs} from '../../services/api/editor';
import {pickTextFile} from '../../services/files';

const LIMIT = {bytes: EDITOR_LIMITS.pairFileBytes, code: 'file_large'};

const TatoebaImport = ({onDone}) => {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [frenchFirst, setFrenchFirst] = useState(false);
  const [counts, setCounts] = useState(null);
  const send = useTask(async () => {
    const file = await pickTextFile(LIMIT);
    if (file) {
      setCounts(await importPairs({text: file.text, frenchFirst}));
      setOpen(false);
      onDone();
    }
  });
  return (
    <>
      <Button
        kind="plain"
        icon="upload"
        label={t('editor.tatoeba')}
        onPress={() => setOpen(true)}
      />
      <Notice kind="success" text={counts && t('editor.imported', counts)} />
      {isOpen && (
        <Sheet title={t('editor.tatoeba')} onClose={() => setOpen(false)}>
          <Text>{t('editor.tatoebaHint')}</Text>
          <Toggle
            label={t('editor.frenchFirst')}
            value={frenchFirst}
            onChange={setFrenchFirst}
          />
          <Notice error={send.error} />
          <Button
            label={t('import.chooseFile')}
            busy={send.busy}
            onPress={() => send.run()}
          />
        </Sheet>
      )}
    </>
  );
};

export default TatoebaImport;
