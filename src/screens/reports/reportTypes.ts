import type {DateRange} from '../../utils/dateRanges';

export interface ReportProps {
  range: DateRange;
  /** The date since which slow stock has not moved. */
  slowSince: string;
}

/** A report shows current figures each time it is opened. */
export const FRESH_QUERY_OPTIONS = {refetchOnMountOrArgChange: true};
