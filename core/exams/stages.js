import {EXAMS, isObjective, partsOf, sumOf} from './formats.js';

// In the real test an examiner reads out a task that has no preparation time.
const TASK_READING_SEC = 15;

const groupBy = (items, keyOf) =>
  [...new Set(items.map(keyOf))].map(key =>
    items.filter(item => keyOf(item) === key),
  );

const secondsFor = (items, formats, isWholeSection) => {
  const [{skill, prepSec, timeLimitSec}] = items;
  if (isObjective(skill) || isWholeSection) {
    return sumOf(formats, 'seconds');
  }
  return skill === 'speaking'
    ? (prepSec || TASK_READING_SEC) + timeLimitSec
    : timeLimitSec;
};

/**
 * (an attempt's items) → its stages, each a stretch with one timer:
 * {skill, seconds, answerSec, revisit, pages: [[item id]]}.
 */
export const stagesOf = items => {
  const sectionOf = ({exam, skill}) => EXAMS[exam].sections[skill];
  return groupBy(items, item =>
    sectionOf(item).sharedTimer ? item.skill : item.skill + item.part,
  ).map(group => {
    const [{exam, skill}] = group;
    const formats = partsOf({exam, skill}).filter(({part}) =>
      group.some(item => item.part === part),
    );
    const {answerSec = null} = formats[0];
    return {
      skill,
      seconds: secondsFor(group, formats, formats.length > 1),
      answerSec,
      revisit: Boolean(sectionOf(group[0]).revisit),
      pages: groupBy(group, item => (answerSec ? item.id : item.setId)).map(
        page => page.map(item => item.id),
      ),
    };
  });
};
