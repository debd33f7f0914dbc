export const setPageLanguage = (lang, dir) =>
  Object.assign(document.documentElement, {lang, dir});

export const keepPageOffline = () => {
  if (!__DEV__) {
    navigator.serviceWorker?.register('/sw.js').catch(() => {});
  }
};
