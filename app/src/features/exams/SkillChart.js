import {EXAMS, isObjective} from '@exam-prep/core/exams';
import {useTranslation} from 'react-i18next';
import {BarChart, Panel, Row, Tag, Text} from '../../components';
import {skillColors} from '../../config/theme';
import {formatDate} from '../../services/format';
import {bandText, levelName, percentText} from '../attempts';

/** One bar for each timed attempt: its share of right answers, or its band. */
const SkillChart = ({exam, skill, level, sittings}) => {
  const {t} = useTranslation();
  const name = t(`exams.skills.${skill}`);
  const isShare = isObjective(skill);
  const points = sittings.map(({at, score, total}) => ({
    label: formatDate(at, 'day'),
    value: isShare ? score / total : score,
  }));
  return (
    <Panel>
      <Row spread>
        <Text variant="heading">{name}</Text>
        {level !== null && (
          <Tag label={levelName(exam, level)} color={skillColors[skill]} />
        )}
      </Row>
      {points.length > 0 ? (
        <BarChart
          key={exam}
          label={name}
          points={points}
          color={skillColors[skill]}
          max={isShare ? 1 : EXAMS[exam].band.max}
          format={isShare ? percentText : band => bandText(exam, band)}
        />
      ) : (
        <Text tone="muted">{t('exams.progress.none')}</Text>
      )}
    </Panel>
  );
};

export default SkillChart;
