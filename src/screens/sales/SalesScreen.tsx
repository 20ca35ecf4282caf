import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListDetailScreen} from '../../components/shell/ListDetailScreen';
import {useLayout} from '../../hooks/useLayout';
import type {RouteProps} from '../../navigation/types';
import {SaleDetail} from './components/SaleDetail';
import {SaleFilters} from './components/SaleFilters';
import {SaleList} from './components/SaleList';
import {SaleSearchField} from './components/SaleSearchField';
import {useSaleSearch} from './useSaleSearch';

export function SalesScreen({navigation, route}: RouteProps<'Sales'>) {
  const {isPhone} = useLayout();
  const selectedId = route.params?.saleId;
  const selectSale = (saleId?: string) => navigation.setParams({saleId});
  const search = useSaleSearch(selectSale);
  return (
    <ListDetailScreen
      title="Sales"
      actions={
        <Button
          variant="secondary"
          icon="cash-multiple"
          label="Cash-up"
          isIconOnly={isPhone}
          onPress={() => navigation.navigate('CashUp')}
        />
      }
      detail={selectedId && <SaleDetail key={selectedId} saleId={selectedId} />}
      placeholder={
        <EmptyState
          icon="receipt-text-outline"
          tone="neutral"
          title="Choose a sale"
          message="Or scan a receipt, to reprint it or take something back."
        />
      }
      onCloseDetail={() => selectSale(undefined)}>
      <SaleSearchField search={search} />
      <SaleFilters filter={search.filter} onChange={search.setFilter} />
      <SaleList search={search} selectedId={selectedId} onSelect={selectSale} />
    </ListDetailScreen>
  );
}
