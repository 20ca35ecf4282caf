import {useState} from 'react';
import {Button} from '../../components/Button';
import {appendCounts, ChipGroup} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {createOptions} from '../../components/form/SelectField';
import {PagedList} from '../../components/PagedList';
import {SearchField} from '../../components/SearchField';
import {ListDetailScreen} from '../../components/shell/ListDetailScreen';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useLayout} from '../../hooks/useLayout';
import {usePermission} from '../../hooks/useSession';
import type {RouteProps} from '../../navigation/types';
import {api, useCountWebOrdersQuery, type WebOrderCounts} from '../../services/api';
import {createPagedQuery} from '../../services/api/createPagedQuery';
import {AttentionBanner} from './components/AttentionBanner';
import {NoOrdersState} from './components/NoOrdersState';
import {WebOrderDetail} from './components/WebOrderDetail';
import {WebOrderRow} from './components/WebOrderRow';

type WebOrderFilter = keyof WebOrderCounts;

const FILTER_OPTIONS = createOptions<Exclude<WebOrderFilter, 'attention'>>({
  open: 'Open',
  new: 'New',
  paid: 'Paid',
  picking: 'Picking',
  ready: 'Ready',
  completed: 'Collected or shipped',
  cancelled: 'Cancelled',
  all: 'All',
});

const useWebOrderPages = createPagedQuery(api.endpoints.listWebOrders, ['WebOrders']);

export function OnlineScreen({navigation, route}: RouteProps<'Online'>) {
  const {isPhone} = useLayout();
  const canManageWebsite = usePermission('website:write');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<WebOrderFilter>('open');
  const debouncedQuery = useDebouncedValue(query.trim());
  const ordersQuery = useWebOrderPages({q: debouncedQuery, filter});
  const {data: counts} = useCountWebOrdersQuery();
  const selectedId = route.params?.orderId;
  const selectOrder = (orderId?: string) => navigation.setParams({orderId});
  const openSettings = () => navigation.navigate('WebsiteSettings');

  const filterOptions = appendCounts(FILTER_OPTIONS, counts);

  function renderEmptyState() {
    if (counts?.all === 0) return <NoOrdersState onOpenSettings={canManageWebsite ? openSettings : undefined} />;
    return (
      <EmptyState
        icon={debouncedQuery === '' ? 'check-circle-outline' : 'magnify'}
        tone="neutral"
        title={debouncedQuery === '' ? 'No orders here' : 'No matches'}
        message={filter === 'all' ? 'Try a name, e-mail or order number.' : undefined}>
        {filter !== 'all' && <Button variant="secondary" label="Look in all orders" onPress={() => setFilter('all')} />}
      </EmptyState>
    );
  }

  return (
    <ListDetailScreen
      title="Web orders"
      actions={
        canManageWebsite && (
          <Button variant="secondary" icon="web" label="Website" isIconOnly={isPhone} onPress={openSettings} />
        )
      }
      detail={selectedId && <WebOrderDetail key={selectedId} orderId={selectedId} />}
      placeholder={
        <EmptyState
          icon="package-variant-closed"
          tone="neutral"
          title="Choose an order"
          message="Its books and their shelves appear here."
        />
      }
      onCloseDetail={() => selectOrder(undefined)}>
      <SearchField placeholder="Name, e-mail or order number" value={query} onChangeText={setQuery} />
      <ChipGroup<WebOrderFilter> options={filterOptions} value={filter} onChange={setFilter} />
      {canManageWebsite && counts && (
        <AttentionBanner
          orderCount={counts.attention}
          onShow={filter === 'attention' ? undefined : () => setFilter('attention')}
        />
      )}
      <PagedList
        query={ordersQuery}
        emptyState={renderEmptyState()}
        renderRow={order => (
          <WebOrderRow order={order} isSelected={order.id === selectedId} onPress={() => selectOrder(order.id)} />
        )}
      />
    </ListDetailScreen>
  );
}
