import {SalesScreen} from '../screens/sales/SalesScreen';
import {ReturnsScreen} from '../screens/returns/ReturnsScreen';
import {SECTION_OPTIONS, Stack} from './Stack';

export type SaleRoutes = {
  Sales: undefined;
  Returns: undefined;
};

export const saleScreens = (
  <>
    <Stack.Screen name="Sales" component={SalesScreen} options={SECTION_OPTIONS} />
    <Stack.Screen name="Returns" component={ReturnsScreen} options={SECTION_OPTIONS} />
  </>
);
