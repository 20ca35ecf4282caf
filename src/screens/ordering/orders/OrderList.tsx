import {useNavigation} from '@react-navigation/native';
import type {PurchaseOrderStatus} from '#domain/ordering';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import {useShop} from '../../../hooks/useSession';
import {api} from '../../../services/api';
import {createPagedQuery} from '../../../services/api/createPagedQuery';
import {formatCopies, joinDetails} from '../../../utils/text';
import {DocumentRow} from '../components/DocumentViews';
import {ListFilters, NoMatchesState, useListFilters, type SelectionProps} from '../components/ListFilters';
import {getOrderBadge, listStatusOptions, ORDER_BADGES} from '../orderingText';

const STATUS_OPTIONS = listStatusOptions(ORDER_BADGES);

const useOrderPages = createPagedQuery(api.endpoints.listPurchaseOrders, ['PurchaseOrders']);

export function OrderListActions() {
  const navigation = useNavigation();
  const {isPhone} = useLayout();
  return (
    <>
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label="Book in"
        isIconOnly={isPhone}
        onPress={() => navigation.navigate('Receive')}
      />
      <Button icon="plus" label="New order" isIconOnly={isPhone} onPress={() => navigation.navigate('OrderForm')} />
    </>
  );
}

export function OrderList({selectedId, onSelect}: SelectionProps) {
  const navigation = useNavigation();
  const {timeZone} = useShop();
  const {formatRelativeTime} = useFormatters();
  const filters = useListFilters<PurchaseOrderStatus>();
  const ordersQuery = useOrderPages({q: filters.q, status: filters.status});
  const emptyState = (
    <EmptyState
      icon="truck-outline"
      title="No orders yet"
      message="Start one, and let auto-suggest fill it with what is running low.">
      <Button icon="plus" label="Start an order" onPress={() => navigation.navigate('OrderForm')} />
    </EmptyState>
  );
  return (
    <>
      <ListFilters filters={filters} placeholder="Order number or supplier" statusOptions={STATUS_OPTIONS} />
      <PagedList
        query={ordersQuery}
        emptyState={filters.isFiltered ? <NoMatchesState /> : emptyState}
        renderRow={order => (
          <DocumentRow
            icon="truck-outline"
            title={order.supplier.name}
            subtitle={joinDetails(
              `Order ${order.number}`,
              formatCopies(order.qtyOrdered),
              formatRelativeTime(order.sentAt ?? order.createdAt),
            )}
            badge={getOrderBadge(order, timeZone)}
            amount={order.total}
            isSelected={order.id === selectedId}
            onPress={() => onSelect(order.id)}
          />
        )}
      />
    </>
  );
}
