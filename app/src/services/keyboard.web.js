// A browser cannot tell, but a mouse seldom comes without one.
export const hasKeyboard = () => window.matchMedia('(pointer: fine)').matches;

// Keys are named by their place, so the digits work on French and Persian layouts too.
export const watchKeys = handlers => {
  const onKey = event => {
    const handler = handlers[event.code];
    const isTaken =
      event.ctrlKey ||
      event.metaKey ||
      event.altKey ||
      event.target.matches('input, textarea');
    if (handler && !isTaken && !document.querySelector('[aria-modal]')) {
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) {
        handler();
      }
    }
  };
  window.addEventListener('keydown', onKey, true);
  return () => window.removeEventListener('keydown', onKey, true);
};
