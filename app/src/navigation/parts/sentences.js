import {
  SentencePracticeScreen,
  SentencesScreen,
} from '../../features/sentences';

export const tabs = [];
export const screens = [
  {name: 'Sentences', path: 'sentences', component: SentencesScreen},
  {
    name: 'SentencePractice',
    path: 'sentences/:setId/:mode',
    component: SentencePracticeScreen,
  },
];
