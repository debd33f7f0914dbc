export {default as ReminderPanel} from './ReminderPanel';
