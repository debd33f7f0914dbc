import {KeyboardAvoidingView} from 'react-native';

// Android draws edge to edge, so its window does not shrink for the keyboard either.
const AboveKeyboard = props => (
  <KeyboardAvoidingView behavior="padding" {...props} />
);

export default AboveKeyboard;
