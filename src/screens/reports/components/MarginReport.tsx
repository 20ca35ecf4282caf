import {sumBy} from '#domain/money';
import {calculateMarginPct} from '#domain/pricing';
import {Banner} from '../../../components/Banner';
import {QueryView} from '../../../components/QueryView';
import {useFormatters} from '../../../hooks/useFormatters';
import {useGetMarginReportQuery, type MarginRow} from '../../../services/api';
import {formatCount} from '../../../utils/text';
import {FRESH_QUERY_OPTIONS, type ReportProps} from '../reportTypes';
import {NoSalesState} from './NoSalesState';
import {ReportTable} from './ReportTable';
import {StatCards} from './StatCards';

function formatMargin(netRevenue: number, cost: number): string {
  const marginPct = calculateMarginPct(netRevenue, cost);
  return marginPct === null ? '–' : `${marginPct}%`;
}

function MarginTotals({rows}: {rows: MarginRow[]}) {
  const {formatMoney} = useFormatters();
  const netRevenue = sumBy(rows, row => row.netRevenue);
  const cost = sumBy(rows, row => row.cost);
  const uncostedCount = sumBy(rows, row => row.uncostedCopyCount);
  return (
    <>
      <StatCards
        stats={[
          {icon: 'percent-outline', label: 'Margin', value: formatMargin(netRevenue, cost), note: 'Of net sales'},
          {icon: 'trending-up', label: 'Profit', value: formatMoney(netRevenue - cost), note: 'Before overheads'},
          {icon: 'receipt-text-outline', label: 'Net sales', value: formatMoney(netRevenue), note: 'Without tax'},
          {icon: 'truck-outline', label: 'Cost', value: formatMoney(cost), note: 'At the time of sale'},
        ]}
      />
      {uncostedCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(uncostedCount, 'item')} had no cost when sold, so the true margin may be lower.`}
        />
      )}
    </>
  );
}

export function MarginReport({range}: ReportProps) {
  const {formatMoney, formatDate} = useFormatters();
  const query = useGetMarginReportQuery(range, FRESH_QUERY_OPTIONS);
  return (
    <QueryView query={query}>
      {({items}) => (
        <ReportTable
          columns={['Date', 'Net sales', 'Cost', 'Margin', 'Profit']}
          rows={items.map(({date, netRevenue, cost}) => [
            formatDate(date),
            formatMoney(netRevenue),
            formatMoney(cost),
            formatMargin(netRevenue, cost),
            formatMoney(netRevenue - cost),
          ])}
          emptyState={<NoSalesState />}
          header={<MarginTotals rows={items} />}
        />
      )}
    </QueryView>
  );
}
