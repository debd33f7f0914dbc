import {CreditsScreen} from '../features/credits';
import {CardFormScreen, DeckFormScreen} from '../features/deck-forms';
import {DeckScreen} from '../features/decks';
import {HomeScreen} from '../features/home';
import {OnboardingScreen} from '../features/onboarding';
import {ReviewScreen} from '../features/review';
import {SettingsScreen} from '../features/settings';
import {CredentialsScreen, SignInScreen} from '../features/sign-in';
import {StudyScreen} from '../features/study';
import * as assistant from './parts/assistant';
import * as community from './parts/community';
import * as editor from './parts/editor';
import * as exams from './parts/exams';
import * as habits from './parts/habits';
import * as listening from './parts/listening';
import * as reading from './parts/reading';
import * as sentences from './parts/sentences';
import * as words from './parts/words';

const parts = [
  words,
  habits,
  listening,
  community,
  exams,
  reading,
  sentences,
  assistant,
  editor,
];

// On the web, each `path` follows /app/.

export const signedOutScreens = [
  {name: 'Onboarding', path: 'welcome', component: OnboardingScreen},
  {name: 'SignIn', path: 'sign-in', component: SignInScreen},
];

export const tabs = [
  {name: 'Home', path: 'home', component: HomeScreen, icon: 'home'},
  {name: 'Study', path: 'study', component: StudyScreen, icon: 'layers'},
  ...parts.flatMap(part => part.tabs),
];

export const screens = [
  {name: 'Review', path: 'review', component: ReviewScreen},
  {name: 'Deck', path: 'deck/:deckId', component: DeckScreen},
  {name: 'DeckForm', path: 'deck-form', component: DeckFormScreen},
  {name: 'CardForm', path: 'card-form', component: CardFormScreen},
  {name: 'Settings', path: 'settings', component: SettingsScreen},
  {name: 'Credentials', path: 'credentials', component: CredentialsScreen},
  {name: 'Credits', path: 'credits', component: CreditsScreen},
  ...parts.flatMap(part => part.screens),
];
