import {
  EXAMS,
  TOP_LEVEL,
  bottomLevel,
  isObjective,
  partsOf,
  sizeOf,
} from '@exam-prep/core/exams';
import {formatNumber, listText} from '../../services/format';
import i18n from '../../services/i18n';

export const SKILL_ICONS = {
  listening: 'headphones',
  reading: 'book-open',
  writing: 'edit-3',
  speaking: 'mic',
};

/** ({exam, skill, part}) → such as "Part 2: Diagram". */
export const partName = choice => {
  const [{name, part, setSize}] = partsOf(choice);
  return i18n.t(isObjective(choice.skill) ? 'exams.part' : 'exams.task', {
    n: part,
    name: setSize
      ? i18n.t('exams.band', {name})
      : i18n.t(`exams.parts.${name}`),
  });
};

/** ({exam, skill?, part?}) → such as "Reading · Part 2: Diagram". */
export const choiceName = choice =>
  listText([
    i18n.t(choice.skill ? `exams.skills.${choice.skill}` : 'exams.full'),
    choice.part && partName(choice),
  ]);

/** ({exam, skill?, part?}, timed) → such as "11 questions · 11 min". */
export const sizeText = (choice, timed) => {
  const {questions, tasks, seconds} = sizeOf(choice);
  return listText([
    questions && i18n.t('exams.questions', {count: questions}),
    tasks && i18n.t('exams.tasks', {count: tasks}),
    timed && i18n.t('time.minutes', {count: Math.ceil(seconds / 60)}),
  ]);
};

/** (exam, level) → such as "CLB 7", "NCLC 10+" or "Below NCLC 4". */
export const levelName = (exam, level) => {
  const n = Math.max(level, bottomLevel(exam));
  const form =
    (level < n && 'below') || (level === TOP_LEVEL && 'top') || 'exact';
  return i18n.t(`exams.level.${form}`, {scale: EXAMS[exam].scale, n});
};

export const bandText = (exam, band) =>
  i18n.t('exams.outOf', {n: band, total: EXAMS[exam].band.max});

export const percentText = share => formatNumber(share, {style: 'percent'});

/** (exam, skill, {score, total}) → right answers out of the questions, or a band out of the scale. */
export const scoreText = (exam, skill, {score, total}) => {
  if (score === null) {
    return i18n.t('exams.notScored');
  }
  return isObjective(skill)
    ? i18n.t('exams.outOf', {n: score, total})
    : bandText(exam, score);
};

export const optionLetter = index => 'ABCDE'[index];
