/** () → run(work): each piece of async work starts when the one before has ended. */
export const inTurn = () => {
  let last = Promise.resolve();
  return work => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
};
