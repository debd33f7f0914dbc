import {useTranslation} from 'react-i18next';
import {Remote, Screen} from '../../components';
import {fetchStory} from '../../services/api/reading';
import {useRemote} from '../../store/useRemote';
import {GoneScreen} from '../deck-forms';
import {preferredMeaningLang} from '../word-popup';
import Reader from './Reader';

const StoryScreen = ({route}) => {
  const {t} = useTranslation();
  const storyId = route.params?.storyId;
  // The key leaves out the meanings' language, so that the story still opens offline after it changes.
  const remote = useRemote(`story/${storyId}`, async () =>
    fetchStory(storyId, await preferredMeaningLang()),
  );
  const story = remote.data?.story;

  if (!story && remote.error?.code === 'not_found') {
    return <GoneScreen />;
  }
  return (
    <Screen
      title={story?.title ?? t('tabs.read')}
      titleLang={story?.lang}
      scroll={false}>
      <Remote state={remote}>
        {data => <Reader key={storyId} {...data} />}
      </Remote>
    </Screen>
  );
};

export default StoryScreen;
