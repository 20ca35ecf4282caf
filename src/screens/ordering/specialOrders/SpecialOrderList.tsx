import {useNavigation} from '@react-navigation/native';
import type {SpecialOrderStatus} from '#domain/ordering';
import {Badge} from '../../../components/Badge';
import {BookCover} from '../../../components/BookCover';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {PagedList} from '../../../components/PagedList';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import {api, type SpecialOrder} from '../../../services/api';
import {createPagedQuery} from '../../../services/api/createPagedQuery';
import {formatCopies, joinDetails} from '../../../utils/text';
import {ListFilters, NoMatchesState, useListFilters, type SelectionProps} from '../components/ListFilters';
import {listStatusOptions, SPECIAL_ORDER_BADGES} from '../orderingText';
import {isCopyMissing} from './isCopyMissing';

const STATUS_OPTIONS = listStatusOptions(SPECIAL_ORDER_BADGES);

export const useSpecialOrderPages = createPagedQuery(api.endpoints.listSpecialOrders, ['SpecialOrders']);

export function SpecialOrderRow({
  order,
  ...rowProps
}: {
  order: SpecialOrder;
  isSelected?: boolean;
  onPress: () => void;
}) {
  const {formatRelativeTime} = useFormatters();
  return (
    <ListRow
      {...rowProps}
      title={order.title.title}
      titleVariant="bookTitle"
      subtitle={joinDetails(
        order.name,
        order.qty > 1 && formatCopies(order.qty),
        formatRelativeTime(order.createdAt),
        order.source === 'website' && 'Website',
      )}
      leading={<BookCover book={order.title} />}
      trailing={
        isCopyMissing(order) ? (
          <Badge tone="danger" label="Copy missing" />
        ) : (
          <Badge {...SPECIAL_ORDER_BADGES[order.status]} />
        )
      }
    />
  );
}

export function SpecialOrderListActions() {
  const navigation = useNavigation();
  const {isPhone} = useLayout();
  return (
    <Button
      icon="plus"
      label="Order for a customer"
      isIconOnly={isPhone}
      onPress={() => navigation.navigate('SpecialOrderForm')}
    />
  );
}

export function SpecialOrderList({selectedId, onSelect}: SelectionProps) {
  const navigation = useNavigation();
  const filters = useListFilters<SpecialOrderStatus>();
  const ordersQuery = useSpecialOrderPages({q: filters.q, status: filters.status});
  const emptyState = (
    <EmptyState
      icon="bookmark-outline"
      title="Nobody is waiting for a book"
      message="Books ordered for customers, here or on your website, appear in this list.">
      <Button icon="plus" label="Take an order" onPress={() => navigation.navigate('SpecialOrderForm')} />
    </EmptyState>
  );
  return (
    <>
      <ListFilters
        filters={filters}
        placeholder="Customer, phone or title"
        defaultLabel="Open"
        statusOptions={STATUS_OPTIONS}
      />
      <PagedList
        query={ordersQuery}
        emptyState={filters.isFiltered ? <NoMatchesState /> : emptyState}
        renderRow={order => (
          <SpecialOrderRow order={order} isSelected={order.id === selectedId} onPress={() => onSelect(order.id)} />
        )}
      />
    </>
  );
}
