import {useState, type ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useErrorMessage} from '../hooks/useErrorMessage';
import {useOfflineReason} from '../hooks/useOfflineReason';
import type {PagedQuery} from '../services/api/createPagedQuery';
import {Banner} from './Banner';
import {Button} from './Button';
import {Card} from './Card';
import {CardList} from './CardList';
import {ErrorState} from './ErrorState';
import {Skeleton} from './Skeleton';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

/** A server list with its loading, error and empty states, pull to refresh and paging. */
export function PagedList<Item extends {id: string}>({query, renderRow, emptyState}: PagedListProps<Item>) {
  const getErrorMessage = useErrorMessage();
  const isOffline = Boolean(useOfflineReason());
  const [isRefreshing, setIsRefreshing] = useState(false);
  const error = query.isFetching ? undefined : query.error;

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  if (error && !query.items?.length) return <ErrorState error={error} onRetry={query.refetch} />;
  if (!query.items) {
    return (
      <Card>
        <Skeleton />
      </Card>
    );
  }
  return (
    <>
      {/* Offline, the screen's own banner says the same. */}
      {error && !isOffline ? (
        <Banner
          tone="warning"
          message={getErrorMessage(error)}
          trailing={<Button variant="secondary" label="Try again" onPress={query.refetch} />}
        />
      ) : null}
      <CardList
        items={query.items}
        renderRow={renderRow}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        onEndReached={error ? undefined : query.loadMore}
        ListEmptyComponent={emptyState}
        ListFooterComponent={query.hasMore && !error ? <ActivityIndicator className="p-4" /> : undefined}
      />
    </>
  );
}
