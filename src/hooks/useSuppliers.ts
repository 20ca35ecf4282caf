import {useEffect} from 'react';
import {api, type Supplier} from '../services/api';
import {createPagedQuery} from '../services/api/createPagedQuery';

export const useSupplierPages = createPagedQuery(api.endpoints.listSuppliers, ['Suppliers']);

/** Loads every page of suppliers, for a field that chooses one. */
export function useSuppliers() {
  const {items, error, isFetching, loadMore} = useSupplierPages({filter: 'all', limit: 200});
  useEffect(() => {
    if (!error) loadMore();
  }, [error, loadMore]);
  return {
    isLoaded: items !== undefined,
    error: isFetching ? undefined : error,
    /** Leaves out archived suppliers, except `selectedId`. */
    listOptions: (selectedId: string) =>
      (items ?? [])
        .filter(({id, archived}) => !archived || id === selectedId)
        .map(({id, name, archived}) => ({value: id, label: archived ? `${name} (archived)` : name})),
    findSupplier: (id: string): Supplier | undefined => items?.find(supplier => supplier.id === id),
  };
}
