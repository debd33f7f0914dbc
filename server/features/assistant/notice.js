// The app shows its own translation of each code.
const NOTICES = {
  chat_needs_provider:
    'Free chat needs an AI provider, and this server has none.',
  correction_needs_provider:
    'Correcting writing needs an AI provider, and this server has none.',
  no_word: 'That is not in the dictionary.',
  no_topic: 'There is no ready deck on that topic.',
  no_point: 'There is no ready quiz on that grammar point.',
  no_task: 'The question bank has no task for that exam.',
  no_lessons: 'There are no lessons in that language.',
};

export const notice = code => ({
  source: 'app',
  text: NOTICES[code],
  result: {kind: 'notice', code},
});
