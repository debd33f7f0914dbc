import {randomUUID} from 'node:crypto';
import {EXAM_NAMES, isObjective, kindOf, partsOf} from '#core/exams';
import {examSet} from '../features/exams/kind.js';

const sampleItem = (id, skill, index) => ({
  id: `${id}-${index + 1}`,
  prompt: `Question ${index + 1} of ${id}`,
  difficulty: 'B1',
  recording: skill === 'listening' ? 0 : null,
  options: isObjective(skill) ? ['north', 'south', 'east', 'west'] : null,
  answerIndex: isObjective(skill) ? index % 4 : null,
  explanation: `Reason ${index + 1} of ${id}`,
  translation: `Translation ${index + 1} of ${id}`,
  timeLimitSec: 60,
  prepSec: skill === 'speaking' ? 30 : null,
  wordRange: skill === 'writing' ? [150, 200] : null,
});

const sampleSet = (exam, {skill, part, questions, setSize}, copy) => {
  const id = `${exam}-${skill}-${part}-${copy}`;
  const script = [{voice: 'woman', text: `Script of ${id}`}];
  return {
    id,
    exam,
    skill,
    part,
    topic: `Topic ${copy}`,
    passage: skill === 'reading' ? `Passage of ${id}` : null,
    picture:
      skill === 'speaking'
        ? {url: `/media/scene-${copy}.png`, description: `Scene ${copy}`}
        : null,
    recordings:
      skill === 'listening' ? [{lang: 'en', script, audioUrl: null}] : [],
    items: Array.from({length: setSize ?? questions}, (_, index) =>
      sampleItem(id, skill, index),
    ),
  };
};

/** (number of full mocks) → a bank that holds that many of each exam. */
export const sampleBank = mocks =>
  EXAM_NAMES.flatMap(exam =>
    partsOf({exam}).flatMap(format =>
      Array.from(
        {length: mocks * (format.setSize ? format.questions : 1)},
        (_, copy) => sampleSet(exam, format, copy),
      ),
    ),
  );

/** Puts `sets` in place of the starter bank. */
export const replaceBank = (content, sets) =>
  content.register({...examSet, starter: () => sets});

/** (caller, {exam, skill?, part?, learningMode?}) → {attempt, items, sets} */
export const startExam = async (api, choice) => {
  const body = {id: randomUUID(), kind: kindOf(choice), ...choice};
  return (await api.post('/attempts', body)).body;
};

/** (caller, choice, answerFor(item, index)) → the submitted attempt. */
export const sitExam = async (api, choice, answerFor) => {
  const {attempt, items} = await startExam(api, choice);
  const answers = Object.fromEntries(
    items.map((item, index) => [item.id, answerFor(item, index)]),
  );
  const {body} = await api.post(`/attempts/${attempt.id}/submit`, {answers});
  return body.attempt;
};

/** (caller, attempt id, item id, bytes, type?) → the reply to sending a spoken answer. */
export const sendRecording = (api, id, itemId, bytes, type = 'audio/webm') => {
  const form = new FormData();
  form.append('file', new Blob([bytes], {type}), 'answer');
  return api.put(`/attempts/${id}/recordings/${itemId}`, form);
};

/** (fields?) → what a provider would reply when asked for feedback. */
export const feedbackReply = fields => ({
  band: 7,
  criteria: [],
  corrections: [],
  nextSteps: ['Link your ideas.'],
  ...fields,
});
