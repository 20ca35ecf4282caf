import {useEffect, useMemo} from 'react';
import {useLookUpTitleDemandMutation, type PurchaseOrder, type TitleDemand} from '../../../services/api';

/** Returns the demand for a saved order's titles, by title id. It stays empty if the look-up fails, since it only informs. */
export function useSavedLineDemand(order: PurchaseOrder | undefined): Map<string, TitleDemand> {
  const [lookUpTitles, {data}] = useLookUpTitleDemandMutation();
  useEffect(() => {
    if (!order) return;
    void lookUpTitles({lookUpTitlesBody: {titleIds: order.lines.map(line => line.titleId), excludedOrderId: order.id}});
  }, [order, lookUpTitles]);
  return useMemo(() => new Map(data?.items.map(demand => [demand.id, demand])), [data]);
}
