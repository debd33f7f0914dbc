const onKeyDown = event => {
  const word = event.currentTarget;
  const act = {
    Enter: () => word.click(),
    ' ': () => word.click(),
    ArrowRight: () => word.nextElementSibling?.focus(),
    ArrowLeft: () => word.previousElementSibling?.focus(),
  }[event.key];
  if (act) {
    event.preventDefault();
    // Or a screen's own shortcuts would take the key as well.
    event.stopPropagation();
    act();
  }
};

/** A text is one tab stop. The arrow keys move through its words, and Enter opens one. */
export const wordKeys = isFirst => ({tabIndex: isFirst ? 0 : -1, onKeyDown});
