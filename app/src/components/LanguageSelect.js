import {LANGUAGES, languageName} from '@exam-prep/core';
import {useState} from 'react';
import {useSettings} from '../store/settings';
import PickerSheet from './PickerSheet';
import Select from './Select';

/** A language, searched for by its own name or by its name in the interface language. */
const LanguageSelect = ({value, onChange, codes = LANGUAGES, ...labels}) => {
  const uiLang = useSettings(state => state.uiLang);
  const [open, setOpen] = useState(false);
  const optionFor = code => {
    const [own, local] = [languageName(code), languageName(code, uiLang)];
    return {
      value: code,
      lang: code,
      label: own,
      detail: local === own ? undefined : local,
    };
  };
  const pick = code => {
    setOpen(false);
    onChange(code);
  };
  return (
    <>
      <Select
        text={languageName(value, uiLang)}
        onPress={() => setOpen(true)}
        {...labels}
      />
      {open && (
        <PickerSheet
          searchable
          title={labels.label}
          options={codes.map(optionFor)}
          value={value}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default LanguageSelect;
