import {shelfOf} from '@exam-prep/core/stories';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, List, Remote, Screen} from '../../components';
import {fetchStories} from '../../services/api/reading';
import {accountValue} from '../../store/accountValue';
import {showError} from '../../store/toast';
import {useRemote} from '../../store/useRemote';
import {suggestedLanguages} from '../deck-forms';
import Filters from './Filters';
import SeriesPanel from './SeriesPanel';
import StoryRow from './StoryRow';

const chosenFilters = accountValue('storyFilters', {});

const renderItem = ({item}) =>
  item.seasons ? <SeriesPanel series={item} /> : <StoryRow story={item} />;

const ReadScreen = () => {
  const {t} = useTranslation();
  const library = useRemote('stories', fetchStories);
  const chosen = chosenFilters.use();
  const filters = {
    lang: suggestedLanguages().frontLang,
    level: null,
    ...chosen,
  };
  const change = fields =>
    chosenFilters.set({...chosen, ...fields}).catch(showError);

  const empty = (
    <EmptyState icon="book-open" title={t('read.empty')}>
      {filters.level && (
        <Button
          kind="second"
          label={t('read.showAll')}
          onPress={() => change({level: null})}
        />
      )}
    </EmptyState>
  );
  return (
    <Screen title={t('tabs.read')} scroll={false}>
      <Remote state={library}>
        {data => (
          <List
            header={<Filters {...filters} onChange={change} />}
            data={shelfOf(data, filters)}
            keyExtractor={item =>
              `${item.seasons ? 'series' : 'story'} ${item.id}`
            }
            renderItem={renderItem}
            empty={empty}
          />
        )}
      </Remote>
    </Screen>
  );
};

export default ReadScreen;
