import {actions} from '@exam-prep/core/sync';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog, Notice, useTask} from '../../components';
import {listText} from '../../services/format';
import {getCollection} from '../../store/collection';
import {commitWithUndo} from '../../store/undoable';

const DeleteDeckButton = ({deck, onDeleted}) => {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  const remove = useTask(async () => {
    await commitWithUndo(actions.deleteDeck(deck.id), t('deckForm.deleted'));
    setAsking(false);
    onDeleted();
  });
  return (
    <>
      <Button
        kind="danger"
        icon="trash-2"
        label={t('deckForm.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          danger
          title={t('deckForm.deleteTitle')}
          text={listText([
            deck.name,
            t('common.cards', {count: getCollection().cardCount(deck.id)}),
          ])}
          confirmLabel={t('common.delete')}
          onConfirm={remove.run}
          onCancel={() => setAsking(false)}>
          <Notice error={remove.error} />
        </Dialog>
      )}
    </>
  );
};

export default DeleteDeckButton;
