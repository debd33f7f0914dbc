import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Loading} from '../../components';
import {useDownloading} from '../../store/sync';
import {useCollection} from '../../store/useCollection';
import CardListScreen from './CardListScreen';
import NoMatch from './NoMatch';
import SearchControls from './SearchControls';
import {useCardSearch} from './useCardSearch';

const BrowseScreen = ({navigation}) => {
  const {t} = useTranslation();
  const downloading = useDownloading();
  const hasCards = useCollection(collection => collection.cardCount() > 0);
  const search = useCardSearch(undefined, true);
  const noCards = downloading ? (
    <Loading />
  ) : (
    <EmptyState title={t('deck.empty')}>
      <Button
        icon="download"
        label={t('study.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
  return (
    <CardListScreen
      withDeckNames
      title={t('browse.title')}
      search={search}
      header={hasCards && <SearchControls search={search} />}
      empty={hasCards ? <NoMatch search={search} /> : noCards}
    />
  );
};

export default BrowseScreen;
