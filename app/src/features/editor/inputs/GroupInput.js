import {useState} from 'react';
import {Labelled, Panel, Toggle} from '../../../components';
import Fields from '../Fields';
import {useForm} from '../FormContext';

/** An object with its own `fields`. One that has a `blank(record)` can be switched off. */
const GroupInput = ({field, path, labels, value, onChange}) => {
  const {record} = useForm();
  const [switchedOff, setSwitchedOff] = useState(null);
  const toggle = isOn => {
    setSwitchedOff(value);
    onChange(isOn ? (switchedOff ?? field.blank(record)) : null);
  };
  return (
    <Labelled {...labels} hideLabel={Boolean(field.blank)}>
      {field.blank && (
        <Toggle label={labels.label} value={Boolean(value)} onChange={toggle} />
      )}
      {Boolean(value || !field.blank) && (
        <Panel inset>
          <Fields fields={field.fields} value={value ?? {}} path={path} />
        </Panel>
      )}
    </Labelled>
  );
};

export default GroupInput;
