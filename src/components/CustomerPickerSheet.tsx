import {useState} from 'react';
import {contactFormSchema} from '../features/customers/customerForm';
import {useCustomerPages} from '../features/customers/useCustomerPages';
import {useAppForm} from '../hooks/useAppForm';
import {useClientId} from '../hooks/useClientId';
import {useDebouncedValue} from '../hooks/useDebouncedValue';
import {useOfflineReason} from '../hooks/useOfflineReason';
import {useCreateCustomerMutation, type Customer} from '../services/api';
import {Button} from './Button';
import {CustomerRow} from './CustomerRow';
import {EmptyState} from './EmptyState';
import {FormTextField} from './form/FormFields';
import {FormSheet} from './form/FormSheet';
import {PagedList} from './PagedList';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';

interface CustomerPickerSheetProps {
  /** Receives the chosen or created customer. The sheet then calls `onClose`. */
  onSelect: (customer: Customer) => void;
  onClose: () => void;
}

/** Returns a new customer's details, with `query` in the field that it resembles. */
function getDefaultContact(query: string) {
  const blankContact = {name: '', email: '', phone: ''};
  if (query.includes('@')) return {...blankContact, email: query};
  return /^[\d\s+()-]+$/.test(query) ? {...blankContact, phone: query} : {...blankContact, name: query};
}

function NewCustomerSheet({query, onSelect, onClose}: CustomerPickerSheetProps & {query: string}) {
  const clientId = useClientId();
  const [createCustomer] = useCreateCustomerMutation();
  const {control, ...formStatus} = useAppForm({
    schema: contactFormSchema,
    defaultValues: getDefaultContact(query),
    onSubmit: async values => onSelect(await createCustomer({createCustomerBody: {...values, clientId}}).unwrap()),
  });
  return (
    <FormSheet title="New customer" onClose={onClose} form={formStatus} submitLabel="Add customer">
      <FormTextField control={control} name="name" kind="name" label="Name" autoFocus />
      <FormTextField control={control} name="email" kind="email" label="E-mail (optional)" />
      <FormTextField control={control} name="phone" kind="phone" label="Phone (optional)" />
    </FormSheet>
  );
}

/** Finds a customer, or creates one. */
export function CustomerPickerSheet({onSelect, onClose}: CustomerPickerSheetProps) {
  const offlineReason = useOfflineReason();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const debouncedQuery = useDebouncedValue(query.trim());
  const customersQuery = useCustomerPages({q: debouncedQuery});

  function selectCustomer(customer: Customer) {
    onSelect(customer);
    onClose();
  }

  return (
    <Sheet
      hasList
      title="Choose a customer"
      onClose={onClose}
      footer={
        <Button
          variant="tinted"
          icon="account-plus-outline"
          label="New customer"
          disabledReason={offlineReason}
          onPress={() => setIsCreating(true)}
        />
      }>
      <SearchField autoFocus placeholder="Name, e-mail or phone" value={query} onChangeText={setQuery} />
      <PagedList
        query={customersQuery}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            tone="neutral"
            title={debouncedQuery === '' ? 'No customers yet' : 'No matches'}
            message="You can add them now."
          />
        }
        renderRow={customer => <CustomerRow customer={customer} onPress={() => selectCustomer(customer)} />}
      />
      {isCreating && (
        <NewCustomerSheet query={query.trim()} onSelect={selectCustomer} onClose={() => setIsCreating(false)} />
      )}
    </Sheet>
  );
}
