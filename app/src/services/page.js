// A phone has no page around the app.

/** (lang, 'rtl' | 'ltr') */
export const setPageLanguage = () => {};

export const keepPageOffline = () => {};

/** () → stop(). Until then, closing or reloading the page asks first. */
export const askBeforeClosing = () => () => {};
