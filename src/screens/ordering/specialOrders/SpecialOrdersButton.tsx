import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {Sheet} from '../../../components/Sheet';
import {useLayout} from '../../../hooks/useLayout';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useAppSelector} from '../../../hooks/useStore';
import {ListFilters, NoMatchesState, useListFilters} from '../components/ListFilters';
import {SpecialOrderRow, useSpecialOrderPages} from './SpecialOrderList';
import {useCollectOrder} from './useCollectOrder';

function ReadyOrdersSheet({onClose}: {onClose: () => void}) {
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const hasReservation = useAppSelector(state => state.basket.reservation !== null);
  const filters = useListFilters();
  const ordersQuery = useSpecialOrderPages({q: filters.q, status: 'ready'});
  const {runAction: collectOrder} = useCollectOrder(onClose);

  function openForm() {
    onClose();
    navigation.navigate('SpecialOrderForm');
  }

  return (
    <Sheet
      hasList
      title="Special orders"
      subtitle="Tap a ready order to put it in the basket."
      footer={<Button icon="plus" label="Order for a customer" disabledReason={offlineReason} onPress={openForm} />}
      onClose={onClose}>
      <ListFilters filters={filters} placeholder="Customer, phone or title" />
      {hasReservation && <Banner tone="warning" message="The basket holds an order. Take payment for that first." />}
      <PagedList
        query={ordersQuery}
        emptyState={
          filters.isFiltered ? (
            <NoMatchesState />
          ) : (
            <EmptyState icon="bookmark-outline" title="Nothing is ready to collect" />
          )
        }
        renderRow={order => <SpecialOrderRow order={order} onPress={() => collectOrder(order)} />}
      />
    </Sheet>
  );
}

/** The Till's entry to special orders: collect one, or take a new one. */
export function SpecialOrdersButton() {
  const {isWide} = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="bookmark-outline"
        label="Special orders"
        isIconOnly={!isWide}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReadyOrdersSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
