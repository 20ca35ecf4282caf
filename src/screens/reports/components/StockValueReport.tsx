import {sumBy} from '#domain/money';
import {EmptyState} from '../../../components/EmptyState';
import {QueryView} from '../../../components/QueryView';
import {useFormatters} from '../../../hooks/useFormatters';
import {useGetStockValueReportQuery} from '../../../services/api';
import {formatCount, formatNumber} from '../../../utils/text';
import {FRESH_QUERY_OPTIONS} from '../reportTypes';
import {ReportTable} from './ReportTable';
import {StatCards} from './StatCards';

export function StockValueReport() {
  const {formatMoney} = useFormatters();
  const query = useGetStockValueReportQuery(undefined, FRESH_QUERY_OPTIONS);
  return (
    <QueryView query={query}>
      {({items}) => (
        <ReportTable
          columns={['Location', 'Titles', 'Copies', 'At retail', 'At cost']}
          rows={items.map(row => [
            row.location || 'No location',
            formatNumber(row.titleCount),
            formatNumber(row.copyCount),
            formatMoney(row.retailValue),
            formatMoney(row.costValue),
          ])}
          emptyState={
            <EmptyState
              icon="bookshelf"
              tone="neutral"
              title="Nothing in stock"
              message="Receive an order or adjust a title’s stock."
            />
          }
          header={
            <StatCards
              stats={[
                {
                  icon: 'truck-outline',
                  label: 'At cost',
                  value: formatMoney(sumBy(items, row => row.costValue)),
                  note: 'As of now',
                },
                {
                  icon: 'tag-outline',
                  label: 'At retail',
                  value: formatMoney(sumBy(items, row => row.retailValue)),
                  note: 'With tax',
                },
                {
                  icon: 'bookshelf',
                  label: 'Copies',
                  value: formatNumber(sumBy(items, row => row.copyCount)),
                  note: formatCount(
                    sumBy(items, row => row.titleCount),
                    'title',
                  ),
                },
              ]}
            />
          }
        />
      )}
    </QueryView>
  );
}
