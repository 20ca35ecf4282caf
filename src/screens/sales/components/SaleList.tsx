import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import type {SaleSummary} from '../../../services/api';
import type {SaleSearch} from '../useSaleSearch';
import {SaleRow} from './SaleRow';

interface SaleListProps {
  search: SaleSearch;
  /** Listed first, also while the server cannot be reached. */
  queuedSales?: SaleSummary[];
  selectedId?: string;
  onSelect: (saleId: string) => void;
}

export function SaleList({
  search: {salesQuery, isFiltered, query, filter},
  queuedSales = [],
  selectedId,
  onSelect,
}: SaleListProps) {
  const items = queuedSales.length > 0 ? [...queuedSales, ...(salesQuery.items ?? [])] : salesQuery.items;
  const emptyState = isFiltered ? (
    <EmptyState
      icon="text-box-search-outline"
      tone="neutral"
      title="No sales found"
      message={
        filter.date && !query
          ? 'Nothing was sold on this day. Pick another, or tap All.'
          : 'Try the receipt number, a title, an ISBN or the customer’s name.'
      }
    />
  ) : (
    <EmptyState icon="receipt-text-outline" title="No sales yet" message="Every sale from every till appears here." />
  );
  return (
    <PagedList
      query={{...salesQuery, items}}
      emptyState={emptyState}
      renderRow={sale => <SaleRow sale={sale} isSelected={sale.id === selectedId} onPress={() => onSelect(sale.id)} />}
    />
  );
}
