import {createContext, useContext} from 'react';

/** {attemptId, lang, isAided, translatesInto(lang)}: the aid is that every text is printed and its words can be tapped. */
export const PaperContext = createContext(null);

export const usePaper = () => useContext(PaperContext);
