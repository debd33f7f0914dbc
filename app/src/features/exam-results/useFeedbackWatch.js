import {useEffect} from 'react';
import {getFeedback} from '../../services/api/exams';

const POLL_MS = 2000;

const pendingIn = feedback =>
  feedback.filter(({status}) => status === 'pending').length;

/** Calls `onChange` each time that some pending feedback has ended. */
export const useFeedbackWatch = (attemptId, feedback, onChange) => {
  const pending = pendingIn(feedback);
  useEffect(() => {
    if (pending === 0) {
      return;
    }
    const check = async () => {
      if (pendingIn((await getFeedback(attemptId)).feedback) !== pending) {
        onChange();
      }
    };
    const timer = setInterval(() => check().catch(() => {}), POLL_MS);
    return () => clearInterval(timer);
  }, [attemptId, pending, onChange]);
};
