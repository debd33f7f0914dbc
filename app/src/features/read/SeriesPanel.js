import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Panel, Row, Tag, Text} from '../../components';
import StoryRow from './StoryRow';
import {levelColor} from './levelColor';

const SeriesPanel = ({series: {title, summary, lang, level, seasons}}) => {
  const {t} = useTranslation();
  return (
    <Panel>
      <Text variant="heading" lang={lang}>
        {title}
      </Text>
      <Row>
        <Tag label={level} color={levelColor(level)} />
        <Tag label={t('read.series')} />
      </Row>
      {Boolean(summary) && (
        <Text variant="small" tone="muted" lang={lang}>
          {summary}
        </Text>
      )}
      {seasons.map(({season, episodes}) => (
        <Fragment key={season}>
          <Text variant="label">{t('read.season', {n: season})}</Text>
          {episodes.map(story => (
            <StoryRow key={story.id} inset story={story} />
          ))}
        </Fragment>
      ))}
    </Panel>
  );
};

export default SeriesPanel;
