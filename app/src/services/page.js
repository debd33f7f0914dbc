// A phone has no page around the app.

/** (lang, 'rtl' | 'ltr') */
export const setPageLanguage = () => {};

export const keepPageOffline = () => {};
