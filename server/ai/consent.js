import {ApiError} from '../errors.js';

/** Throws unless the learner has agreed to share text with the provider. */
export const requireConsent = user => {
  if (!user.aiConsentAt) {
    throw new ApiError(
      409,
      'consent_required',
      'Agree to share your text with the AI provider first.',
    );
  }
};
