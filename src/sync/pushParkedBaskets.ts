import {api} from '../services/api';
import {isRefusal} from '../services/api/apiError';
import type {AppStore} from '../store';
import {parkedBasketSent, resumptionSent} from './parkedBasketsSlice';

function rethrowUnlessRefusal(error: unknown): void {
  if (!isRefusal(error)) throw error;
}

/** Tells the server of the baskets parked and resumed on this device. A basket that it refuses stays on the device. */
export async function pushParkedBaskets({dispatch, getState}: AppStore): Promise<void> {
  const isOfCurrentShop = ({shopId}: {shopId: string}) => shopId === getState().session.shop?.id;

  for (const {id, label, lines, reservation, customer, parkedAt} of getState().parkedBaskets.unsent.filter(
    isOfCurrentShop,
  )) {
    const parkBasketBody = {clientId: id, label, lines, reservation, customerId: customer?.id, parkedAt};
    await dispatch(api.endpoints.parkBasket.initiate({parkBasketBody}, {track: false}))
      .unwrap()
      .then(() => dispatch(parkedBasketSent(id)), rethrowUnlessRefusal);
  }
  for (const {id} of getState().parkedBaskets.resumed.filter(isOfCurrentShop)) {
    await dispatch(api.endpoints.resumeBasket.initiate({id}, {track: false}))
      .unwrap()
      .catch(rethrowUnlessRefusal);
    dispatch(resumptionSent(id));
  }
}
