import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  IconButton,
  List,
  Loading,
  Row,
  Screen,
  Text,
} from '../../components';
import {useCollection} from '../../store/useCollection';
import CardRow from './CardRow';
import SelectionBar from './SelectionBar';
import {useSelection} from './useSelection';

/** A Screen that lists what `search` finds. While cards are selected, their actions take it over. */
const CardListScreen = ({
  search: {cards, isWaiting},
  withDeckNames,
  header,
  empty,
  ...screen
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const decks = useCollection(collection => collection.allDecks);
  const selection = useSelection(cards);
  const {isActive, isAll, toggle} = selection;
  const edit = useCallback(
    card => navigation.navigate('CardForm', {cardId: card.id}),
    [navigation],
  );

  const selecting = isActive && {
    title: t('browse.selected', {count: selection.ids.length}),
    titleLang: undefined,
    actions: (
      <IconButton
        icon="x"
        label={t('browse.stopSelecting')}
        onPress={selection.end}
      />
    ),
    footer: <SelectionBar selection={selection} />,
  };
  const selectLabel = isAll ? 'browse.selectNone' : 'browse.selectAll';
  const summary = cards.length > 0 && (
    <Row spread>
      <Text role="status" tone="muted">
        {t('common.cards', {count: cards.length})}
      </Text>
      <Button
        kind="quiet"
        label={t(isActive ? selectLabel : 'browse.select')}
        onPress={() => selection.select(isActive && !isAll ? cards : [])}
      />
    </Row>
  );

  return (
    <Screen scroll={false} {...screen} {...selecting}>
      <List
        data={cards}
        renderItem={({item}) => (
          <CardRow
            card={item}
            deck={decks.get(item.deckId)}
            withDeckName={withDeckNames}
            selected={selection.has(item)}
            onPress={isActive ? toggle : edit}
            onLongPress={toggle}
          />
        )}
        header={
          <>
            {header}
            {summary}
          </>
        }
        empty={isWaiting ? <Loading /> : empty}
      />
    </Screen>
  );
};

export default CardListScreen;
