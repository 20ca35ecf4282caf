import {useShop} from '../../hooks/useSession';
import {useAppSelector} from '../../hooks/useStore';
import {useListParkedBasketsQuery, type ParkedBasket} from '../../services/api';

const ALL_BASKETS_QUERY = {limit: 200};

export type ListedBasket = ParkedBasket & {isOnDevice: boolean};

/** Returns the baskets parked on this device, then those last seen on the server. */
export function useParkedBaskets(): ListedBasket[] {
  const shop = useShop();
  const {unsent, resumed} = useAppSelector(state => state.parkedBaskets);
  const {data} = useListParkedBasketsQuery(ALL_BASKETS_QUERY);
  const localIds = new Set([...unsent, ...resumed].map(({id}) => id));
  return [
    ...unsent.filter(basket => basket.shopId === shop.id).map(basket => ({...basket, isOnDevice: true})),
    ...(data?.items ?? []).filter(({id}) => !localIds.has(id)).map(basket => ({...basket, isOnDevice: false})),
  ];
}
