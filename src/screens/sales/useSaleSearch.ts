import {useState} from 'react';
import {parseReceiptCode} from '#domain/receipt-search';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {api, useLazyListSalesQuery, type ListSalesApiArg} from '../../services/api';
import {createPagedQuery} from '../../services/api/createPagedQuery';

export type SaleFilter = Pick<ListSalesApiArg, 'date' | 'filter'>;
export type SaleSearch = ReturnType<typeof useSaleSearch>;

const useSalePages = createPagedQuery(api.endpoints.listSales, ['Sales']);

/** The state of a search for sales. Scanning a receipt that identifies one sale calls `openSale`. */
export function useSaleSearch(openSale: (saleId: string) => void) {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SaleFilter>({});
  const debouncedQuery = useDebouncedValue(query.trim());
  const salesQuery = useSalePages({q: debouncedQuery, ...filter});
  const [listSales] = useLazyListSalesQuery();

  const {runAction: submitCode} = useAsyncAction(async (code: string) => {
    setQuery(code);
    if (!parseReceiptCode(code)) return;
    setFilter({});
    // The list shows a failure of the same request.
    const [sale, otherSale] = (await listSales({q: code})).data?.items ?? [];
    if (sale && !otherSale) openSale(sale.id);
  });

  const isFiltered = debouncedQuery !== '' || Object.keys(filter).length > 0;
  return {query, setQuery, filter, setFilter, salesQuery, submitCode, isFiltered};
}
