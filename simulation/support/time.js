/** (start: ms) → {advance(ms), stop()}: the true time, for the server in this process too. */
export const holdTime = start => {
  const realNow = Date.now;
  let now = start;
  Date.now = () => now;
  return {
    advance: ms => {
      now += ms;
    },
    stop: () => {
      Date.now = realNow;
    },
  };
};
