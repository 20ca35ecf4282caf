import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {api, type AddSalePaymentBody, type Sale} from '../../services/api';
import {isRefusal, parseApiError} from '../../services/api/apiError';
import {UNCACHED} from '../../services/api/requestOptions';
import type {AppThunk} from '../../store';
import {selectIsOffline} from '../../sync/connectivitySlice';
import {basketCleared, titleRepriced} from '../basket/basketSlice';
import {checkoutLeft, paymentAnswered, paymentSent, saleOpened, saleReceived} from './checkoutSlice';
import {selectSaleFields} from './selectSaleFields';

const priceChangeSchema = z.object({
  code: z.literal('PRICE_CHANGED'),
  details: z.object({titleId: z.string(), priceMinor: z.number()}),
});

/**
 * Stores the basket on the server as an open sale. It has no payment and a `clientId` of its own, so if the response
 * is lost, no money has moved and the basket can still become a queued cash sale.
 */
export function openSale(): AppThunk<Promise<Sale>> {
  return async (dispatch, getState) => {
    const state = getState();
    const createSaleBody = {...selectSaleFields(state), clientId: createUuid(), payments: []};
    try {
      const sale = await dispatch(api.endpoints.createSale.initiate({createSaleBody}, {track: false})).unwrap();
      dispatch(saleOpened({basketId: state.basket.clientId, sale}));
      return sale;
    } catch (error) {
      const priceChange = priceChangeSchema.safeParse(parseApiError(error)).data;
      if (priceChange) dispatch(titleRepriced(priceChange.details));
      throw error;
    }
  };
}

export function refreshSale(id: string): AppThunk<Promise<Sale>> {
  return async dispatch => {
    const sale = await dispatch(api.endpoints.getSale.initiate({id}, UNCACHED)).unwrap();
    dispatch(saleReceived(sale));
    return sale;
  };
}

/** A pending card payment needs no confirmation: without a response, the reader is never asked. */
export function sendPayment(id: string, addSalePaymentBody: AddSalePaymentBody): AppThunk<Promise<Sale>> {
  return async dispatch => {
    if (!addSalePaymentBody.isPending) dispatch(paymentSent(addSalePaymentBody));
    try {
      const request = api.endpoints.addSalePayment.initiate({id, addSalePaymentBody}, {track: false});
      const sale = await dispatch(request).unwrap();
      dispatch(saleReceived(sale));
      dispatch(paymentAnswered());
      return sale;
    } catch (error) {
      if (isRefusal(error)) dispatch(paymentAnswered());
      throw error;
    }
  };
}

/** Clears the basket of a sale whose payments cover it, and returns the sale with its receipt number if it has one yet. */
export function finishPaidSale(sale: Sale): AppThunk<Promise<Sale>> {
  return async (dispatch, getState) => {
    const needsRefresh = sale.receiptNo === null && !selectIsOffline(getState());
    const latestSale = needsRefresh ? await dispatch(refreshSale(sale.id)).catch(() => sale) : sale;
    dispatch(basketCleared());
    return latestSale.status === 'paid' ? latestSale : sale;
  };
}

/** Unlocks the basket at once. If the request fails, the sale stays open, holding neither money nor stock. */
export function discardUnpaidSale(id: string): AppThunk {
  return (dispatch, getState) => {
    const abandonSaleBody = {tillId: getState().preferences.tillId};
    dispatch(checkoutLeft());
    void dispatch(api.endpoints.abandonSale.initiate({id, abandonSaleBody}, {track: false}));
  };
}
