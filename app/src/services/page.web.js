export const setPageLanguage = (lang, dir) =>
  Object.assign(document.documentElement, {lang, dir});

export const keepPageOffline = () => {
  if (!__DEV__) {
    navigator.serviceWorker?.register('/sw.js').catch(() => {});
  }
};

export const askBeforeClosing = () => {
  const ask = event => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
