import {sumBy} from '#domain/money';
import {PRICE_DIFFERENCE_DAY_COUNT} from '#domain/sync';
import {Badge} from '../../../components/Badge';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {PagedList} from '../../../components/PagedList';
import {useFormatters} from '../../../hooks/useFormatters';
import {api, type PriceDifference} from '../../../services/api';
import {createPagedQuery} from '../../../services/api/createPagedQuery';
import {joinDetails} from '../../../utils/text';

const usePriceDifferencePages = createPagedQuery(api.endpoints.listPriceDifferences, ['Sales']);

function PriceDifferenceRow({sale}: {sale: PriceDifference}) {
  const {formatMoney, formatRelativeTime} = useFormatters();
  const difference = sumBy(sale.lines, line => line.qty * (line.unitPrice - line.listPrice));
  const lineTexts = sale.lines.map(
    line => `${line.qty} × ${line.title} at ${formatMoney(line.unitPrice)}, priced ${formatMoney(line.listPrice)}`,
  );
  return (
    <ListRow
      title={joinDetails(`Receipt ${sale.receiptNo}`, formatRelativeTime(sale.createdAt))}
      subtitle={lineTexts.join('; ')}
      trailing={
        <Badge tone="warning" label={`${formatMoney(Math.abs(difference))} ${difference < 0 ? 'under' : 'over'}`} />
      }
    />
  );
}

export function PriceDifferenceList() {
  return (
    <PagedList
      query={usePriceDifferencePages({})}
      renderRow={sale => <PriceDifferenceRow sale={sale} />}
      emptyState={
        <EmptyState
          icon="tag-check-outline"
          tone="success"
          title="No price differences"
          message={`A cash sale that missed a price change is listed here for ${PRICE_DIFFERENCE_DAY_COUNT} days.`}
        />
      }
    />
  );
}
