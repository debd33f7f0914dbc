import {ResultsScreen} from '../../features/exam-results';
import {RunnerScreen} from '../../features/exam-runner';
import {ExamsScreen, ProgressScreen, StartScreen} from '../../features/exams';

export const tabs = [
  {name: 'Exams', path: 'exams', component: ExamsScreen, icon: 'award'},
];

export const screens = [
  {name: 'ExamStart', path: 'exam-start', component: StartScreen},
  {name: 'ExamRunner', path: 'exam/:attemptId', component: RunnerScreen},
  {name: 'ExamResults', path: 'results/:attemptId', component: ResultsScreen},
  {name: 'ExamProgress', path: 'progress', component: ProgressScreen},
];
