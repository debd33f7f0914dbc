export const DEFAULT_REMINDER_TIME = '19:00';

/** ('HH:mm') → {hour, minute} */
export const clockParts = time => {
  const [hour, minute] = time.split(':').map(Number);
  return {hour, minute};
};

/** ({hour, minute}) → 'HH:mm' */
export const clockTime = ({hour, minute}) =>
  [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
