import {useTranslation} from 'react-i18next';
import {ListRow, Remote, Tag, Text} from '../../components';
import {fetchSuggestions} from '../../services/api/assistant';
import {useRemote} from '../../store/useRemote';
import {useAiStatus} from '../ai-consent';

/** The ready topics of a deck, or the grammar points of a quiz. */
const TopicList = ({skill, lang, onPick}) => {
  const {t, i18n} = useTranslation();
  const suggestions = useRemote(`suggestions/${lang}`, () =>
    fetchSuggestions(lang),
  );
  const hasProvider = Boolean(useAiStatus().data?.chatHost);
  return (
    <>
      {hasProvider && <Text tone="muted">{t('assistant.otherTopic')}</Text>}
      <Remote state={suggestions}>
        {({topics, points}) =>
          (skill === 'deck' ? topics : points).map(({names, level}) => (
            <ListRow
              key={names.en}
              title={names[i18n.language]}
              end={level && <Tag label={level} />}
              onPress={() => onPick({text: names[i18n.language]})}
            />
          ))
        }
      </Remote>
    </>
  );
};

export default TopicList;
