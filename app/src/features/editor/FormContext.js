import {createContext, useContext} from 'react';

export const FormContext = createContext(null);

/**
 * () → {record, problems, refusal: the last save's error, choices, set(path, value)}.
 * A path is such as "items.0.prompt".
 */
export const useForm = () => useContext(FormContext);
