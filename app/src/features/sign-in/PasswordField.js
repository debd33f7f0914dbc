import {PASSWORD_LENGTH, passwordProblem} from '@exam-prep/core';
import {useTranslation} from 'react-i18next';
import {FormField} from '../../components';

const emptyProblem = password => (password ? null : 'password_empty');

const PasswordField = ({isNew, ...rest}) => {
  const {t} = useTranslation();
  return (
    <FormField
      secureTextEntry
      name="password"
      label={t('signIn.password')}
      hint={
        isNew ? t('signIn.passwordHint', {min: PASSWORD_LENGTH.min}) : undefined
      }
      problem={isNew ? passwordProblem : emptyProblem}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      {...rest}
    />
  );
};

export default PasswordField;
