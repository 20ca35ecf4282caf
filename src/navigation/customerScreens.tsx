import {CustomersScreen} from '../screens/customers/CustomersScreen';
import {SECTION_OPTIONS, Stack} from './Stack';

export type CustomerRoutes = {
  Customers: undefined;
};

export const customerScreens = (
  <>
    <Stack.Screen name="Customers" component={CustomersScreen} options={SECTION_OPTIONS} />
  </>
);
