import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {sumBy} from '#domain/money';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/shell/Screen';
import {useLayout} from '../../../hooks/useLayout';
import type {RouteProps} from '../../../navigation/types';
import {useGetPurchaseOrderQuery, type PurchaseOrder} from '../../../services/api';
import {formatCopies} from '../../../utils/text';
import {DeliveryForm} from './DeliveryForm';
import {useDeliveryCount} from './useDeliveryCount';

function StartAgainButton({order, onCleared}: {order?: PurchaseOrder; onCleared: () => void}) {
  const {isPhone} = useLayout();
  const {storedCount, removeCount} = useDeliveryCount(order);
  const [isConfirming, setIsConfirming] = useState(false);

  function clearCount() {
    removeCount();
    onCleared();
  }

  if (!storedCount) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="restart"
        label="Start again"
        isIconOnly={isPhone}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Start again?"
          message={`This clears the count of ${formatCopies(sumBy(storedCount.lines, line => line.qty))}. Your stock stays as it is.`}
          cancelLabel="Keep counting"
          confirmLabel="Clear count"
          onConfirm={clearCount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function ReceiveScreen({navigation, route: {params}}: RouteProps<'Receive'>) {
  const orderQuery = useGetPurchaseOrderQuery(params ? {id: params.orderId} : skipToken);
  const [formKey, setFormKey] = useState(0);
  const order = orderQuery.currentData;
  const showOrder = (selectedId: string) => navigation.popTo('Ordering', {tab: 'orders', selectedId});
  const renderForm = () => <DeliveryForm key={formKey} order={order} onFinished={showOrder} />;
  return (
    <Screen
      title={order ? `Receive order ${order.number}` : 'Book in a delivery'}
      onBack={() => navigation.goBack()}
      actions={(order || !params) && <StartAgainButton order={order} onCleared={() => setFormKey(formKey + 1)} />}>
      {params ? <QueryView query={orderQuery}>{renderForm}</QueryView> : renderForm()}
    </Screen>
  );
}
