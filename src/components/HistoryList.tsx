import type {ReactElement} from 'react';
import {FlatList} from 'react-native';
import type {PagedQuery} from '../services/api/createPagedQuery';
import {ErrorState} from './ErrorState';
import {Skeleton} from './Skeleton';
import {Text} from './Text';

interface HistoryListProps<Item> {
  query: PagedQuery<Item>;
  /** The record that the history belongs to. It scrolls with the rows. */
  header: ReactElement;
  emptyMessage: string;
  renderRow: (item: Item) => ReactElement;
}

/** A detail pane that ends in a paged history. */
export function HistoryList<Item extends {id: string}>({
  query,
  header,
  emptyMessage,
  renderRow,
}: HistoryListProps<Item>) {
  function renderNoRows() {
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (!query.items) return <Skeleton rowCount={2} />;
    return <Text color="textSecondary">{emptyMessage}</Text>;
  }

  return (
    <FlatList
      data={query.items}
      keyExtractor={item => item.id}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="p-6"
      onEndReached={query.loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={renderNoRows()}
      renderItem={({item}) => renderRow(item)}
    />
  );
}
