import {goForward} from '@exam-prep/core/exams';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Panel, Row, Tag, Text} from '../../components';
import {colors} from '../../config/theme';
import {advance, endTake} from '../attempts';
import AnswerPlayback from './AnswerPlayback';
import Countdown from './Countdown';
import MicrophoneDenied from './MicrophoneDenied';
import Task from './Task';
import {useTake} from './useTake';

const TAGS = {
  prepare: ['prepare', colors.green],
  starting: ['prepare', colors.green],
  recording: ['recording', colors.coral],
  recorded: ['recorded', colors.green],
  cutOff: ['cutOff', colors.yellow],
};

const SpeakingPage = ({sitting, page}) => {
  const {t} = useTranslation();
  const [item] = page.items;
  const {phase, until, microphone, record} = useTake(sitting, item);
  const isFirst = phase === 'prepare' || phase === 'starting';
  const isRecording = phase === 'recording';
  const canPlay =
    !isFirst && !isRecording && sitting.recorded.includes(item.id);
  const [name, color] = TAGS[phase];
  const label = t(`exams.speaking.${name}`);

  return (
    <>
      {microphone.status === 'denied' && phase !== 'recorded' ? (
        <MicrophoneDenied
          onRetry={microphone.ask}
          onSkip={() => advance(sitting, goForward)}
        />
      ) : (
        <Panel>
          <Row spread>
            <Tag label={label} color={color} />
            {sitting.timed && phase !== 'cutOff' && (
              <Countdown variant="title" label={label} until={until} />
            )}
          </Row>
          {isFirst && (
            <Text variant="small" tone="muted">
              {t('exams.speaking.length', {n: item.timeLimitSec})}
            </Text>
          )}
          {phase === 'cutOff' && (
            <Notice
              kind="warning"
              text={t(`exams.speaking.${canPlay ? 'partKept' : 'noneKept'}`)}
            />
          )}
          {canPlay && <AnswerPlayback itemId={item.id} />}
          {isRecording && (
            <Button
              kind="second"
              icon="square"
              label={t('exams.speaking.stop')}
              onPress={() => endTake()}
            />
          )}
          {!isRecording && !(sitting.timed && phase === 'recorded') && (
            <Button
              kind={canPlay ? 'plain' : 'second'}
              icon="mic"
              label={t(`exams.speaking.${isFirst ? 'start' : 'again'}`)}
              disabled={microphone.status !== 'granted' || phase === 'starting'}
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
