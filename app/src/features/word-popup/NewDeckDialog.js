import {deckNameProblem} from '@exam-prep/core';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Dialog, FormField, Notice, useTask} from '../../components';

const NewDeckDialog = ({onCreate, onClose}) => {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({defaultValues: {name: ''}});
  const create = useTask(({name}) => onCreate(name));
  const submit = handleSubmit(create.run);
  return (
    <Dialog
      title={t('study.newDeck')}
      confirmLabel={t('deckForm.create')}
      busy={create.busy}
      onConfirm={submit}
      onCancel={onClose}>
      <FormField
        autoFocus
        control={control}
        name="name"
        label={t('deckForm.name')}
        problem={deckNameProblem}
        onSubmitEditing={submit}
      />
      <Notice error={create.error} />
    </Dialog>
  );
};

export default NewDeckDialog;
