import type {ReactNode} from 'react';
import {ErrorState} from './ErrorState';
import {Skeleton} from './Skeleton';

interface QueryViewProps<Data> {
  query: {currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown};
  /** Queries that `children` show, which a retry repeats too. */
  relatedQueries?: {refetch: () => unknown}[];
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, its skeleton, or its error with a retry. */
export function QueryView<Data>({query, relatedQueries = [], children}: QueryViewProps<Data>) {
  const refetchAll = () => [query, ...relatedQueries].forEach(({refetch}) => refetch());
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error && !query.isFetching) return <ErrorState error={query.error} onRetry={refetchAll} />;
  return <Skeleton rowCount={4} />;
}
