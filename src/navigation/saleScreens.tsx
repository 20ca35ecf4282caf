import {CashUpScreen} from '../screens/cashUp/CashUpScreen';
import {NewReturnScreen} from '../screens/returns/NewReturnScreen';
import {RefundScreen} from '../screens/returns/RefundScreen';
import {ReturnsScreen} from '../screens/returns/ReturnsScreen';
import {SalesScreen} from '../screens/sales/SalesScreen';
import type {SaleReturn} from '../services/api';
import {SECTION_OPTIONS, Stack} from './Stack';

export type SaleRoutes = {
  Sales: {saleId?: string} | undefined;
  CashUp: undefined;
  Returns: {returnId?: string} | undefined;
  NewReturn: {saleId: string};
  /** Pays out a return that was just recorded. */
  Refund: {saleReturn: SaleReturn};
};

export const saleScreens = (
  <>
    <Stack.Screen name="Sales" component={SalesScreen} options={SECTION_OPTIONS} />
    <Stack.Screen name="CashUp" component={CashUpScreen} />
    <Stack.Screen name="Returns" component={ReturnsScreen} options={SECTION_OPTIONS} />
    <Stack.Screen name="NewReturn" component={NewReturnScreen} />
    <Stack.Screen name="Refund" component={RefundScreen} options={{animation: 'fade'}} />
  </>
);
