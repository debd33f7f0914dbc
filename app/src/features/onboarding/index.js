export {default as OnboardingScreen} from './OnboardingScreen';
export {default as Preferences} from './Preferences';
