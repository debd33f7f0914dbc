import {byPosition} from '@exam-prep/core';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  Row,
  Screen,
} from '../../components';
import {useCollection} from '../../store/useCollection';
import {GoneScreen} from '../deck-forms';
import {DuePanel} from '../due';
import CardRow from './CardRow';

const DeckScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const deckId = route.params?.deckId;
  const deck = useCollection(collection => collection.deck(deckId), [deckId]);
  const cards = useCollection(
    collection => collection.cards(deckId).sort(byPosition),
    [deckId],
  );
  const open = (name, params) => () =>
    navigation.navigate(name, {deckId, ...params});
  const edit = useCallback(
    card => navigation.navigate('CardForm', {cardId: card.id}),
    [navigation],
  );

  if (!deck) {
    return <GoneScreen />;
  }
  const addButton = kind => (
    <Button
      kind={kind}
      icon="plus"
      label={t('cardForm.add')}
      onPress={open('CardForm')}
    />
  );
  return (
    <Screen
      scroll={false}
      title={deck.name}
      titleLang={deck.frontLang}
      actions={
        <IconButton
          icon="edit-2"
          label={t('deckForm.edit')}
          onPress={open('DeckForm')}
        />
      }
      footer={cards.length > 0 && addButton('second')}>
      <List
        data={cards}
        renderItem={({item}) => (
          <CardRow card={item} deck={deck} onPress={edit} />
        )}
        header={
          cards.length > 0 && (
            <DuePanel deckId={deckId}>
              <Row>
                <Button
                  grow
                  kind="plain"
                  label={t('deck.autoReview')}
                  onPress={open('Player', {mode: 'auto'})}
                />
                <Button
                  grow
                  kind="plain"
                  label={t('study.shadowing')}
                  onPress={open('Player', {mode: 'shadowing'})}
                />
              </Row>
            </DuePanel>
          )
        }
        empty={
          <EmptyState title={t('deck.empty')}>
            {addButton('main')}
            <Button
              kind="plain"
              icon="download"
              label={t('study.import')}
              onPress={open('Import')}
            />
            <Button
              kind="plain"
              icon="message-circle"
              label={t('home.assistant')}
              onPress={() => navigation.popTo('Tabs', {screen: 'Assistant'})}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default DeckScreen;
