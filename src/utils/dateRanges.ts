import moment from 'moment';
import {LOCAL_DATE_FORMAT} from './dates';

/** Local dates, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export const PRESET_LABELS = {
  today: 'Today',
  yesterday: 'Yesterday',
  last7Days: 'Last 7 days',
  thisWeek: 'This week',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
};
type RangePreset = keyof typeof PRESET_LABELS;

function createRange(from: moment.Moment, to: moment.Moment): DateRange {
  return {from: from.format(LOCAL_DATE_FORMAT), to: to.format(LOCAL_DATE_FORMAT)};
}

export function getPresetRange(preset: RangePreset, today: string): DateRange {
  const getDay = () => moment.utc(today);
  const rangesByPreset: Record<RangePreset, DateRange> = {
    today: createRange(getDay(), getDay()),
    yesterday: createRange(getDay().subtract(1, 'day'), getDay().subtract(1, 'day')),
    last7Days: createRange(getDay().subtract(6, 'days'), getDay()),
    thisWeek: createRange(getDay().startOf('isoWeek'), getDay()),
    thisMonth: createRange(getDay().startOf('month'), getDay()),
    lastMonth: createRange(
      getDay().subtract(1, 'month').startOf('month'),
      getDay().startOf('month').subtract(1, 'day'),
    ),
    thisYear: createRange(getDay().startOf('year'), getDay()),
  };
  return rangesByPreset[preset];
}

export function countDays({from, to}: DateRange): number {
  return moment.utc(to).diff(moment.utc(from), 'days') + 1;
}

/** Returns the same weekdays in the nearest earlier weeks, because a Saturday compares only with a Saturday. */
export function getComparisonRange(range: DateRange): DateRange & {weekCount: number} {
  const weekCount = Math.ceil(countDays(range) / 7);
  const shiftDate = (date: string) => moment.utc(date).subtract(weekCount, 'weeks');
  return {...createRange(shiftDate(range.from), shiftDate(range.to)), weekCount};
}

export function formatRange({from, to}: DateRange): string {
  const start = moment.utc(from);
  const endText = moment.utc(to).format('D MMM YYYY');
  if (from === to) return endText;
  if (start.isSame(moment.utc(to), 'month')) return `${start.format('D')} – ${endText}`;
  return `${start.format(start.isSame(moment.utc(to), 'year') ? 'D MMM' : 'D MMM YYYY')} – ${endText}`;
}
