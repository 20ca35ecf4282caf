import {useSyncExternalStore} from 'react';
import {useShopSync} from '../context/ShopSyncContext';

export function useSaleQueue() {
  const {saleQueue} = useShopSync();
  return useSyncExternalStore(saleQueue.subscribe, saleQueue.getSnapshot);
}
