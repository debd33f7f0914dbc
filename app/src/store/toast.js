import {create} from 'zustand';
import {errorText} from '../services/i18n';

export const useToast = create(() => ({toast: null}));

/** (text, {label, onPress}?) */
export const showToast = (text, action) =>
  useToast.setState({toast: {text, action}});

export const showError = error =>
  useToast.setState({toast: {text: errorText(error), isError: true}});

export const hideToast = () => useToast.setState({toast: null});
