import {useTranslation} from 'react-i18next';
import {EmptyState, IconButton, List, Loading, Screen} from '../../components';
import {useDownloading} from '../../store/sync';
import {useCollection} from '../../store/useCollection';
import {DuePanel} from '../due';
import {SyncNotice} from '../sync-status';
import AddButtons from './AddButtons';
import DeckRow from './DeckRow';
import MoreWays from './MoreWays';

const StudyScreen = ({navigation}) => {
  const {t} = useTranslation();
  const downloading = useDownloading();
  const rows = useCollection(collection =>
    collection.decks().map(deck => ({
      deck,
      cards: collection.cardCount(deck.id),
      due: collection.dueCount(deck.id).total,
    })),
  );
  const hasDecks = rows.length > 0;

  return (
    <Screen
      scroll={false}
      title={t('tabs.study')}
      actions={
        hasDecks && (
          <IconButton
            icon="search"
            label={t('study.search')}
            onPress={() => navigation.navigate('Browse')}
          />
        )
      }>
      <List
        data={rows}
        keyExtractor={row => row.deck.id}
        renderItem={({item}) => <DeckRow {...item} />}
        header={
          <>
            <DuePanel />
            <SyncNotice />
          </>
        }
        empty={
          downloading ? (
            <Loading />
          ) : (
            <EmptyState
              icon="layers"
              title={t('study.emptyTitle')}
              text={t('study.emptyText')}>
              <AddButtons first />
            </EmptyState>
          )
        }
        ListFooterComponent={
          <>
            {hasDecks && <AddButtons />}
            <MoreWays />
          </>
        }
      />
    </Screen>
  );
};

export default StudyScreen;
