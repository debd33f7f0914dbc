// React Native reports no hardware keys.

export const hasKeyboard = () => false;

/** ({[KeyboardEvent.code]: handler}) → stop() */
export const watchKeys = () => () => {};
