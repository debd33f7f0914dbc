import {startAnswerTime} from '@exam-prep/core/exams';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Panel, Row, Segments, Text} from '../../components';
import {advance} from '../attempts';
import Countdown from './Countdown';
import Material from './Material';
import PlayOnce from './PlayOnce';
import Question from './Question';
import Replay from './Replay';

/** Listening and Reading. */
const QuestionsPage = ({sitting, page}) => {
  const {t} = useTranslation();
  const {timed, heard, answers, pageDeadline} = sitting;
  const {items, set, stageIds, clip, hidesQuestions} = page;
  const isHeard = !clip;
  useEffect(() => {
    if (isHeard) {
      advance(sitting, startAnswerTime);
    }
  }, [sitting, isHeard]);

  return (
    <>
      {clip && (
        <PlayOnce key={clip.key} clip={clip} heardMs={heard[clip.key]} />
      )}
      {timed && isHeard && set.skill === 'listening' && (
        // Stands where the player stood, so that the options do not move under a thumb.
        <Panel>
          <Row spread>
            <Text variant="label">{t('exams.audio.over')}</Text>
            {pageDeadline !== null && (
              <Countdown
                variant="label"
                label={t('exams.questionTime')}
                until={pageDeadline}
              />
            )}
          </Row>
          <Segments label={t('exams.audio.progress')} done={1} total={1} />
        </Panel>
      )}
      {!timed && <Replay set={set} items={items} />}
      <Material set={set} />
      {!hidesQuestions &&
        items.map(item => (
          <Question
            key={item.id}
            item={item}
            number={stageIds.indexOf(item.id) + 1}
            total={stageIds.length}
            answer={answers[item.id]}
          />
        ))}
    </>
  );
};

export default QuestionsPage;
