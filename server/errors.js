import {LIMITS, PASSWORD_LENGTH} from '#core';

/** A refusal that reaches the caller as `{message, code}`. */
export class ApiError extends Error {
  constructor(statusCode, code, message = MESSAGES[code]) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

/** A mistake in a setting or command, shown without a stack trace. */
export class OperatorError extends Error {}

/** Words for the codes that `core` returns, and for those that many routes share. */
export const MESSAGES = {
  not_found: 'Not found.',
  unauthorized: 'Please sign in again.',
  staff_only: 'Only staff can do this.',
  rate_limited: 'Too many attempts. Wait a little and try again.',
  email_invalid: 'Enter an email address such as name@example.com.',
  password_short: `Use at least ${PASSWORD_LENGTH.min} characters for the password.`,
  password_long: `Use at most ${PASSWORD_LENGTH.max} characters for the password.`,
  name_empty: 'The deck needs a name.',
  name_long: `A deck name holds at most ${LIMITS.deckName} characters.`,
  front_empty: 'The front is empty.',
  front_long: `The front holds at most ${LIMITS.front} characters.`,
  back_empty: 'The back is empty.',
  back_long: `The back holds at most ${LIMITS.back} characters.`,
  example_long: `The example holds at most ${LIMITS.example} characters.`,
  text_invalid: 'The text holds a character that cannot be stored.',
  card_limit: `An account holds at most ${LIMITS.cardsPerAccount} cards.`,
  duplicate: 'Already in this deck',
};

export const notFound = () => new ApiError(404, 'not_found');

/** Throws a 400 for an error code from one of `core`'s checks. */
export const refuseIf = code => {
  if (code) {
    throw new ApiError(400, code);
  }
};
