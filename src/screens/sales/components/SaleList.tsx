import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import type {SaleSearch} from '../useSaleSearch';
import {SaleRow} from './SaleRow';

interface SaleListProps {
  search: SaleSearch;
  selectedId?: string;
  onSelect: (saleId: string) => void;
}

export function SaleList({search: {salesQuery, isFiltered}, selectedId, onSelect}: SaleListProps) {
  const emptyState = isFiltered ? (
    <EmptyState
      icon="text-box-search-outline"
      tone="neutral"
      title="No sales found"
      message="Try the receipt number, a title, an ISBN or the customer’s name."
    />
  ) : (
    <EmptyState icon="receipt-text-outline" title="No sales yet" message="Every sale from every till appears here." />
  );
  return (
    <PagedList
      query={salesQuery}
      emptyState={emptyState}
      renderRow={sale => <SaleRow sale={sale} isSelected={sale.id === selectedId} onPress={() => onSelect(sale.id)} />}
    />
  );
}
