import {cardFieldProblem, languageName} from '@exam-prep/core';
import {useTranslation} from 'react-i18next';
import {FormField} from '../../components';

const CardFields = ({form, deck, isNew, onSubmit}) => {
  const {t, i18n} = useTranslation();
  const field = (name, lang) => {
    // A one-line box would drop the line breaks of an imported card.
    const long =
      name === 'example' || /\n|.{30}/.test(form.formState.defaultValues[name]);
    return {
      name,
      control: form.control,
      label: t(`cardForm.${name}`),
      placeholder: languageName(lang, i18n.language),
      problem: text => cardFieldProblem(name, text),
      lines: long ? 2 : undefined,
      autoCapitalize: 'none',
      submitBehavior: long ? 'newline' : 'submit',
      blurOnSubmit: false,
    };
  };
  return (
    <>
      <FormField
        {...field('front', deck.frontLang)}
        autoFocus={isNew}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('back')}
      />
      <FormField {...field('back', deck.backLang)} onSubmitEditing={onSubmit} />
      <FormField {...field('example', deck.frontLang)} />
    </>
  );
};

export default CardFields;
