import {useCallback} from 'react';
import {useShopSync} from '../../context/ShopSyncContext';
import {requestTitle} from '../../features/basket/basketThunks';
import {useAppDispatch} from '../../hooks/useStore';
import type {CatalogueTitle} from '../../services/api';

/** Returns a stable callback that adds one copy, asking first for an open price or about missing stock. */
export function useAddTitle(): (title: CatalogueTitle) => void {
  const dispatch = useAppDispatch();
  const {saleQueue} = useShopSync();
  return useCallback(title => dispatch(requestTitle(title, saleQueue)), [dispatch, saleQueue]);
}
