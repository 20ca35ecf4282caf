import {useState} from 'react';
import {View} from 'react-native';
import {getReceiptCode} from '#domain/sales';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {useShopSync} from '../../../context/ShopSyncContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePermission} from '../../../hooks/useSession';
import {isServerFault, type ApiError} from '../../../services/api/apiError';
import {getQueuedAmount, type QueuedSale} from '../../../sync/SaleQueue';
import {joinDetails} from '../../../utils/text';
import {describeLines} from '../describeLines';
import {RemoveSaleSheet} from './RemoveSaleSheet';

/** Returns the wording of refusals whose general message would say too little here. */
function getSaleMessage(refusal: ApiError): string | undefined {
  if (isServerFault(refusal)) return 'The server couldn’t store this sale. It is tried again every few minutes.';
  if (refusal.code === 'NOT_FOUND') return 'The server doesn’t know a title or person in this sale. It is kept here.';
  return undefined;
}

export function QueuedSaleRow({entry}: {entry: QueuedSale}) {
  const {body, receiptSale, refusal} = entry;
  const canRemove = usePermission('sales:review');
  const [isRemoving, setIsRemoving] = useState(false);
  const {saleQueue} = useShopSync();
  const {formatRelativeTime} = useFormatters();
  const getErrorMessage = useErrorMessage();
  const {runAction, isRunning} = useAsyncAction(() => saleQueue.retrySale(body.clientId));
  return (
    <>
      <ListRow
        title={joinDetails(getReceiptCode(receiptSale), formatRelativeTime(receiptSale.createdAt))}
        subtitle={joinDetails(entry.isSetAside && 'Payment for a sale set aside', describeLines(receiptSale.lines))}
        trailing={
          <View className="items-end gap-1">
            <Money amount={getQueuedAmount(entry)} />
            {refusal ? <Badge tone="danger" label="Refused" /> : <Badge tone="warning" label="Waiting" />}
          </View>
        }
      />
      {refusal && (
        <View className="gap-2 px-4 pb-3">
          <Banner message={getSaleMessage(refusal) ?? getErrorMessage(refusal)} />
          <View className="flex-row justify-end gap-2">
            {canRemove && <Button variant="ghost" label="Remove" onPress={() => setIsRemoving(true)} />}
            <Button variant="secondary" icon="refresh" label="Retry" isLoading={isRunning} onPress={runAction} />
          </View>
          {isRemoving && <RemoveSaleSheet entry={entry} onClose={() => setIsRemoving(false)} />}
        </View>
      )}
    </>
  );
}
