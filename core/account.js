export const EXAM_TARGETS = ['celpip', 'tcf', 'none'];
export const TEXT_SCALE = {min: 0.8, max: 2, step: 0.1};
export const PASSWORD_LENGTH = {min: 8, max: 200};

export const DEFAULT_SETTINGS = {
  examTarget: 'none',
  uiLang: 'en',
  nativeLang: 'en',
  textScale: 1,
  reminderTime: null,
};

/** (email) → the form in which it is stored and compared. */
export const normalizeEmail = email => email.trim().toLowerCase();

/** (email) → an error code, or null. */
export const emailProblem = email =>
  email.length <= 254 && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email.trim())
    ? null
    : 'email_invalid';

/** (password) → an error code, or null. */
export const passwordProblem = password => {
  if (password.length < PASSWORD_LENGTH.min) {
    return 'password_short';
  }
  return password.length > PASSWORD_LENGTH.max ? 'password_long' : null;
};
