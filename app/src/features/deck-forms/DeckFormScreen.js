import {deckNameProblem} from '@exam-prep/core';
import {actions} from '@exam-prep/core/sync';
import {useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FormField,
  LanguageSelect,
  LeaveGuard,
  Notice,
  Panel,
  Screen,
  Toggle,
  useLeave,
  useTask,
} from '../../components';
import {commit, getCollection} from '../../store/collection';
import DeleteDeckButton from './DeleteDeckButton';
import GoneScreen from './GoneScreen';
import {suggestedLanguages} from './suggestedLanguages';

const DeckFormScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const deckId = route.params?.deckId;
  const [deck] = useState(() => getCollection().deck(deckId));
  const {
    name = '',
    frontLang,
    backLang,
    typeAnswer = false,
  } = deck ?? suggestedLanguages();
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {name, frontLang, backLang, typeAnswer},
  });
  const [isLeaving, leave] = useLeave();

  const save = useTask(async fields => {
    const [{record}] = await commit(
      deck ? actions.editDeck(deckId, fields) : actions.addDeck(fields),
    );
    leave(() =>
      deck
        ? navigation.goBack()
        : navigation.replace('Deck', {deckId: record.id}),
    );
  });
  const submit = handleSubmit(save.run);
  const controlled = (field, Control, labels) => (
    <Controller
      control={control}
      name={field}
      render={({field: {value, onChange}}) => (
        <Control value={value} onChange={onChange} {...labels} />
      )}
    />
  );

  if (deckId && !deck) {
    return <GoneScreen />;
  }
  return (
    <Screen
      title={t(deck ? 'deckForm.edit' : 'study.newDeck')}
      footer={
        <Button
          label={t(deck ? 'common.save' : 'deckForm.create')}
          disabled={isLeaving}
          onPress={submit}
        />
      }>
      <Panel>
        <FormField
          control={control}
          name="name"
          label={t('deckForm.name')}
          problem={deckNameProblem}
          autoFocus={!deck}
          onSubmitEditing={submit}
        />
        {controlled('frontLang', LanguageSelect, {
          label: t('deckForm.frontLang'),
        })}
        {controlled('backLang', LanguageSelect, {
          label: t('deckForm.backLang'),
        })}
        {controlled('typeAnswer', Toggle, {
          label: t('deckForm.typeAnswer'),
          hint: t('deckForm.typeAnswerHint'),
        })}
        <Notice error={save.error} />
      </Panel>
      {deck && (
        <DeleteDeckButton
          deck={deck}
          onDeleted={() => leave(navigation.popToTop)}
        />
      )}
      <LeaveGuard when={formState.isDirty && !isLeaving} />
    </Screen>
  );
};

export default DeckFormScreen;
