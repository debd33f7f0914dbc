import {functionWordTable} from '../tables.js';

// WordNet holds only nouns, verbs, adjectives and adverbs.
export const FUNCTION_WORDS = functionWordTable([
  [
    'determiner',
    'DET',
    `the a:a,an my your his her its our their this that these those some any no each every either
    neither another both all many much few several such whose which what`,
  ],
  ['pronoun', 'SUBJ', 'I:i you he she it we they who'],
  [
    'pronoun',
    'PRO',
    `me you him her it us them whom yours hers ours theirs myself yourself himself herself itself
    ourselves yourselves themselves someone somebody something anyone anybody anything everyone
    everybody everything nobody nothing none whoever whatever whichever others`,
  ],
  [
    'pronoun',
    'PRO',
    'mine his this that these those which what some all both each',
    1,
  ],
  ['pronoun', 'SUBJ', 'this that these those what which', 1.5],
  ['pronoun', 'SUB', 'what which', 1],
  ['verb', 'BE', 'be:be,am,is,are,was,were,been,being'],
  ['verb', 'HAVE', 'have:have,has,had,having'],
  ['verb', 'MODAL', 'can could may might must shall should will would ought'],
  ['verb', 'DO', 'do:do,does,did'],
  [
    'phrase',
    'MODAL',
    `don't doesn't didn't can't cannot couldn't won't wouldn't shouldn't mustn't let's
    I'll:i'll you'll he'll she'll it'll we'll they'll`,
  ],
  [
    'phrase',
    'BE',
    `isn't aren't wasn't weren't I'm:i'm you're we're they're he's she's it's that's there's
    here's what's who's where's`,
  ],
  [
    'phrase',
    'HAVE',
    `haven't hasn't hadn't I've:i've you've we've they've I'd:i'd you'd he'd she'd we'd they'd`,
  ],
  ['phrase', 'MODAL', "I'd:i'd you'd he'd she'd we'd they'd"],
  ['preposition', 'TO', 'to'],
  [
    'preposition',
    'PREP',
    `of in on at by for with from into onto about above across after against along among around
    before behind below beneath beside between beyond despite during except inside near outside over
    per since through throughout toward towards under unlike until upon via within without according`,
  ],
  ['preposition', 'PREP', 'like as past off down up', 1.5],
  ['conjunction', 'AND', 'and or but nor'],
  [
    'conjunction',
    'SUB',
    'that if because although though while whereas whether unless when whenever than as',
  ],
  ['adverb', 'SUBJ', 'there', 1],
  ['adverb', 'SUB', 'where wherever why how'],
  [
    'adverb',
    'ADV',
    `not never very too also so then there here now just only even still yet already always often
    again ever up down out off away back else more most yes please today tomorrow yesterday tonight`,
  ],
  ['adverb', 'ADV', 'no much either', 1.5],
]);

const NUMBER =
  /^(?:(?:zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand)(?:-|$))+$/;

export const isNumberWord = key => NUMBER.test(key);
