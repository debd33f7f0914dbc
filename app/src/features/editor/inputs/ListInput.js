import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog, Labelled, Row} from '../../../components';
import {formatNumber} from '../../../services/format';
import {useForm} from '../FormContext';
import Pager, {PAGE_SIZE} from '../Pager';
import {isWithin} from '../paths';
import Entry from './Entry';

const pageOf = index => Math.max(0, index - (index % PAGE_SIZE));

/**
 * Objects with the same `fields`, each folded to its `title(entry)` and `detail?(entry)`. With a
 * `blank(record)` they can be added and deleted; `onDelete(index, form)` then mends what pointed at one.
 */
const ListInput = ({field, path, labels, value: entries, onChange}) => {
  const {t} = useTranslation();
  const form = useForm();
  const [opened, setOpened] = useState(entries.length === 1 ? 0 : null);
  const [offset, setOffset] = useState(0);
  const [deleting, setDeleting] = useState(null);

  const isFaulty = index =>
    form.problems.some(one => isWithin(one.field, `${path}.${index}`));
  const open = index => {
    setOpened(index);
    setOffset(pageOf(index));
  };
  // Each refused save opens the first entry that has a problem.
  const [refusalSeen, setRefusalSeen] = useState(null);
  if (form.refusal !== refusalSeen) {
    setRefusalSeen(form.refusal);
    const firstFaulty = entries.findIndex((_, index) => isFaulty(index));
    if (firstFaulty >= 0) {
      open(firstFaulty);
    }
  }

  const add = () => {
    onChange([...entries, field.blank(form.record)]);
    open(entries.length);
  };
  const remove = () => {
    onChange(entries.toSpliced(deleting, 1));
    field.onDelete?.(deleting, form);
    setOffset(Math.min(offset, pageOf(entries.length - 2)));
    setOpened(null);
    setDeleting(null);
  };
  const titleOf = index =>
    `${formatNumber(index + 1)}. ${field.title(entries[index]).slice(0, 70)}`;

  return (
    <Labelled {...labels}>
      <Pager offset={offset} total={entries.length} onChange={setOffset} />
      {[...entries.keys()].slice(offset, offset + PAGE_SIZE).map(index => (
        <Entry
          key={index}
          title={titleOf(index)}
          detail={field.detail?.(entries[index])}
          fields={field.fields}
          path={`${path}.${index}`}
          value={entries[index]}
          isOpen={index === opened}
          isFaulty={isFaulty(index)}
          onToggle={() => setOpened(index === opened ? null : index)}
          onDelete={field.blank && (() => setDeleting(index))}
        />
      ))}
      {field.blank && (
        <Row>
          <Button
            kind="plain"
            icon="plus"
            label={t('editor.add')}
            aria-label={`${t('editor.add')}: ${labels.label}`}
            onPress={add}
          />
        </Row>
      )}
      {deleting !== null && (
        <Dialog
          danger
          title={titleOf(deleting)}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onCancel={() => setDeleting(null)}
        />
      )}
    </Labelled>
  );
};

export default ListInput;
