import {useEffect, useMemo} from 'react';
import {sendPendingCounts} from '../../features/stocktake/sendPendingCounts';
import type {PendingCount} from '../../features/stocktake/stocktakeSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {coalesceCalls} from '../../utils/coalesceCalls';

const RETRY_INTERVAL_MS = 5000;

export function usePendingCounts(stocktakeId: string): PendingCount[] {
  const allCounts = useAppSelector(state => state.stocktake.pendingCounts);
  return useMemo(() => allCounts.filter(count => count.stocktakeId === stocktakeId), [allCounts, stocktakeId]);
}

/** Sends the stocktake's pending counts whenever they change, and on a timer until none is left. */
export function useCountSync(stocktakeId: string): void {
  const dispatch = useAppDispatch();
  const pendingCounts = usePendingCounts(stocktakeId);
  const sendCounts = useMemo(
    () => coalesceCalls(() => dispatch(sendPendingCounts(stocktakeId))),
    [dispatch, stocktakeId],
  );

  useEffect(() => {
    if (pendingCounts.length === 0) return undefined;
    void sendCounts();
    const timer = setInterval(sendCounts, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [pendingCounts, sendCounts]);
}
