import {useState} from 'react';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/shell/Screen';
import type {CustomerFormOutput} from '../../features/customers/customerForm';
import {useClientId} from '../../hooks/useClientId';
import {useToast} from '../../hooks/useToast';
import type {RouteProps} from '../../navigation/types';
import {
  useCreateCustomerMutation,
  useGetCustomerQuery,
  useUpdateCustomerMutation,
  type Customer,
} from '../../services/api';
import {pickChangedFields} from '../../utils/pickChangedFields';
import {CustomerForm} from './components/CustomerForm';

export function AddCustomerScreen({navigation}: RouteProps<'AddCustomer'>) {
  const clientId = useClientId();
  const showToast = useToast();
  const [createCustomer] = useCreateCustomerMutation();

  async function saveCustomer(values: CustomerFormOutput) {
    const {id} = await createCustomer({createCustomerBody: {...values, clientId}}).unwrap();
    showToast('Customer added');
    navigation.popTo('Customers', {customerId: id});
  }

  return (
    <Screen title="Add customer" onBack={() => navigation.goBack()}>
      <CustomerForm onSubmit={saveCustomer} />
    </Screen>
  );
}

function EditCustomerForm({customer, onSaved}: {customer: Customer; onSaved: () => void}) {
  const showToast = useToast();
  const [original] = useState(customer);
  const [updateCustomer] = useUpdateCustomerMutation();

  async function saveCustomer({openingBalanceMinor: _openingBalance, ...values}: CustomerFormOutput) {
    await updateCustomer({id: customer.id, updateCustomerBody: pickChangedFields(values, original)}).unwrap();
    showToast('Customer saved');
    onSaved();
  }

  return <CustomerForm customer={original} onSubmit={saveCustomer} />;
}

export function EditCustomerScreen({navigation, route}: RouteProps<'EditCustomer'>) {
  const customerQuery = useGetCustomerQuery({id: route.params.customerId});
  const goBack = () => navigation.goBack();
  return (
    <Screen title="Edit customer" onBack={goBack}>
      <QueryView query={customerQuery}>
        {customer => <EditCustomerForm customer={customer} onSaved={goBack} />}
      </QueryView>
    </Screen>
  );
}
