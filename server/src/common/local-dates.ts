import moment from 'moment-timezone';
import {z} from 'zod';

/** A day in the shop's time zone, as `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date();

/** Local dates, both inclusive. */
export const dateRangeSchema = z
  .object({from: localDateSchema, to: localDateSchema})
  .refine(({from, to}) => from <= to, {path: ['to'], message: 'must not precede from'});
export type DateRange = z.infer<typeof dateRangeSchema>;

export function getDayStart(date: string, timeZone: string): Date {
  return moment.tz(date, timeZone).toDate();
}

/** Returns the first instant after `date`. Where clocks change at midnight, a day starts at 01:00. */
export function getNextDayStart(date: string, timeZone: string): Date {
  return moment.tz(date, timeZone).add(1, 'day').startOf('day').toDate();
}

/** Returns the calendar days from `time` to today in `timeZone`: 0 on the same day. */
export function countDaysSince(time: Date, timeZone: string): number {
  const getCalendarDay = (instant: Date) => moment.tz(instant, timeZone).utc(true).startOf('day');
  return getCalendarDay(new Date()).diff(getCalendarDay(time), 'days');
}
