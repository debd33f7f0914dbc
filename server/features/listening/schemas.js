import {LIMITS} from '#core';
import {PLAYER_MODES, PLAYER_RANGES} from '#core/listening';
import {
  integer,
  nullable,
  number,
  object,
  oneOf,
  time,
  uuid,
} from '../../schemas.js';

const {repeats, gapSec, speed} = PLAYER_RANGES;

export const session = object(
  {
    id: uuid,
    deckId: uuid,
    cardIndex: integer(0, LIMITS.cardsPerAccount),
    repeats: integer(repeats.min, repeats.max),
    gapSec: number(gapSec.min, gapSec.max),
    speed: number(speed.min, speed.max),
    updatedAt: time,
  },
  {
    mode: oneOf(PLAYER_MODES),
    cardId: nullable(uuid),
    cardPosition: nullable(integer(0, Number.MAX_SAFE_INTEGER)),
  },
);
