// React Native reports no hardware keys.

/** ({[KeyboardEvent.code]: handler}) → stop() */
export const watchKeys = () => () => {};
