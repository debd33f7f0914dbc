import {IMPORT_LIMITS, readTable} from '@exam-prep/core/import';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTask} from '../../components';
import {pickTextFile} from '../../services/files';

const FILE_LIMIT = {bytes: IMPORT_LIMITS.bytes, code: 'file_large'};

// A phone's keyboard has no Tab key.
const unescaped = typed =>
  typed?.replaceAll('\\t', '\t').replaceAll('\\n', '\n');

/** The text being imported, the choices made about it, and the `table` that it then reads as. */
export const useImport = () => {
  const [pasted, setPasted] = useState('');
  const [file, setFile] = useState(null);
  const [options, setOptions] = useState({});
  const source = file?.text ?? pasted;
  const text = useDeferredValue(source);
  const {separator, rowSeparator, header} = options;

  const read = useMemo(
    () =>
      readTable(text, {
        separator: unescaped(separator),
        rowSeparator: unescaped(rowSeparator),
        header,
      }),
    [text, separator, rowSeparator, header],
  );
  const changeFile = next => {
    setFile(next);
    setOptions({});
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
    setOption: fields => setOptions(old => ({...old, ...fields})),
    hasSource: Boolean(file) || pasted.trim() !== '',
    isStale: text !== source,
    refusal: read.refusal,
    table: read.refusal ? null : read,
  };
};
