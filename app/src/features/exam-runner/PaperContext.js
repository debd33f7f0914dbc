import {createContext, useContext} from 'react';

/** {attemptId, lang, isAided}: aids are translations and tappable words. */
export const PaperContext = createContext(null);

export const usePaper = () => useContext(PaperContext);
