import {MINUTE_MS, DAY_MS} from '@exam-prep/core';
import dayjs from 'dayjs';
import i18n, {numberFormat} from './i18n';

const DATE_STYLES = {
  day: {month: 'short', day: 'numeric'},
  date: {year: 'numeric', month: 'short', day: 'numeric'},
  time: {hour: 'numeric', minute: '2-digit'},
  moment: {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
};

/** (number, Intl options?) → text in the interface language's digits. */
export const formatNumber = (value, options) =>
  numberFormat(options).format(value);

/** (time, 'day' | 'date' | 'time' | 'moment') → text, always in the Gregorian calendar. */
export const formatDate = (time, style = 'date') =>
  i18n.format(
    new Date(time),
    'datetime',
    `${i18n.language}-u-ca-gregory`,
    DATE_STYLES[style],
  );

const UNITS = [
  {key: 'years', days: 365.25, steps: 10},
  {key: 'months', days: 30.44, steps: 10, from: 60},
  {key: 'days', days: 1, steps: 10},
  {key: 'hours', days: 1 / 24, steps: 1},
  {key: 'minutes', days: MINUTE_MS / DAY_MS, steps: 1, from: 0},
];

/** (days) → such as "10 min" or "3.3 days". */
export const formatInterval = days => {
  const unit = UNITS.find(({from, days: length}) => days >= (from ?? length));
  const amount = days / unit.days;
  const steps = amount < 10 ? unit.steps : 1;
  return i18n.t(`time.${unit.key}`, {
    count: Math.max(1, Math.round(amount * steps) / steps),
  });
};

/** (dueAt: ISO) → "now", "in 10 min", "tomorrow" or the date. */
export const formatDue = dueAt => {
  const now = dayjs();
  const due = dayjs(dueAt);
  if (!due.isAfter(now)) {
    return i18n.t('time.now');
  }
  if (due.isSame(now, 'day')) {
    return i18n.t('time.in', {
      interval: formatInterval(due.diff(now) / DAY_MS),
    });
  }
  if (due.isSame(now.add(1, 'day'), 'day')) {
    return i18n.t('time.tomorrow');
  }
  return formatDate(dueAt, due.isSame(now, 'year') ? 'day' : 'date');
};

/** (texts, some of them missing) → one line. Beside Arabic digits a middle dot would read as a zero. */
export const listText = texts =>
  texts.filter(Boolean).join(i18n.dir() === 'rtl' ? '، ' : ' · ');
