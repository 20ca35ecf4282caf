import {sumBy} from '#domain/money';
import {QueryView} from '../../../components/QueryView';
import {useFormatters} from '../../../hooks/useFormatters';
import {useGetTaxReportQuery} from '../../../services/api';
import {FRESH_QUERY_OPTIONS, type ReportProps} from '../reportTypes';
import {NoSalesState} from './NoSalesState';
import {ReportTable} from './ReportTable';
import {StatCards} from './StatCards';

export function TaxReport({range}: ReportProps) {
  const {formatMoney} = useFormatters();
  const query = useGetTaxReportQuery(range, FRESH_QUERY_OPTIONS);
  return (
    <QueryView query={query}>
      {({items}) => (
        <ReportTable
          columns={['Rate', 'Gross', 'Net', 'Tax']}
          rows={items.map(({taxRatePct, gross, tax}) => [
            `${taxRatePct}%`,
            ...[gross, gross - tax, tax].map(formatMoney),
          ])}
          emptyState={<NoSalesState />}
          header={
            <StatCards
              stats={[
                {
                  icon: 'percent-outline',
                  label: 'Tax',
                  value: formatMoney(sumBy(items, row => row.tax)),
                  note: 'After returns',
                },
                {
                  icon: 'receipt-text-outline',
                  label: 'Net sales',
                  value: formatMoney(sumBy(items, row => row.gross - row.tax)),
                  note: 'Without tax',
                },
                {
                  icon: 'cash-register',
                  label: 'Gross sales',
                  value: formatMoney(sumBy(items, row => row.gross)),
                  note: 'With tax',
                },
              ]}
            />
          }
        />
      )}
    </QueryView>
  );
}
