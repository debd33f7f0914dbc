import {useTranslation} from 'react-i18next';
import {Panel, Toggle} from '../../components';
import {useLearningMode} from './preferences';

const LearningSwitch = () => {
  const {t} = useTranslation();
  const [isOn, setOn] = useLearningMode();
  return (
    <Panel>
      <Toggle
        label={t('exams.learning')}
        hint={t('exams.learningHint')}
        value={isOn}
        onChange={setOn}
      />
    </Panel>
  );
};

export default LearningSwitch;
