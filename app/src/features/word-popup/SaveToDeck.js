import {languageName} from '@exam-prep/core';
import {actions} from '@exam-prep/core/sync';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Notice, Select, useTask} from '../../components';
import {space} from '../../config/theme';
import {accountValue} from '../../store/accountValue';
import {commit} from '../../store/collection';
import {showError} from '../../store/toast';
import {useCollection} from '../../store/useCollection';
import {DeckPicker} from '../deck-forms';
import NewDeckSheet from './NewDeckSheet';

// By the words' language, since a deck reads its fronts aloud in one language.
const lastDecks = accountValue('lastDecks', {});

/**
 * Saves `card` ({front, back, example}) in one tap: to the deck last used for `frontLang`, else to
 * one in that language, else to a new one. The deck can be changed first.
 */
const SaveToDeck = ({card, frontLang, backLang, disabled, onSaved}) => {
  const {t, i18n} = useTranslation();
  const [sheet, setSheet] = useState(null);
  const [attempted, setAttempted] = useState(null);
  const lastId = lastDecks.use()[frontLang];
  const deck = useCollection(
    collection =>
      collection.deck(lastId) ??
      collection.decks().find(each => each.frontLang === frontLang),
    [lastId, frontLang],
  );
  const name =
    deck?.name ??
    t('lookup.defaultDeck', {language: languageName(frontLang, i18n.language)});

  const choose = id => {
    setSheet(null);
    return lastDecks
      .set({...lastDecks.get(), [frontLang]: id})
      .catch(showError);
  };
  const addDeck = async (deckName, cards) => {
    const [{record}] = await commit(
      actions.addDeck({name: deckName, frontLang, backLang}, cards),
    );
    await choose(record.id);
  };
  const save = useTask(async () => {
    setAttempted({front: card.front, name});
    if (deck) {
      await commit(actions.addCard(deck.id, card));
      await choose(deck.id);
    } else {
      await addDeck(name, [card]);
    }
    onSaved?.();
  });
  const hasOutcome =
    !save.busy && attempted?.front === card.front && attempted.name === name;

  return (
    <View style={styles.box}>
      {hasOutcome &&
        (save.error ? (
          <Notice
            error={save.error}
            kind={save.error.code === 'duplicate' ? 'warning' : 'error'}
          />
        ) : (
          <Notice kind="success" text={t('lookup.saved', {deck: name})} />
        ))}
      <Select
        hideLabel
        label={t('cardForm.deck')}
        text={name}
        onPress={() => setSheet('pick')}
      />
      <Button
        icon="plus"
        label={t('lookup.save')}
        disabled={disabled}
        onPress={() => save.run()}
      />
      {sheet && (
        <DeckPicker
          value={deck?.id}
          footer={
            <Button
              kind="second"
              icon="plus"
              label={t('study.newDeck')}
              onPress={() => setSheet('new')}
            />
          }
          onPick={choose}
          onClose={() => setSheet(null)}>
          {sheet === 'new' && (
            <NewDeckSheet onCreate={addDeck} onClose={() => setSheet('pick')} />
          )}
        </DeckPicker>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {gap: space.xs},
});

export default SaveToDeck;
