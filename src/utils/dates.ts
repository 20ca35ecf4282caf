import moment from 'moment-timezone';

/** The API's format for a day in the shop's time zone. */
export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export function getToday(timeZone: string): string {
  return moment.tz(timeZone).format(LOCAL_DATE_FORMAT);
}

/** Formats an instant or a local date as `11 Jan 2027`. */
export function formatDate(time: string, timeZone: string): string {
  return moment.tz(time, timeZone).format('D MMM YYYY');
}

export function formatDateTime(time: string, timeZone: string): string {
  return moment.tz(time, timeZone).format('D MMM YYYY, HH:mm');
}

/** Formats an instant as `Today 11:04`, `Yesterday 16:20`, `6 Jan` or `6 Jan 2025`. */
export function formatRelativeTime(time: string, timeZone: string): string {
  const now = moment.tz(timeZone);
  const localTime = moment.tz(time, timeZone);
  if (localTime.isSame(now, 'day')) return localTime.format('[Today] HH:mm');
  if (localTime.isSame(now.clone().subtract(1, 'day'), 'day')) return localTime.format('[Yesterday] HH:mm');
  return localTime.format(localTime.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}
