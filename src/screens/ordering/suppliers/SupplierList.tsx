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

const STATUS_OPTIONS = [{value: 'archived' as const, label: 'Archived'}];

interface AddSupplierButtonProps {
  label: string;
  isIconOnly?: boolean;
  onAdded: (id: string) => void;
}

/** Absent for staff who may not add suppliers. */
function AddSupplierButton({onAdded, ...buttonProps}: AddSupplierButtonProps) {
  const canAdd = usePermission('suppliers:write');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      {canAdd && <Button {...buttonProps} icon="plus" onPress={() => setIsAdding(true)} />}
      {isAdding && <SupplierSheet onSaved={supplier => onAdded(supplier.id)} onClose={() => setIsAdding(false)} />}
    </>
  );
}

export function SupplierListActions({onSelect}: SelectionProps) {
  const {isPhone} = useLayout();
  return <AddSupplierButton label="Add supplier" isIconOnly={isPhone} onAdded={onSelect} />;
}

export function SupplierList({selectedId, onSelect}: SelectionProps) {
  const canAdd = usePermission('suppliers:write');
  const filters = useListFilters<'archived'>();
  const suppliersQuery = useSupplierPages({q: filters.q, filter: filters.status});
  const emptyMessage = canAdd ? 'Add the wholesalers and publishers that you buy from.' : 'Ask a manager to add them.';
  return (
    <>
      <ListFilters
        filters={filters}
        placeholder="Supplier or account reference"
        defaultLabel="In use"
        statusOptions={STATUS_OPTIONS}
      />
      <PagedList
        query={suppliersQuery}
        emptyState={
          filters.isFiltered ? (
            <NoMatchesState />
          ) : (
            <EmptyState icon="warehouse" title="No suppliers yet" message={emptyMessage}>
              <AddSupplierButton label="Add a supplier" onAdded={onSelect} />
            </EmptyState>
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
