import {request} from './request';

const UPLOAD_TIMEOUT_MS = 180_000;

/** ({id, exam, kind, skill?, part?, learningMode}) → {attempt, items, sets} */
export const startAttempt = body => request('POST', '/attempts', {body});

/** (id) → {attempt, items, sets, feedback} */
export const getAttempt = id =>
  request('GET', `/attempts/${encodeURIComponent(id)}`);

/** (id, {answers: {itemId: option index | text}, lostRecordings: {itemId: error code}}) → {attempt} */
export const submitAttempt = (id, body) =>
  request('POST', `/attempts/${id}/submit`, {body});

export const recordingPath = (id, itemId) =>
  `/attempts/${id}/recordings/${itemId}`;

/** (id, itemId, a file as FormData takes it) */
export const sendRecording = (id, itemId, file) => {
  const body = new FormData();
  body.append('file', file);
  return request('PUT', recordingPath(id, itemId), {
    body,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
};

/** (attemptId, itemId) → {feedback} */
export const askForFeedback = (attemptId, itemId) =>
  request('POST', '/ai/score', {body: {attemptId, itemId}});

/** (id) → {feedback: [one for each task asked about]} */
export const getFeedback = id => request('GET', `/attempts/${id}/feedback`);

/** (exam) → {estimate, charts, attempts} */
export const getProgress = exam => request('GET', '/progress', {query: {exam}});
