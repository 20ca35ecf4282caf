import {useState} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListDetailScreen} from '../../components/shell/ListDetailScreen';
import {useLayout} from '../../hooks/useLayout';
import {useSectionBack} from '../../hooks/useSectionBack';
import type {RouteProps} from '../../navigation/types';
import {QueuedSaleDetail} from './components/QueuedSaleDetail';
import {SaleDetail} from './components/SaleDetail';
import {SaleFilters} from './components/SaleFilters';
import {SaleList} from './components/SaleList';
import {SaleSearchField} from './components/SaleSearchField';
import {summarizeQueuedSale, useQueuedSales} from './useQueuedSales';
import {useSaleSearch} from './useSaleSearch';

export function SalesScreen({navigation, route}: RouteProps<'Sales'>) {
  const {isPhone} = useLayout();
  const goBack = useSectionBack();
  const [queuedClientId, setQueuedClientId] = useState<string>();
  const search = useSaleSearch(selectSale);
  const queuedSales = useQueuedSales(search.query);
  const queuedSale = queuedSales.find(sale => sale.clientId === queuedClientId);
  const saleId = route.params?.saleId;
  const hasFilter = Object.keys(search.filter).length > 0;

  function selectSale(id?: string) {
    const isQueued = queuedSales.some(sale => sale.clientId === id);
    setQueuedClientId(isQueued ? id : undefined);
    navigation.setParams({saleId: isQueued ? undefined : id});
  }

  return (
    <ListDetailScreen
      title="Sales"
      onBack={goBack}
      actions={
        <Button
          variant="secondary"
          icon="cash-multiple"
          label="Cash-up"
          isIconOnly={isPhone}
          onPress={() => navigation.navigate('CashUp')}
        />
      }
      detail={
        saleId ? <SaleDetail key={saleId} saleId={saleId} /> : queuedSale && <QueuedSaleDetail sale={queuedSale} />
      }
      placeholder={
        <EmptyState
          icon="receipt-text-outline"
          tone="neutral"
          title="Choose a sale"
          message="Or scan a receipt, to reprint it or take something back."
        />
      }
      onCloseDetail={goBack ?? (() => selectSale(undefined))}>
      <SaleSearchField search={search} />
      <SaleFilters filter={search.filter} onChange={search.setFilter} />
      <SaleList
        search={search}
        queuedSales={hasFilter ? [] : queuedSales.map(summarizeQueuedSale)}
        selectedId={saleId ?? queuedClientId}
        onSelect={selectSale}
      />
    </ListDetailScreen>
  );
}
