import {AssistantScreen} from '../features/assistant';
import {BackupScreen} from '../features/backup';
import {CommunityDecksScreen} from '../features/community';
import {CreditsScreen} from '../features/credits';
import {CardFormScreen, DeckFormScreen} from '../features/deck-forms';
import {DeckScreen} from '../features/decks';
import {BrowseScreen, CardHistoryScreen} from '../features/decks';
import {editorScreens} from '../features/editor';
import {ResultsScreen} from '../features/exam-results';
import {RunnerScreen} from '../features/exam-runner';
import {ExamsScreen, ProgressScreen, StartScreen} from '../features/exams';
import {HomeScreen} from '../features/home';
import {ImportScreen} from '../features/import';
import {OnboardingScreen} from '../features/onboarding';
import {PlayerScreen} from '../features/player';
import {ReadScreen, StoryScreen} from '../features/read';
import {ReviewScreen} from '../features/review';
import {SentencePracticeScreen, SentencesScreen} from '../features/sentences';
import {SettingsScreen} from '../features/settings';
import {CredentialsScreen, SignInScreen} from '../features/sign-in';
import {StatisticsScreen} from '../features/statistics';
import {StudyScreen} from '../features/study';

// On the web, each `path` follows /app/.

export const signedOutScreens = [
  {name: 'Onboarding', path: 'welcome', component: OnboardingScreen},
  {name: 'SignIn', path: 'sign-in', component: SignInScreen},
];

export const tabs = [
  {name: 'Home', path: 'home', component: HomeScreen, icon: 'home'},
  {name: 'Study', path: 'study', component: StudyScreen, icon: 'layers'},
  {name: 'Exams', path: 'exams', component: ExamsScreen, icon: 'award'},
  {name: 'Read', path: 'read', component: ReadScreen, icon: 'book-open'},
  {
    name: 'Assistant',
    path: 'assistant',
    component: AssistantScreen,
    icon: 'message-circle',
  },
];

export const screens = [
  {name: 'Review', path: 'review', component: ReviewScreen},
  {name: 'Deck', path: 'deck/:deckId', component: DeckScreen},
  {name: 'DeckForm', path: 'deck-form', component: DeckFormScreen},
  {name: 'CardForm', path: 'card-form', component: CardFormScreen},
  {name: 'Settings', path: 'settings', component: SettingsScreen},
  {name: 'Credentials', path: 'credentials', component: CredentialsScreen},
  {name: 'Credits', path: 'credits', component: CreditsScreen},
  {name: 'Import', path: 'import', component: ImportScreen},
  {name: 'Backup', path: 'backup', component: BackupScreen},
  {name: 'Browse', path: 'browse', component: BrowseScreen},
  {name: 'CardHistory', path: 'card-history', component: CardHistoryScreen},
  {name: 'Statistics', path: 'statistics', component: StatisticsScreen},
  {name: 'Player', path: 'player', component: PlayerScreen},
  {name: 'CommunityDecks', path: 'community', component: CommunityDecksScreen},
  {name: 'ExamStart', path: 'exam-start', component: StartScreen},
  {name: 'ExamRunner', path: 'exam/:attemptId', component: RunnerScreen},
  {name: 'ExamResults', path: 'results/:attemptId', component: ResultsScreen},
  {name: 'ExamProgress', path: 'progress', component: ProgressScreen},
  {name: 'Story', path: 'story/:storyId', component: StoryScreen},
  {name: 'Sentences', path: 'sentences', component: SentencesScreen},
  {
    name: 'SentencePractice',
    path: 'sentences/:setId/:mode',
    component: SentencePracticeScreen,
  },
  ...editorScreens,
];
