import {View} from 'react-native';
import {TENDER_LABELS} from '#domain/sales';
import {QueryView} from '../../../components/QueryView';
import {Text} from '../../../components/Text';
import {groupTakings, listUsedTenders, sumTakings} from '../../../features/reports/takingsPeriods';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import {useGetTakingsReportQuery, type TakingsReport} from '../../../services/api';
import type {DateRange} from '../../../utils/dateRanges';
import {FRESH_QUERY_OPTIONS, type ReportProps} from '../reportTypes';
import {NoSalesState} from './NoSalesState';
import {OverviewStats} from './OverviewStats';
import {ReportTable} from './ReportTable';
import {TakingsChart} from './TakingsChart';
import {TopTitlesCard} from './TitleSalesReports';

function Overview({takings: {items, accountPayments}, range}: {takings: TakingsReport; range: DateRange}) {
  const {isWide} = useLayout();
  const {formatMoney} = useFormatters();
  const {heading, periods} = groupTakings(items, range);
  const tenders = listUsedTenders(items);
  const tableRows = periods.map(({label, rows}) => [
    label,
    ...tenders.map(tender => formatMoney(sumTakings(rows, tender))),
    formatMoney(sumTakings(rows)),
  ]);
  const accountTotal = sumTakings(accountPayments);
  return (
    <ReportTable
      columns={['Date', ...tenders.map(tender => TENDER_LABELS[tender]), 'Takings']}
      rows={items.length > 0 ? tableRows : []}
      emptyState={<NoSalesState />}
      header={
        <>
          <OverviewStats range={range} takings={sumTakings(items)} />
          {items.length > 0 && (
            <View className={isWide ? 'flex-row gap-3' : 'gap-3'}>
              <TakingsChart heading={heading} periods={periods} rows={items} />
              <TopTitlesCard range={range} />
            </View>
          )}
          {accountPayments.length > 0 && (
            <Text variant="footnote" color="textSecondary">
              {accountTotal < 0
                ? `You also paid ${formatMoney(-accountTotal)} back to account customers, after what they paid in.`
                : `Customers also paid ${formatMoney(accountTotal)} into their accounts, after anything paid back.`}{' '}
              Their sales and returns were counted when they were made.
            </Text>
          )}
        </>
      }
    />
  );
}

export function OverviewReport({range}: ReportProps) {
  const takingsQuery = useGetTakingsReportQuery(range, FRESH_QUERY_OPTIONS);
  return <QueryView query={takingsQuery}>{takings => <Overview takings={takings} range={range} />}</QueryView>;
}
