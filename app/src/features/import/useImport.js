import {IMPORT_LIMITS, isBackToFront, readTable} from '@exam-prep/core/import';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTask} from '../../components';
import {pickTextFile} from '../../services/files';

const FILE_LIMIT = {bytes: IMPORT_LIMITS.bytes, code: 'file_large'};

// A phone's keyboard has no Tab key.
const unescaped = typed =>
  typed?.replaceAll('\\t', '\t').replaceAll('\\n', '\n');

/** ({frontLang, backLang} expected) → the text being imported, the choices made about it, and its `table`. */
export const useImport = ({frontLang, backLang}) => {
  const [pasted, setPasted] = useState('');
  const [file, setFile] = useState(null);
  const [chosen, setChosen] = useState({});
  const source = file?.text ?? pasted;
  const text = useDeferredValue(source);
  const {separator, rowSeparator, header} = chosen;

  const read = useMemo(
    () =>
      readTable(text, {
        separator: unescaped(separator),
        rowSeparator: unescaped(rowSeparator),
        header,
      }),
    [text, separator, rowSeparator, header],
  );
  const table = read.refusal ? null : read;
  const swap =
    Boolean(table) &&
    !table.deckColumns &&
    isBackToFront(table, {frontLang, backLang});
  const options = useMemo(() => ({swap, ...chosen}), [swap, chosen]);
  const changeFile = next => {
    setFile(next);
    setChosen({});
  };
  const pick = useTask(async () => {
    const picked = await pickTextFile(FILE_LIMIT);
    if (picked) {
      changeFile(picked);
    }
  });

  return {
    pasted,
    setPasted,
    file,
    pick,
    removeFile: () => changeFile(null),
    options,
    setOption: fields => setChosen(old => ({...old, ...fields})),
    hasSource: Boolean(file) || pasted.trim() !== '',
    isStale: text !== source,
    refusal: read.refusal,
    table,
  };
};
