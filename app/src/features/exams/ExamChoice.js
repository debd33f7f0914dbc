import {EXAM_NAMES} from '@exam-prep/core/exams';
import {useTranslation} from 'react-i18next';
import {Choice} from '../../components';

const ExamChoice = props => {
  const {t} = useTranslation();
  const options = EXAM_NAMES.map(value => ({
    value,
    label: t(`examName.${value}`),
  }));
  return (
    <Choice
      hideLabel
      label={t('preferences.exam')}
      options={options}
      {...props}
    />
  );
};

export default ExamChoice;
