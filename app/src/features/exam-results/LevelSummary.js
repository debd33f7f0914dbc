import {useTranslation} from 'react-i18next';
import {Text} from '../../components';
import {levelName} from '../attempts';

/** An estimate, with the skill that set it and those that have no result. */
const LevelSummary = ({
  exam,
  estimate: {level, lowestSkill, missing},
  isOneSkill,
}) => {
  const {t} = useTranslation();
  const name = skill => t(`exams.skills.${skill}`);
  const notes =
    level === null
      ? [t('exams.level.needs')]
      : [
          !isOneSkill && t('exams.level.lowest', {skill: name(lowestSkill)}),
          missing.length > 0 &&
            t('exams.level.missing', {
              skills: missing.map(name).join(`${t('exams.comma')} `),
            }),
        ].filter(Boolean);
  return (
    <>
      <Text center variant="heading">
        {level === null
          ? t('exams.level.none')
          : t('exams.level.estimate', {level: levelName(exam, level)})}
      </Text>
      {notes.length > 0 && (
        <Text center variant="small" tone="muted">
          {notes.join(' ')}
        </Text>
      )}
    </>
  );
};

export default LevelSummary;
