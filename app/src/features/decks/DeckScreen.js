import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, IconButton, Row} from '../../components';
import {useCollection} from '../../store/useCollection';
import {GoneScreen} from '../deck-forms';
import {DuePanel} from '../due';
import CardListScreen from './CardListScreen';
import NoMatch from './NoMatch';
import SearchControls from './SearchControls';
import {useCardSearch} from './useCardSearch';

const DeckScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const deckId = route.params?.deckId;
  const deck = useCollection(collection => collection.deck(deckId), [deckId]);
  const hasCards = useCollection(
    collection => collection.cardCount(deckId) > 0,
    [deckId],
  );
  const [isSearching, setSearching] = useState(false);
  const search = useCardSearch(deckId, isSearching);
  const open = (name, params) => () =>
    navigation.navigate(name, {deckId, ...params});
  const toggleSearch = () => {
    search.clear();
    setSearching(!isSearching);
  };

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
  const practice = (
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
  );
  const noCards = (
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
  );
  return (
    <CardListScreen
      // Starts the list again from its top, where the search box is.
      key={String(isSearching)}
      title={deck.name}
      titleLang={deck.frontLang}
      actions={
        <>
          {hasCards && (
            <IconButton
              icon={isSearching ? 'x' : 'search'}
              label={t(
                isSearching ? 'browse.closeSearch' : 'browse.searchDeck',
              )}
              onPress={toggleSearch}
            />
          )}
          <IconButton
            icon="edit-2"
            label={t('deckForm.edit')}
            onPress={open('DeckForm')}
          />
        </>
      }
      footer={hasCards && !isSearching && addButton('second')}
      search={search}
      header={
        hasCards &&
        (isSearching ? <SearchControls search={search} /> : practice)
      }
      empty={hasCards ? <NoMatch search={search} /> : noCards}
    />
  );
};

export default DeckScreen;
