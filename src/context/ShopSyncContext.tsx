import {createContext, useContext, useEffect, useState, type ReactNode} from 'react';
import {AppState} from 'react-native';
import {discardRecordedBasket} from '../features/basket/basketThunks';
import {useAppSelector, useAppStore} from '../hooks/useStore';
import {ShopSync} from '../sync/ShopSync';
import {useServices} from './ServicesContext';

const ShopSyncContext = createContext<ShopSync | null>(null);

export function useShopSync(): ShopSync {
  const shopSync = useContext(ShopSyncContext);
  if (!shopSync) throw new Error('useShopSync requires a signed-in shop');
  return shopSync;
}

interface ShopSyncProviderProps {
  /** Shown while the queue and catalogue are read from storage. */
  fallback: ReactNode;
  children: ReactNode;
}

/** Runs one ShopSync for as long as a shop is signed in. */
export function ShopSyncProvider({fallback, children}: ShopSyncProviderProps) {
  const store = useAppStore();
  const services = useServices();
  const shopId = useAppSelector(({session}) => (session.token ? session.shop?.id : undefined));
  const [shopSync, setShopSync] = useState<ShopSync | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    if (!shopId) return undefined;
    const newSync = new ShopSync(shopId, store, services);
    let isCurrent = true;
    newSync.load().then(() => {
      if (!isCurrent) return;
      store.dispatch(discardRecordedBasket(newSync.saleQueue));
      newSync.start();
      setShopSync(newSync);
    }, setLoadError);
    return () => {
      isCurrent = false;
      newSync.stop();
      setShopSync(null);
    };
  }, [shopId, store, services]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') shopSync?.handleForeground();
    });
    return () => subscription.remove();
  }, [shopSync]);

  // Selling without the stored queue would overwrite it.
  if (loadError) throw loadError;
  if (shopId && shopSync?.shopId !== shopId) return fallback;
  return <ShopSyncContext value={shopSync}>{children}</ShopSyncContext>;
}
