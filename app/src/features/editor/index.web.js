import {staffScreen} from './staffScreen';

export {default as EditorRow} from './EditorRow';

export const editorScreens = [
  {name: 'Editor', path: 'editor', component: staffScreen('RecordsScreen')},
  {
    name: 'EditorForm',
    path: 'editor/:kind',
    component: staffScreen('RecordScreen'),
  },
];
