import {studiedLanguage} from '#core/assistant';
import {chooseSkill} from './chooseSkill.js';
import {modelFor} from './model.js';
import {notice} from './notice.js';
import {readTurns} from './queries.js';
import {buildDeck} from './skills/buildDeck.js';
import {correctWriting} from './skills/correctWriting.js';
import {explainWord} from './skills/explainWord.js';
import {findLessons} from './skills/findLessons.js';
import {findTask} from './skills/findTask.js';
import {setQuiz} from './skills/setQuiz.js';

const RECENT_TURNS = 4;

/**
 * A skill takes {app, user, ask, text, subject, lang, level?, examSkill?, isFreeText?} and gives
 * {source: 'ai' | 'app', text, result: {kind, …}, actions?, deck?}. None writes to the database.
 */
const SKILLS = {
  explain: explainWord,
  deck: buildDeck,
  task: findTask,
  correct: correctWriting,
  quiz: setQuiz,
  lessons: findLessons,
};

/** (app, user, turn) → a skill's reply, or the model's own words. */
export const respond = async (app, user, {asked, position}) => {
  const {text, level, lang = studiedLanguage(user)} = asked;
  const request = {
    app,
    user,
    ask: modelFor(app, user),
    text,
    subject: text,
    lang,
    level,
  };
  if (asked.skill) {
    return SKILLS[asked.skill](request);
  }
  if (!request.ask) {
    return notice('chat_needs_provider');
  }
  const recent = await readTurns(app.db, user.id, {
    limit: RECENT_TURNS,
    before: position,
  });
  const {skill, answer, ...wanted} = await chooseSkill(request, recent);
  return skill === 'chat'
    ? {source: 'ai', text: answer, result: {kind: 'chat'}}
    : SKILLS[skill]({...request, ...wanted, isFreeText: true});
};
