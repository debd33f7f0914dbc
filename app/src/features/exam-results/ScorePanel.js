import {
  answeredTasks,
  attemptLevel,
  isObjective,
  overallScore,
} from '@exam-prep/core/exams';
import {useTranslation} from 'react-i18next';
import {Panel, Row, Tag, Text} from '../../components';
import {skillColors} from '../../config/theme';
import {listText} from '../../services/format';
import {
  bandText,
  choiceName,
  levelName,
  percentText,
  scoreText,
} from '../attempts';
import LevelSummary from './LevelSummary';

const ScorePanel = ({attempt, items}) => {
  const {t} = useTranslation();
  const {exam, results, learningMode} = attempt;
  const {share, band} = overallScore(results);
  const isOneSkill = attempt.kind !== 'full';

  const answered = answeredTasks(items, attempt).map(({skill}) => skill);
  const isBlank = skill => !isObjective(skill) && !answered.includes(skill);
  const skillText = (skill, result) =>
    listText([
      (isObjective(skill) || !isOneSkill) && scoreText(exam, skill, result),
      !isOneSkill && result.level !== null && levelName(exam, result.level),
      !isObjective(skill) &&
        (isOneSkill || result.score !== null) &&
        t('exams.results.tasksScored', {
          n: result.parts.length,
          total: result.total,
        }),
    ]);
  return (
    <Panel main>
      <Text center tone="muted">
        {listText([t(`examName.${exam}`), choiceName(attempt)])}
      </Text>
      {band !== null && (
        <Text
          center
          variant={share === undefined ? 'card' : 'display'}
          testID="overall-score">
          {share === undefined ? bandText(exam, band) : percentText(share)}
        </Text>
      )}
      {learningMode && (
        <Text center variant="small" tone="muted">
          {t('exams.results.learning')}
        </Text>
      )}
      {!learningMode && band !== null && (
        <LevelSummary
          exam={exam}
          estimate={attemptLevel(results)}
          isOneSkill={isOneSkill}
        />
      )}
      {Object.entries(results).map(([skill, result]) => (
        <Row spread key={skill}>
          <Tag label={t(`exams.skills.${skill}`)} color={skillColors[skill]} />
          <Text variant="label">
            {isBlank(skill)
              ? t('exams.results.noAnswer')
              : skillText(skill, result)}
          </Text>
        </Row>
      ))}
    </Panel>
  );
};

export default ScorePanel;
