import {useState} from 'react';
import {Button} from '../../components/Button';
import {appendCounts, ChipGroup} from '../../components/Chip';
import {CustomerRow} from '../../components/CustomerRow';
import {EmptyState} from '../../components/EmptyState';
import {createOptions} from '../../components/form/SelectField';
import {PagedList} from '../../components/PagedList';
import {SearchField} from '../../components/SearchField';
import {ListDetailScreen} from '../../components/shell/ListDetailScreen';
import {useCustomerPages} from '../../features/customers/useCustomerPages';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useFormatters} from '../../hooks/useFormatters';
import {useLayout} from '../../hooks/useLayout';
import type {RouteProps} from '../../navigation/types';
import {useCountCustomersQuery} from '../../services/api';
import {formatCount} from '../../utils/text';
import {ImportButton} from '../imports/components/ImportButton';
import {CustomerDetail} from './components/CustomerDetail';

const FILTER_OPTIONS = createOptions({all: 'All', owing: 'Owing', overLimit: 'Over limit', inCredit: 'In credit'});

type CustomerFilter = (typeof FILTER_OPTIONS)[number]['value'];

export function CustomersScreen({navigation, route}: RouteProps<'Customers'>) {
  const {isPhone} = useLayout();
  const {formatMoney} = useFormatters();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<CustomerFilter>('all');
  const debouncedQuery = useDebouncedValue(query.trim());
  const customersQuery = useCustomerPages({q: debouncedQuery, filter});
  const {data: counts} = useCountCustomersQuery();
  const selectedId = route.params?.customerId;
  const selectCustomer = (customerId?: string) => navigation.setParams({customerId});
  const openAddCustomer = () => navigation.navigate('AddCustomer');

  const filterOptions = appendCounts(FILTER_OPTIONS, counts);
  const emptyState =
    debouncedQuery === '' && filter === 'all' ? (
      <EmptyState
        icon="account-multiple-outline"
        title="Add an account customer"
        message="Schools, libraries and regulars can buy now and pay against a statement.">
        <Button icon="plus" label="Add a customer" onPress={openAddCustomer} />
        <ImportButton kind="customers" label="Import a file" />
      </EmptyState>
    ) : (
      <EmptyState
        icon="account-search-outline"
        tone="neutral"
        title="No matches"
        message="Try another search or filter."
      />
    );

  return (
    <ListDetailScreen
      title="Customers"
      actions={<Button icon="plus" label="Add customer" isIconOnly={isPhone} onPress={openAddCustomer} />}
      detail={selectedId && <CustomerDetail key={selectedId} customerId={selectedId} />}
      placeholder={
        <EmptyState
          icon="account-outline"
          tone="neutral"
          title="Choose a customer"
          message={
            counts?.owing
              ? `The shop is owed ${formatMoney(counts.totalOwedMinor)} on ${formatCount(counts.owing, 'account')}.`
              : 'Their balance and transactions appear here.'
          }
        />
      }
      onCloseDetail={() => selectCustomer(undefined)}>
      <SearchField placeholder="Name, e-mail or phone" value={query} onChangeText={setQuery} />
      <ChipGroup options={filterOptions} value={filter} onChange={setFilter} />
      <PagedList
        query={customersQuery}
        emptyState={emptyState}
        renderRow={customer => (
          <CustomerRow
            customer={customer}
            isSelected={customer.id === selectedId}
            onPress={() => selectCustomer(customer.id)}
          />
        )}
      />
    </ListDetailScreen>
  );
}
