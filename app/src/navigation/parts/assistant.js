import {AssistantScreen} from '../../features/assistant';

export const tabs = [
  {
    name: 'Assistant',
    path: 'assistant',
    component: AssistantScreen,
    icon: 'message-circle',
  },
];
export const screens = [];
