import dayjs from 'dayjs';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** (Date | number | string) → ISO 8601 in UTC. These sort as text in time order. */
export const toIso = time => new Date(time).toISOString();

/** (now: Date) → ISO time of the local day's last millisecond. */
export const endOfLocalDay = now => dayjs(now).endOf('day').toISOString();

/** (now: Date, days: number) → Date. Whole days are local calendar days; the rest is elapsed time. */
export const addDays = (now, days) => {
  const whole = Math.floor(days);
  const date = new Date(now);
  // Setting the date in a repeated hour would jump to its first occurrence.
  if (whole !== 0) {
    date.setDate(date.getDate() + whole);
  }
  return new Date(date.getTime() + Math.round((days - whole) * DAY_MS));
};
