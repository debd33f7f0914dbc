import {useTranslation} from 'react-i18next';
import {Panel} from '../../components';
import {usePaper} from './PaperContext';
import PlayButton from './PlayButton';
import Transcript from './Transcript';
import {clipsOf, playRecording} from './clips';

/** The items' audio, to be played at will, with its transcript. */
const Replay = ({set, items, inset}) => {
  const {t} = useTranslation();
  const {attemptId} = usePaper();
  return clipsOf(set, items).map(({key, recording, isQuestion}) => (
    <Panel key={key} inset={inset}>
      <PlayButton
        label={t(isQuestion ? 'exams.audio.playQuestion' : 'exams.audio.play')}
        start={() => playRecording(attemptId, recording)}
      />
      {!isQuestion && <Transcript recording={recording} />}
    </Panel>
  ));
};

export default Replay;
