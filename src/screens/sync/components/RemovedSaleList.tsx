import {View} from 'react-native';
import {getProvisionalReference} from '#domain/sales';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {PagedList} from '../../../components/PagedList';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {api, type RemovedSale} from '../../../services/api';
import {createPagedQuery} from '../../../services/api/createPagedQuery';
import {joinDetails} from '../../../utils/text';
import {describeLines} from '../describeLines';

const useRemovedSalePages = createPagedQuery(api.endpoints.listRemovedSales, ['Sales']);

function RemovedSaleRow({sale}: {sale: RemovedSale}) {
  const {formatRelativeTime} = useFormatters();
  return (
    <>
      <ListRow
        title={joinDetails(getProvisionalReference(sale.clientId), formatRelativeTime(sale.soldAt))}
        subtitle={joinDetails(`Removed by ${sale.removedBy.name}`, formatRelativeTime(sale.removedAt))}
        trailing={<Money amount={sale.amount} />}
      />
      <View className="gap-1 px-4 pb-3">
        <Text>{describeLines(sale.lines)}</Text>
        <Text color="textSecondary">“{sale.reason}”</Text>
      </View>
    </>
  );
}

export function RemovedSaleList() {
  return (
    <PagedList
      query={useRemovedSalePages({})}
      renderRow={sale => <RemovedSaleRow sale={sale} />}
      emptyState={
        <EmptyState
          icon="receipt-text-check-outline"
          tone="success"
          title="No removed sales"
          message="When a manager removes a refused sale from any till, it is kept on record here."
        />
      }
    />
  );
}
