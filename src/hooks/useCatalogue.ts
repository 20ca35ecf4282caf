import {useSyncExternalStore} from 'react';
import {useShopSync} from '../context/ShopSyncContext';

/** Returns the titles on the device and the state of their download. The result changes whenever they do. */
export function useCatalogue() {
  const {catalogue} = useShopSync();
  return useSyncExternalStore(catalogue.subscribe, catalogue.getSnapshot);
}
