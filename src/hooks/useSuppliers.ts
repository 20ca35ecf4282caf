import {useEffect} from 'react';
import {api, type Supplier} from '../services/api';
import {createPagedQuery} from '../services/api/createPagedQuery';

export const useSupplierPages = createPagedQuery(api.endpoints.listSuppliers, ['Suppliers']);

/** Loads every page of suppliers, for a field that chooses one. */
export function useSuppliers() {
  const {items, error, isFetching, loadMore} = useSupplierPages({limit: 200});
  useEffect(() => {
    if (!error) loadMore();
  }, [error, loadMore]);
  return {
    suppliers: items,
    error: isFetching ? undefined : error,
    options: (items ?? []).map(({id, name}) => ({value: id, label: name})),
    findSupplier: (id: string): Supplier | undefined => items?.find(supplier => supplier.id === id),
  };
}
