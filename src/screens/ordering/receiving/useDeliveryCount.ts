import {useCallback} from 'react';
import {
  deliveryCountChanged,
  deliveryCountRemoved,
  type DeliveryCount,
} from '../../../features/deliveries/deliveryCountsSlice';
import {useShop} from '../../../hooks/useSession';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import type {PurchaseOrder} from '../../../services/api';

/** The count that this device has stored for `order`, or for a delivery without an order. */
export function useDeliveryCount(order: PurchaseOrder | undefined) {
  const dispatch = useAppDispatch();
  const shop = useShop();
  const key = order?.id ?? shop.id;
  const count = useAppSelector(state => state.deliveryCounts.countsByKey[key]);
  const isBookedIn = order?.deliveries.some(delivery => delivery.id === count?.clientId);
  return {
    storedCount: isBookedIn ? undefined : count,
    storeCount: useCallback(
      (newCount: DeliveryCount) => dispatch(deliveryCountChanged({key, count: newCount})),
      [dispatch, key],
    ),
    removeCount: useCallback(() => dispatch(deliveryCountRemoved(key)), [dispatch, key]),
  };
}
