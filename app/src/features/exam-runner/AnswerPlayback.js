import {useTranslation} from 'react-i18next';
import {answerAddress} from '../attempts';
import {usePaper} from './PaperContext';
import PlayButton from './PlayButton';
import {play} from './clips';

const AnswerPlayback = ({itemId}) => {
  const {t} = useTranslation();
  const {attemptId} = usePaper();
  return (
    <PlayButton
      label={t('exams.speaking.play')}
      start={() => play(() => answerAddress(attemptId, itemId))}
    />
  );
};

export default AnswerPlayback;
