import {correctedParts, placeCorrections} from '#core/assistant';
import {list, object, string} from '../../../schemas.js';
import {clip, inEnglish, unusable} from '../model.js';
import {notice} from '../notice.js';

const MOST = 40;

const schema = object({
  corrections: list(object({span: string, fix: string, reason: string})),
  comment: string,
});

/** Corrects the message's own text. The corrected version is made here, from the placed spans alone. */
export const correctWriting = async ({ask, user, text}) => {
  if (!ask) {
    return notice('correction_needs_provider');
  }
  const reply = await ask(
    {
      name: 'assistant_correction',
      schema,
      maxTokens: 3500,
      instructions: [
        'Correct the English or French in "writing". Leave alone any opening request for a correction, and anything that is right.',
        `Give each mistake of grammar, spelling or word choice, in order, up to ${MOST}. "span" is a few whole words copied exactly from the writing, enough to occur only once; "fix" replaces them; "reason" explains the rule.`,
        `"comment" is a sentence or two on the whole, with no score. Write reasons and the comment in ${inEnglish(user.uiLang)}.`,
      ],
    },
    {writing: text},
  );
  const proposed = reply.corrections
    .slice(0, MOST)
    .map(({span, fix, reason}) => ({
      span: span.trim(),
      fix: clip(fix, 600),
      reason: clip(reason, 600),
    }))
    .filter(({span, fix}) => span !== fix);
  const corrections = placeCorrections(text, proposed);
  // Mistakes that cannot be found in the text must not read as "no mistakes".
  if (corrections.length === 0 && proposed.length > 0) {
    throw unusable();
  }
  return {
    source: 'ai',
    text: correctedParts(text, corrections)
      .map(part => part.text)
      .join(''),
    result: {kind: 'correction', corrections, note: clip(reply.comment, 600)},
  };
};
