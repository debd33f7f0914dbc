import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import ExamText from './ExamText';
import Translation from './Translation';
import {scriptOf} from './clips';

const Transcript = ({recording}) => {
  const {t} = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    recording.script.length > 0 && (
      <>
        <Button
          kind="quiet"
          label={t(isShown ? 'exams.audio.hideText' : 'exams.audio.showText')}
          onPress={() => setShown(!isShown)}
        />
        {isShown && (
          <>
            <ExamText text={scriptOf(recording)} />
            <Translation text={recording.translation} />
          </>
        )}
      </>
    )
  );
};

export default Transcript;
