import {addReservation, attachCustomer} from '../../../features/basket/basketThunks';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {useAppDispatch, useAppSelector, useAppStore} from '../../../hooks/useStore';
import {useLazyGetCustomerQuery, type SpecialOrder} from '../../../services/api';

/** Returns an action that puts a ready order in the basket, with its customer if the basket has none. */
export function useCollectOrder(onAdded: () => void) {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const {index} = useCatalogue();
  const hasCustomer = useAppSelector(state => state.basket.customer !== null);
  const [getCustomer] = useLazyGetCustomerQuery();

  return useAsyncAction(async ({id, titleId, qty, customerId}: SpecialOrder) => {
    const title = index.findById(titleId);
    if (!title) throw new Error(`Title ${titleId} is not in the catalogue`);
    const line = {titleId, title: title.title, qty, unitPrice: title.priceMinor, taxRatePct: title.taxRatePct};
    if (!dispatch(addReservation({kind: 'specialOrder', id}, [line]))) return;
    const customer = customerId && !hasCustomer ? (await getCustomer({id: customerId})).data : undefined;
    // The basket may have been sold or parked while the customer was loading.
    if (store.getState().basket.reservation?.id !== id) return;
    if (customer && !customer.erasedAt) dispatch(attachCustomer(customer));
    onAdded();
  });
}
