import {useTranslation} from 'react-i18next';
import {Sheet} from '../../components';
import LevelList from './LevelList';
import Suggestions from './Suggestions';
import TopicList from './TopicList';

const LISTS = {
  deck: TopicList,
  quiz: TopicList,
  task: LevelList,
  lessons: LevelList,
};

/** The six skills or, given a `skill`, what it can be asked for. */
const SuggestionSheet = ({skill, lang, onPick, onSend, onClose}) => {
  const {t} = useTranslation();
  const List = LISTS[skill];
  return (
    <Sheet
      title={t(skill ? `assistant.skills.${skill}` : 'assistant.suggestions')}
      onClose={onClose}>
      {List ? (
        <List
          skill={skill}
          lang={lang}
          onPick={fields => onSend({...fields, skill})}
        />
      ) : (
        <Suggestions onPick={onPick} />
      )}
    </Sheet>
  );
};

export default SuggestionSheet;
