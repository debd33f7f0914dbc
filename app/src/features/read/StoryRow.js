import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow, Row, Tag, Text} from '../../components';
import {colors} from '../../config/theme';
import {levelColor} from './levelColor';
import {places} from './places';

/** A story of its own or, `inset` in its series' panel, an episode. */
const StoryRow = ({story, inset}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const place = places.use()[story.id];
  return (
    <ListRow
      inset={inset}
      title={story.title}
      lang={story.lang}
      onPress={() => navigation.navigate('Story', {storyId: story.id})}>
      {Boolean(story.summary) && (
        <Text variant="small" tone="muted" lang={story.lang}>
          {story.summary}
        </Text>
      )}
      <Row>
        {inset ? (
          <Tag
            label={t('read.episode', {n: story.episode})}
            color={colors.cyan}
          />
        ) : (
          <Tag label={story.level} color={levelColor(story.level)} />
        )}
        <Text variant="small" tone="muted">
          {t('read.minutes', {n: story.minutes})}
        </Text>
        {place && (
          <Text variant="small" tone={place.finished ? 'success' : 'link'}>
            {t(place.finished ? 'read.finished' : 'read.started')}
          </Text>
        )}
      </Row>
    </ListRow>
  );
};

export default StoryRow;
