// NetInfo listens to `navigator.connection` alone where that exists, and so misses these events.
export const watchNetwork = listener => {
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
};
