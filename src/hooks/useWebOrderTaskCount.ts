import {useCountWebOrdersQuery} from '../services/api';
import {usePermission} from './useSession';

/** Returns how many web orders wait for the current person. A ready order waits for its shopper, so it is left out. */
export function useWebOrderTaskCount(): number {
  const canResolvePayments = usePermission('website:write');
  const {data: counts} = useCountWebOrdersQuery();
  if (!counts) return 0;
  return counts.paid + counts.picking + (canResolvePayments ? counts.attention : 0);
}
