/** Keyboard access to a word, which only the web needs: a phone's screen reader lists them as links. */
export const wordKeys = () => null;
