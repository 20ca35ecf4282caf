import {useState} from 'react';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {PagedList} from '../../../components/PagedList';
import {useLayout} from '../../../hooks/useLayout';
import {usePermission} from '../../../hooks/useSession';
import {useSupplierPages} from '../../../hooks/useSuppliers';
import {joinDetails} from '../../../utils/text';
import {ListFilters, NoMatchesState, useListFilters, type SelectionProps} from '../components/ListFilters';
import {SupplierSheet} from './SupplierSheet';

export function SupplierListActions({onSelect}: SelectionProps) {
  const {isPhone} = useLayout();
  const canAdd = usePermission('suppliers:write');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      {canAdd && <Button icon="plus" label="Add supplier" isIconOnly={isPhone} onPress={() => setIsAdding(true)} />}
      {isAdding && <SupplierSheet onSaved={supplier => onSelect(supplier.id)} onClose={() => setIsAdding(false)} />}
    </>
  );
}

export function SupplierList({selectedId, onSelect}: SelectionProps) {
  const canAdd = usePermission('suppliers:write');
  const filters = useListFilters();
  const suppliersQuery = useSupplierPages({q: filters.q});
  const emptyMessage = canAdd ? 'Add the wholesalers and publishers that you buy from.' : 'Ask a manager to add them.';
  return (
    <>
      <ListFilters filters={filters} placeholder="Supplier or account reference" />
      <PagedList
        query={suppliersQuery}
        emptyState={
          filters.isFiltered ? (
            <NoMatchesState />
          ) : (
            <EmptyState icon="warehouse" title="No suppliers yet" message={emptyMessage} />
          )
        }
        renderRow={({id, name, email, accountRef, discountPct}) => (
          <ListRow
            title={name}
            subtitle={joinDetails(accountRef, email)}
            leading={<Avatar name={name} />}
            trailing={discountPct > 0 && <Badge tone="primary" label={`${discountPct}% off`} />}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        )}
      />
    </>
  );
}
