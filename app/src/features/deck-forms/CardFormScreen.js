import {actions} from '@exam-prep/core/sync';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  LeaveGuard,
  ListRow,
  Notice,
  Panel,
  Screen,
  Select,
  useLeave,
  useTask,
} from '../../components';
import {commit, getCollection} from '../../store/collection';
import {showToast} from '../../store/toast';
import {commitWithUndo} from '../../store/undoable';
import CardFields from './CardFields';
import DeckPicker from './DeckPicker';
import GoneScreen from './GoneScreen';

/** Edits `cardId`, or adds cards to `deckId` one after another. */
const CardFormScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const [card] = useState(() => getCollection().card(route.params?.cardId));
  const [deck, setDeck] = useState(() =>
    getCollection().deck(card?.deckId ?? route.params?.deckId),
  );
  const [picking, setPicking] = useState(false);
  const [isLeaving, leave] = useLeave();
  // Checked only on Save, or the emptied form would complain as the next card is typed.
  const form = useForm({
    reValidateMode: 'onSubmit',
    defaultValues: {
      front: card?.front ?? '',
      back: card?.back ?? '',
      example: card?.example ?? '',
    },
  });
  const isChanged =
    form.formState.isDirty || Boolean(card && card.deckId !== deck.id);

  const store = async text => {
    if (!card) {
      await commit(actions.addCard(deck.id, text));
      showToast(t('cardForm.added'));
      form.reset(undefined, {keepFieldsRef: true});
      form.setFocus('front');
      return;
    }
    if (isChanged) {
      await commit(actions.editCard(card.id, {...text, deckId: deck.id}));
    }
    leave(navigation.goBack);
  };
  const save = useTask(text =>
    store(text).catch(error => {
      if (error.code !== 'duplicate') {
        throw error;
      }
      form.setError('front', {message: error.code}, {shouldFocus: true});
    }),
  );
  const remove = useTask(async () => {
    await commitWithUndo(actions.deleteCards([card.id]), t('cardForm.deleted'));
    leave(navigation.goBack);
  });
  const submit = form.handleSubmit(save.run);
  const pick = id => {
    setDeck(getCollection().deck(id));
    setPicking(false);
  };

  if (!deck) {
    return <GoneScreen />;
  }
  return (
    <Screen
      title={t(card ? 'cardForm.edit' : 'cardForm.add')}
      footer={
        <Button
          label={t('common.save')}
          disabled={isLeaving}
          onPress={submit}
        />
      }>
      <Notice error={save.error ?? remove.error} />
      <Panel>
        <CardFields form={form} deck={deck} isNew={!card} onSubmit={submit} />
        <Select
          label={t('cardForm.deck')}
          text={deck.name}
          onPress={() => setPicking(true)}
        />
      </Panel>
      {card && (
        <ListRow
          icon="clock"
          title={t('history.title')}
          onPress={() => navigation.navigate('CardHistory', {cardId: card.id})}
        />
      )}
      {card && (
        <Button
          kind="danger"
          icon="trash-2"
          label={t('cardForm.delete')}
          onPress={remove.run}
        />
      )}
      {picking && (
        <DeckPicker
          value={deck.id}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
      <LeaveGuard when={isChanged && !isLeaving} />
    </Screen>
  );
};

export default CardFormScreen;
