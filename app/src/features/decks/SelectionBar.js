import {actions} from '@exam-prep/core/sync';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Row, useTask} from '../../components';
import {commit, getCollection} from '../../store/collection';
import {showToast} from '../../store/toast';
import {commitWithUndo} from '../../store/undoable';
import {DeckPicker} from '../deck-forms';

/** What can be done to the selected cards. */
const SelectionBar = ({selection: {ids, end}}) => {
  const {t} = useTranslation();
  const [picking, setPicking] = useState(false);
  const count = ids.length;
  const task = useTask(async work => {
    await work();
    end();
  });

  const move = async deckId => {
    setPicking(false);
    const moved = (await commit(actions.moveCards(ids, deckId))).length;
    const told = [
      moved > 0 &&
        t('browse.moved', {
          count: moved,
          deck: getCollection().deck(deckId).name,
        }),
      moved < count &&
        t('browse.stayed', {
          count: count - moved,
          reason: t('errors.duplicate'),
        }),
    ];
    // A message with an action stays long enough to be read.
    showToast(
      told.filter(Boolean).join(' '),
      moved < count ? {label: t('common.done'), onPress() {}} : undefined,
    );
  };
  const undoable = (action, key) => () =>
    task.run(() => commitWithUndo(action(ids), t(key, {count})));
  const shared = {grow: true, disabled: count === 0 || task.busy};

  return (
    <>
      <Notice error={task.error} />
      <Row>
        <Button
          {...shared}
          kind="plain"
          label={t('browse.move')}
          onPress={() => setPicking(true)}
        />
        <Button
          {...shared}
          kind="plain"
          label={t('browse.reset')}
          onPress={undoable(actions.resetCards, 'browse.wereReset')}
        />
        <Button
          {...shared}
          kind="danger"
          label={t('common.delete')}
          onPress={undoable(actions.deleteCards, 'browse.deleted')}
        />
      </Row>
      {picking && (
        <DeckPicker
          title={t('browse.moveTo')}
          onPick={deckId => task.run(() => move(deckId))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default SelectionBar;
