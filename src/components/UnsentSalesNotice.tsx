import {useAppSelector} from '../hooks/useStore';
import {formatCount} from '../utils/text';
import {Banner} from './Banner';

/** Warns of sales on this device that belong to a shop that is not signed in. */
export function UnsentSalesNotice() {
  const shops = useAppSelector(state => state.unsentSales.shops);
  const signedInShopId = useAppSelector(({session}) => (session.token ? session.shop?.id : undefined));
  return shops
    .filter(({shopId}) => shopId !== signedInShopId)
    .map(({shopId, shopName, saleCount}) => (
      <Banner
        key={shopId}
        tone="warning"
        icon="cloud-upload-outline"
        message={`${formatCount(saleCount, 'sale is', 'sales are')} waiting on this device. Sign in to ${shopName} to finish sending.`}
      />
    ));
}
