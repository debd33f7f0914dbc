import {endPreparation, goForward} from '@exam-prep/core/exams';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Panel, Row, Tag, Text, useNow} from '../../components';
import {colors} from '../../config/theme';
import {advance, beginTake, endTake, useRecordingItem} from '../attempts';
import AnswerPlayback from './AnswerPlayback';
import Countdown from './Countdown';
import MicrophoneDenied from './MicrophoneDenied';
import Task from './Task';
import {useMicrophone} from './useMicrophone';

const SpeakingPage = ({sitting: {id, timed, deadline, recorded}, page}) => {
  const {t} = useTranslation();
  const [{id: itemId, timeLimitSec}] = page.items;
  const {status, ask, refuse} = useMicrophone();
  const isRecording = useRecordingItem() === itemId;
  const isRecorded = recorded.includes(itemId);
  useNow(250);
  const speakAt = deadline - 1000 * timeLimitSec;
  const isPreparing = timed && Date.now() < speakAt;

  const isDue = timed && !isPreparing && !isRecorded && status === 'granted';
  useEffect(() => {
    if (isDue) {
      beginTake(id, itemId).catch(refuse);
    }
  }, [isDue, id, itemId, refuse]);
  useEffect(
    () => () => {
      endTake(id);
    },
    [id],
  );

  const record = () =>
    timed
      ? advance(id, (sitting, now) =>
          endPreparation(sitting, timeLimitSec, now),
        )
      : beginTake(id, itemId).catch(refuse);
  const phase =
    (isRecording && 'recording') || (isRecorded && 'recorded') || 'prepare';
  const label = t(`exams.speaking.${phase}`);
  return (
    <>
      {status === 'denied' && !isRecorded ? (
        <MicrophoneDenied onRetry={ask} onSkip={() => advance(id, goForward)} />
      ) : (
        <Panel>
          <Row spread>
            <Tag
              label={label}
              color={isRecording ? colors.coral : colors.green}
            />
            {timed && (
              <Countdown
                variant="title"
                label={label}
                until={isPreparing ? speakAt : deadline}
              />
            )}
          </Row>
          {phase === 'prepare' && (
            <Text variant="small" tone="muted">
              {t('exams.speaking.length', {n: timeLimitSec})}
            </Text>
          )}
          {phase === 'recorded' && <AnswerPlayback itemId={itemId} />}
          {isRecording && (
            <Button
              kind="second"
              icon="square"
              label={t('exams.speaking.stop')}
              onPress={() => endTake(id)}
            />
          )}
          {!isRecording && !(timed && isRecorded) && (
            <Button
              kind={isRecorded ? 'plain' : 'second'}
              icon="mic"
              label={t(
                isRecorded ? 'exams.speaking.again' : 'exams.speaking.start',
              )}
              disabled={status !== 'granted'}
              onPress={record}
            />
          )}
        </Panel>
      )}
      <Task page={page} />
    </>
  );
};

export default SpeakingPage;
