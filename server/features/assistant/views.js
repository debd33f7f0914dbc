// A question's key and explanation stay on the server until it is answered.
const questionView = question =>
  question.chosen === undefined
    ? {prompt: question.prompt, options: question.options}
    : question;

export const replyView = ({asked, reply}) => {
  const {questions} = reply.result;
  return {
    ...reply,
    userId: asked.userId,
    role: 'assistant',
    replyTo: asked.id,
    result: {...reply.result, questions: questions?.map(questionView)},
  };
};

/** (turn) → the learner's message, then its reply if it has one. */
export const messagesOf = turn => [
  {...turn.asked, role: 'user', actions: []},
  ...(turn.reply ? [replyView(turn)] : []),
];
