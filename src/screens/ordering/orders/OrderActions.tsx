import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {hasStatus, PURCHASE_ORDER_ACTIONS} from '#domain/ordering';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useToast} from '../../../hooks/useToast';
import {useCancelPurchaseOrderMutation, useClosePurchaseOrderMutation, type PurchaseOrder} from '../../../services/api';
import {formatCopies} from '../../../utils/text';
import {useDeliveryCount} from '../receiving/useDeliveryCount';
import {SendOrderSheet} from './SendOrderSheet';

export function OrderActions({order}: {order: PurchaseOrder}) {
  const navigation = useNavigation();
  const showToast = useToast();
  const {storedCount} = useDeliveryCount(order);
  const offlineReason = useOfflineReason();
  const [closeOrder] = useClosePurchaseOrderMutation();
  const [cancelOrder] = useCancelPurchaseOrderMutation();
  const [openSheet, setOpenSheet] = useState<'send' | 'close' | 'cancel' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isAllowed = (action: keyof typeof PURCHASE_ORDER_ACTIONS) => hasStatus(order, PURCHASE_ORDER_ACTIONS[action]);
  const secondaryProps = {variant: 'secondary', className: 'grow', isDisabled: Boolean(offlineReason)} as const;
  const {id} = order;

  return (
    <View className="gap-2">
      {isAllowed('send') && (
        <Button
          icon="send-outline"
          label="Send order"
          disabledReason={offlineReason}
          onPress={() => setOpenSheet('send')}
        />
      )}
      {isAllowed('receive') && (
        <Button
          icon="tray-arrow-down"
          label={storedCount ? 'Carry on receiving' : 'Receive'}
          disabledReason={offlineReason}
          onPress={() => navigation.navigate('Receive', {orderId: id})}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {isAllowed('edit') && (
          <Button
            {...secondaryProps}
            icon="pencil-outline"
            label="Edit"
            onPress={() => navigation.navigate('OrderForm', {orderId: id})}
          />
        )}
        {order.sentAt && (
          <Button
            {...secondaryProps}
            isDisabled={false}
            icon="share-variant-outline"
            label="Share"
            onPress={() => setOpenSheet('send')}
          />
        )}
        {isAllowed('close') && <Button {...secondaryProps} label="Close short" onPress={() => setOpenSheet('close')} />}
        {isAllowed('cancel') && (
          <Button {...secondaryProps} label="Cancel order" onPress={() => setOpenSheet('cancel')} />
        )}
      </View>
      {openSheet === 'send' && <SendOrderSheet order={order} onClose={closeSheet} />}
      {openSheet === 'close' && (
        <ConfirmSheet
          title={`Close order ${order.number}?`}
          message={`You stop waiting for ${formatCopies(order.qtyOutstanding)}. What has arrived stays in stock, and the rest can be suggested again.`}
          cancelLabel="Keep waiting"
          confirmLabel="Close order"
          onConfirm={() =>
            closeOrder({id})
              .unwrap()
              .then(() => showToast(`Order ${order.number} closed`))
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'cancel' && (
        <ConfirmSheet
          isDestructive
          title={`Cancel order ${order.number}?`}
          message={
            order.sentAt
              ? `Tell ${order.supplier.name} yourself. Anything that has arrived stays in stock.`
              : 'It hasn’t been sent, so nothing else changes.'
          }
          cancelLabel="Keep order"
          confirmLabel="Cancel order"
          onConfirm={() =>
            cancelOrder({id})
              .unwrap()
              .then(() => showToast(`Order ${order.number} cancelled`))
          }
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
