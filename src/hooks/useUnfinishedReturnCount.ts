import {useListReturnsQuery} from '../services/api';

/** Returns how many returns have not been refunded in full, up to one page of them. */
export function useUnfinishedReturnCount(): number {
  return useListReturnsQuery({filter: 'unfinished'}).data?.items.length ?? 0;
}
