import {scaleAmount, sumBy} from '#domain/money';
import {sumTakings} from '../../../features/reports/takingsPeriods';
import {useFormatters} from '../../../hooks/useFormatters';
import {useGetSalesSummaryQuery, useGetStockValueReportQuery, useGetTakingsReportQuery} from '../../../services/api';
import {getComparisonRange, type DateRange} from '../../../utils/dateRanges';
import {formatCopies, formatCount, formatNumber} from '../../../utils/text';
import {FRESH_QUERY_OPTIONS} from '../reportTypes';
import {StatCards} from './StatCards';

function describeTrend(takings: number, earlierTakings: number, weekCount: number): string {
  if (earlierTakings <= 0) return 'After refunds';
  const changePct = scaleAmount(takings - earlierTakings, 100, earlierTakings);
  const earlierText = weekCount === 1 ? 'the week before' : `${weekCount} weeks before`;
  if (changePct === 0) return `Level with ${earlierText}`;
  return `${changePct > 0 ? 'Up' : 'Down'} ${Math.abs(changePct)}% on ${earlierText}`;
}

export function OverviewStats({range, takings}: {range: DateRange; takings: number}) {
  const {formatMoney} = useFormatters();
  const {weekCount, ...comparisonRange} = getComparisonRange(range);
  const earlierTakings = useGetTakingsReportQuery(comparisonRange).currentData;
  const {currentData: summary, isError: hasSummaryFailed} = useGetSalesSummaryQuery(range, FRESH_QUERY_OPTIONS);
  const {data: stockValue, isError: hasStockFailed} = useGetStockValueReportQuery(undefined, FRESH_QUERY_OPTIONS);
  const stockRows = stockValue?.items;
  return (
    <StatCards
      stats={[
        {
          icon: 'trending-up',
          label: 'Takings',
          value: formatMoney(takings),
          note: describeTrend(takings, sumTakings(earlierTakings?.items ?? []), weekCount),
        },
        {
          icon: 'receipt-text-outline',
          label: 'Sales',
          hasFailed: hasSummaryFailed,
          value: summary && formatNumber(summary.saleCount),
          note: summary && `Average ${formatMoney(scaleAmount(summary.salesTotal, 1, Math.max(summary.saleCount, 1)))}`,
        },
        {
          icon: 'keyboard-return',
          label: 'Refunds',
          hasFailed: hasSummaryFailed,
          value: summary && formatMoney(summary.returnsTotal),
          note: summary && formatCount(summary.returnCount, 'return'),
        },
        {
          icon: 'bookshelf',
          label: 'Stock at cost',
          hasFailed: hasStockFailed,
          value: stockRows && formatMoney(sumBy(stockRows, row => row.costValue)),
          note: stockRows && formatCopies(sumBy(stockRows, row => row.copyCount)),
        },
      ]}
    />
  );
}
