import {EXAM_NAMES} from '@exam-prep/core/exams';
import {accountValue} from '../../store/accountValue';
import {useSettings} from '../../store/settings';
import {showError} from '../../store/toast';

const learningMode = accountValue('exams/learningMode', false);
const picked = accountValue('exams/picked', null);

export const useLearningMode = () => [
  learningMode.use(),
  isOn => learningMode.set(isOn).catch(showError),
];

/** () → [exam, pick(exam)]: the learner's own exam, or another picked since that was set. */
export const useExam = () => {
  const target = useSettings(state => state.examTarget);
  const pick = picked.use();
  const own = EXAM_NAMES.includes(target) ? target : EXAM_NAMES[0];
  return [
    pick?.target === target ? pick.exam : own,
    exam => picked.set({target, exam}).catch(showError),
  ];
};
