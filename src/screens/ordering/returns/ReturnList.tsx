import {useNavigation} from '@react-navigation/native';
import type {SupplierReturnStatus} from '#domain/ordering';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import {api} from '../../../services/api';
import {createPagedQuery} from '../../../services/api/createPagedQuery';
import {formatCopies, joinDetails} from '../../../utils/text';
import {DocumentRow} from '../components/DocumentViews';
import {ListFilters, NoMatchesState, useListFilters, type SelectionProps} from '../components/ListFilters';
import {listStatusOptions, RETURN_BADGES} from '../orderingText';

const STATUS_OPTIONS = listStatusOptions(RETURN_BADGES);

const useReturnPages = createPagedQuery(api.endpoints.listSupplierReturns, ['SupplierReturns']);

export function ReturnListActions() {
  const navigation = useNavigation();
  const {isPhone} = useLayout();
  return (
    <Button
      icon="plus"
      label="New return"
      isIconOnly={isPhone}
      onPress={() => navigation.navigate('NewSupplierReturn')}
    />
  );
}

export function ReturnList({selectedId, onSelect}: SelectionProps) {
  const navigation = useNavigation();
  const {formatRelativeTime} = useFormatters();
  const filters = useListFilters<SupplierReturnStatus>();
  const returnsQuery = useReturnPages({q: filters.q, status: filters.status});
  const emptyState = (
    <EmptyState
      icon="package-up"
      title="Nothing sent back yet"
      message="Scan unsold books to return them to their supplier for credit.">
      <Button icon="plus" label="Start a return" onPress={() => navigation.navigate('NewSupplierReturn')} />
    </EmptyState>
  );
  return (
    <>
      <ListFilters filters={filters} placeholder="Supplier, number or authorisation" statusOptions={STATUS_OPTIONS} />
      <PagedList
        query={returnsQuery}
        emptyState={filters.isFiltered ? <NoMatchesState /> : emptyState}
        renderRow={({id, number, status, supplier, qty, expectedCredit, shippedAt, createdAt}) => (
          <DocumentRow
            icon="package-up"
            title={supplier.name}
            subtitle={joinDetails(`Return ${number}`, formatCopies(qty), formatRelativeTime(shippedAt ?? createdAt))}
            badge={RETURN_BADGES[status]}
            amount={expectedCredit}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        )}
      />
    </>
  );
}
