import type {ComponentType} from 'react';
import {ChipGroup} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {createOptions} from '../../components/form/SelectField';
import type {IconName} from '../../components/Icon';
import {ListDetailScreen} from '../../components/shell/ListDetailScreen';
import type {OrderingTab} from '../../navigation/orderingScreens';
import type {RouteProps} from '../../navigation/types';
import {useCountSpecialOrdersQuery} from '../../services/api';
import type {SelectionProps} from './components/ListFilters';
import {OrderDetail} from './orders/OrderDetail';
import {OrderList, OrderListActions} from './orders/OrderList';
import {SupplierReturnDetail} from './returns/SupplierReturnDetail';
import {ReturnList, ReturnListActions} from './returns/ReturnList';
import {SpecialOrderDetail} from './specialOrders/SpecialOrderDetail';
import {SpecialOrderList, SpecialOrderListActions} from './specialOrders/SpecialOrderList';
import {SupplierDetail} from './suppliers/SupplierDetail';
import {SupplierList, SupplierListActions} from './suppliers/SupplierList';

interface TabContent {
  Actions: ComponentType<SelectionProps>;
  List: ComponentType<SelectionProps>;
  Detail: ComponentType<{id: string}>;
  placeholder: {icon: IconName; title: string; message: string};
}

const TABS: Record<OrderingTab, TabContent> = {
  orders: {
    Actions: OrderListActions,
    List: OrderList,
    Detail: OrderDetail,
    placeholder: {icon: 'truck-outline', title: 'Choose an order', message: 'Its titles and deliveries appear here.'},
  },
  specialOrders: {
    Actions: SpecialOrderListActions,
    List: SpecialOrderList,
    Detail: SpecialOrderDetail,
    placeholder: {
      icon: 'bookmark-outline',
      title: 'Choose a special order',
      message: 'See who it is for and where it is.',
    },
  },
  returns: {
    Actions: ReturnListActions,
    List: ReturnList,
    Detail: SupplierReturnDetail,
    placeholder: {icon: 'package-up', title: 'Choose a return', message: 'Its titles and credit appear here.'},
  },
  suppliers: {
    Actions: SupplierListActions,
    List: SupplierList,
    Detail: SupplierDetail,
    placeholder: {icon: 'warehouse', title: 'Choose a supplier', message: 'Their terms and orders appear here.'},
  },
};

export function OrderingScreen({navigation, route}: RouteProps<'Ordering'>) {
  const {tab = 'orders', selectedId} = route.params ?? {};
  const {Actions, List, Detail, placeholder} = TABS[tab];
  const openCount = useCountSpecialOrdersQuery().data?.openCount;
  const selection = {selectedId, onSelect: (id?: string) => navigation.setParams({selectedId: id})};
  const tabOptions = createOptions<OrderingTab>({
    orders: 'Orders',
    specialOrders: openCount ? `Special orders ${openCount}` : 'Special orders',
    returns: 'Returns',
    suppliers: 'Suppliers',
  });
  return (
    <ListDetailScreen
      title="Ordering"
      actions={<Actions {...selection} />}
      detail={selectedId && <Detail key={selectedId} id={selectedId} />}
      placeholder={<EmptyState tone="neutral" {...placeholder} />}
      onCloseDetail={() => selection.onSelect(undefined)}>
      <ChipGroup
        options={tabOptions}
        value={tab}
        onChange={value => navigation.setParams({tab: value, selectedId: undefined})}
      />
      <List {...selection} />
    </ListDetailScreen>
  );
}
