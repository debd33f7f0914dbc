import {ASSISTANT_SKILLS} from '#core/assistant';
import {SKILLS} from '#core/exams';
import {LEVELS, TEXT_LANGUAGES} from '#core/words';
import {object, oneOf, string} from '../../schemas.js';
import {GRAMMAR_POINTS} from './grammar.js';
import {standingOf} from './level.js';
import {clip, inEnglish, unusable} from './model.js';

const ANY = 'any';
const QUOTED_LENGTH = 400;

const titlesIn = lang =>
  GRAMMAR_POINTS.filter(point => point.lang === lang)
    .map(point => point.titles.en)
    .join('; ');

const QUESTION = {
  name: 'assistant_choice',
  maxTokens: 1200,
  schema: object({
    skill: oneOf([...ASSISTANT_SKILLS, 'chat']),
    subject: string,
    lang: oneOf(TEXT_LANGUAGES),
    level: oneOf([ANY, ...LEVELS]),
    examSkill: oneOf([ANY, ...SKILLS]),
    answer: string,
  }),
  instructions: [
    'Choose the "skill" that serves the learner’s "message", which may be in any language:',
    '- explain: explain or save a word or phrase. "subject" is that word or phrase.',
    '- deck: build flashcards. "subject" is the topic.',
    '- task: find an exam task to practise.',
    '- correct: correct writing that the message itself holds.',
    `- quiz: quiz them on grammar. "subject" is the point. Copy one of these titles if it fits. English: ${titlesIn('en')}. French: ${titlesIn('fr')}.`,
    '- lessons: find stories or sentence practice.',
    '- chat: anything else, or a request that lacks its word, topic or writing. Put a short reply in "answer", in the language of the message. Keep to language learning, never claim to have saved or made anything, and give no exam score.',
    '"lang" is the language being practised: the one in "studying" unless the message is about the other.',
    `"level" and "examSkill" are "${ANY}" unless the message asks for one. Strings that do not apply are empty.`,
  ],
};

const unlessAny = value => (value === ANY ? undefined : value);

/** (request, recent turns) → {skill, subject, lang, level?, examSkill?, answer}, as the model reads it. */
export const chooseSkill = async (request, recent) => {
  const {ask, user, text, lang} = request;
  const choice = await ask(QUESTION, {
    studying: lang,
    exam: user.examTarget,
    ownLanguage: inEnglish(user.nativeLang),
    estimatedLevel: (await standingOf(request)).estimated,
    recentChat: recent.map(({asked, reply}) => ({
      learner: clip(asked.text, QUOTED_LENGTH),
      assistant: reply && clip(reply.text, QUOTED_LENGTH),
    })),
    message: text,
  });
  const answer = clip(choice.answer, 4000);
  if (choice.skill === 'chat' && !answer) {
    throw unusable();
  }
  return {
    ...choice,
    answer,
    subject: clip(choice.subject, 200) || text,
    level: unlessAny(choice.level) ?? request.level,
    examSkill: unlessAny(choice.examSkill),
  };
};
