export {default as CredentialsScreen} from './CredentialsScreen';
export {default as SignInScreen} from './SignInScreen';
