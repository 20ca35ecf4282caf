import {MAX_COUNT_BATCH_SIZE} from '#domain/stocktakes';
import {api} from '../../services/api';
import {parseApiError} from '../../services/api/apiError';
import type {AppThunk} from '../../store';
import {formatCount} from '../../utils/text';
import {toastShown} from '../toast/toastSlice';
import {countsRemoved, sendFailed} from './stocktakeSlice';

/** Sends one batch of a stocktake's pending counts. After a failure they stay pending, unless the stocktake is closed. */
export function sendPendingCounts(stocktakeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pendingCounts = getState().stocktake.pendingCounts.filter(count => count.stocktakeId === stocktakeId);
    const batch = pendingCounts.slice(0, MAX_COUNT_BATCH_SIZE);
    if (batch.length === 0) return;

    const counts = batch.map(({clientId, titleId, qty, isRecount, countedAtMs}) => ({
      clientId,
      titleId,
      qty,
      isRecount,
      ageMs: Math.max(0, Date.now() - countedAtMs),
    }));
    const {data, error} = await dispatch(
      api.endpoints.addStocktakeCounts.initiate({id: stocktakeId, addCountsBody: {counts}}, {track: false}),
    );
    if (data) {
      const total = data.totals.find(({titleId}) => titleId === batch.at(-1)?.titleId);
      dispatch(
        countsRemoved({
          clientIds: batch.map(count => count.clientId),
          lastTotal: total ? {...total, stocktakeId} : null,
        }),
      );
    } else if (parseApiError(error)?.code === 'STOCKTAKE_CLOSED') {
      dispatch(countsRemoved({clientIds: pendingCounts.map(count => count.clientId), lastTotal: null}));
      const message = `The stocktake ended before ${formatCount(pendingCounts.length, 'scan')} from this device arrived`;
      dispatch(toastShown({message, tone: 'warning'}));
    } else {
      dispatch(sendFailed());
    }
  };
}
