import {api, type Payment, type SettlePaymentBody} from '../../services/api';
import type {AppThunk} from '../../store';

/** Records the outcome that a manager has entered for another till's pending card payment. */
export function overrideCardPayment({id}: Payment, status: SettlePaymentBody['status']): AppThunk<Promise<void>> {
  return async dispatch => {
    const settlePaymentBody = {status, message: 'Entered by a manager.'};
    await dispatch(api.endpoints.settlePayment.initiate({id, settlePaymentBody}, {track: false})).unwrap();
  };
}
