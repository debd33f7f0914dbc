import {emailProblem} from '@exam-prep/core';
import {useTranslation} from 'react-i18next';
import {FormField} from '../../components';

const EmailField = props => {
  const {t} = useTranslation();
  return (
    <FormField
      name="email"
      label={t('signIn.email')}
      problem={emailProblem}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};

export default EmailField;
