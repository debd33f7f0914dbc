import {frontKey} from '#core';
import {list, object, string} from '../../../schemas.js';
import {isNamed} from '../catalogue.js';
import {GRAMMAR_POINTS} from '../grammar.js';
import {standingOf} from '../level.js';
import {clip, inEnglish, unusable} from '../model.js';
import {notice} from '../notice.js';
import {shuffled} from '../shuffled.js';

const QUESTIONS = 6;

// The key is asked for as text, since models miscount positions and favour the first.
const schema = object({
  title: string,
  questions: list(
    object({
      prompt: string,
      right: string,
      wrong: list(string),
      explanation: string,
    }),
  ),
});

const quiz = (source, lang, title, questions) => ({
  source,
  text: `A quiz on “${title}”.`,
  result: {
    kind: 'quiz',
    lang,
    title,
    questions: shuffled(questions)
      .slice(0, QUESTIONS)
      .map(({prompt, options: listed, answerIndex, explanation}) => {
        const options = shuffled(listed);
        return {
          prompt,
          options,
          answerIndex: options.indexOf(listed[answerIndex]),
          explanation,
        };
      }),
  },
});

const isFair = ({prompt, options, explanation}) =>
  prompt &&
  explanation &&
  options.length > 1 &&
  options.every(Boolean) &&
  new Set(options.map(frontKey)).size === options.length;

const fromModel = async request => {
  const {ask, user, subject, lang} = request;
  const reply = await ask(
    {
      name: 'assistant_quiz',
      schema,
      maxTokens: 2000,
      instructions: [
        `Write ${QUESTIONS} questions on the "point" of ${inEnglish(lang)} grammar, for a learner at about that "level".`,
        '"prompt" is a sentence with one gap written ____. "right" fills it, and "wrong" holds two fillers that cannot be right.',
        `Write each "explanation" and a short "title" in ${inEnglish(user.uiLang)}.`,
      ],
    },
    {point: subject, level: (await standingOf(request)).level},
  );
  const questions = reply.questions
    .map(({prompt, right, wrong, explanation}) => ({
      prompt: clip(prompt, 400),
      options: [right, ...wrong.slice(0, 3)].map(option => clip(option, 200)),
      answerIndex: 0,
      explanation: clip(explanation, 600),
    }))
    .filter(isFair);
  if (questions.length === 0) {
    throw unusable();
  }
  return quiz(
    'ai',
    lang,
    clip(reply.title, 100) || clip(subject, 100),
    questions,
  );
};

/** Sets a quiz: from the question set for one of its points, else the model's. */
export const setQuiz = request => {
  const {ask, user, subject, lang} = request;
  const point = GRAMMAR_POINTS.find(
    each => each.lang === lang && isNamed(each.titles, subject),
  );
  if (!point) {
    return ask ? fromModel(request) : notice('no_point');
  }
  const questions = point.questions.map(question => ({
    ...question,
    explanation: point.rules[question.rule][user.uiLang],
  }));
  return quiz('app', lang, point.titles[user.uiLang], questions);
};
