import {api} from '../../services/api';
import {isRefusal} from '../../services/api/apiError';
import type {AppThunk} from '../../store';
import {cardPaymentClosed, cardReportRefused, selectCardEntries} from './cardPaymentsSlice';

/** Sends the outcomes that the server lacks. Never rejects: an unanswered report stays for the next call. */
export function reportCardPayments(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const {payment, isRefused} of selectCardEntries(getState())) {
      const {id, status, processorRef, cardName, cardLastFour, message} = payment;
      if (status === 'pending' || isRefused) continue;
      const settlePaymentBody = {status, processorRef, cardName, cardLastFour, message};
      const {error} = await dispatch(api.endpoints.settlePayment.initiate({id, settlePaymentBody}, {track: false}));
      if (!error) dispatch(cardPaymentClosed(id));
      else if (isRefusal(error)) dispatch(cardReportRefused(id));
      else return;
    }
  };
}
