import moment from 'moment';
import {sumBy} from '#domain/money';
import {TENDERS, type Tender} from '#domain/sales';
import type {TakingsRow} from '../../services/api';
import {countDays, type DateRange} from '../../utils/dateRanges';

/** The shortest period that keeps the chart's bars readable. */
const GRANULARITIES = [
  {maxDayCount: 7, unit: 'day', heading: 'Daily takings', axisFormat: 'ddd', labelFormat: 'ddd D MMM'},
  {maxDayCount: 45, unit: 'day', heading: 'Daily takings', axisFormat: 'D', labelFormat: 'ddd D MMM'},
  {maxDayCount: 1100, unit: 'month', heading: 'Monthly takings', axisFormat: 'MMM', labelFormat: 'MMMM YYYY'},
] as const;
const YEARLY = {unit: 'year', heading: 'Yearly takings', axisFormat: 'YYYY', labelFormat: 'YYYY'} as const;

export interface TakingsPeriod {
  label: string;
  axisLabel: string;
  rows: TakingsRow[];
}

export function sumTakings(rows: TakingsRow[], tender?: Tender): number {
  return sumBy(rows, row => (tender === undefined || row.tender === tender ? row.amount : 0));
}

export function listUsedTenders(rows: TakingsRow[]): Tender[] {
  return TENDERS.filter(tender => rows.some(row => row.tender === tender));
}

/** Splits `rows` into every day, month or year of `range`, those without takings included. */
export function groupTakings(rows: TakingsRow[], range: DateRange): {heading: string; periods: TakingsPeriod[]} {
  const {unit, heading, axisFormat, labelFormat} =
    GRANULARITIES.find(({maxDayCount}) => countDays(range) <= maxDayCount) ?? YEARLY;
  const prefixFormat = {day: 'YYYY-MM-DD', month: 'YYYY-MM', year: 'YYYY'}[unit];
  const periods: TakingsPeriod[] = [];
  for (const start = moment.utc(range.from).startOf(unit); !start.isAfter(moment.utc(range.to)); start.add(1, unit)) {
    const datePrefix = start.format(prefixFormat);
    periods.push({
      label: start.format(labelFormat),
      axisLabel: start.format(axisFormat),
      rows: rows.filter(row => row.date.startsWith(datePrefix)),
    });
  }
  return {heading, periods};
}
