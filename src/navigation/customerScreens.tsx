import {AddCustomerScreen, EditCustomerScreen} from '../screens/customers/CustomerFormScreens';
import {CustomersScreen} from '../screens/customers/CustomersScreen';
import {SECTION_OPTIONS, Stack} from './Stack';

export type CustomerRoutes = {
  Customers: {customerId?: string} | undefined;
  AddCustomer: undefined;
  EditCustomer: {customerId: string};
};

export const customerScreens = (
  <>
    <Stack.Screen name="Customers" component={CustomersScreen} options={SECTION_OPTIONS} />
    <Stack.Screen name="AddCustomer" component={AddCustomerScreen} />
    <Stack.Screen name="EditCustomer" component={EditCustomerScreen} />
  </>
);
