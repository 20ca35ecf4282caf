import {OrderFormScreen} from '../screens/ordering/orders/OrderFormScreen';
import {OrderingScreen} from '../screens/ordering/OrderingScreen';
import {ReceiveScreen} from '../screens/ordering/receiving/ReceiveScreen';
import {EditSupplierReturnScreen, NewSupplierReturnScreen} from '../screens/ordering/returns/ReturnFormScreens';
import {SpecialOrderFormScreen} from '../screens/ordering/specialOrders/SpecialOrderFormScreen';
import {SECTION_OPTIONS, Stack} from './Stack';

export type OrderingTab = 'orders' | 'specialOrders' | 'returns' | 'suppliers';

export type OrderingRoutes = {
  Ordering: {tab?: OrderingTab; selectedId?: string} | undefined;
  /** Edits the draft `orderId`, or starts a new order. */
  OrderForm: {orderId?: string; supplierId?: string} | undefined;
  /** Without `orderId`, books in a delivery that has no order. */
  Receive: {orderId: string} | undefined;
  NewSupplierReturn: {lines: {titleId: string; qty: number}[]} | undefined;
  EditSupplierReturn: {returnId: string};
  SpecialOrderForm: {titleId: string} | undefined;
};

export const orderingScreens = (
  <>
    <Stack.Screen name="Ordering" component={OrderingScreen} options={SECTION_OPTIONS} />
    <Stack.Screen name="OrderForm" component={OrderFormScreen} />
    <Stack.Screen name="Receive" component={ReceiveScreen} />
    <Stack.Screen name="NewSupplierReturn" component={NewSupplierReturnScreen} />
    <Stack.Screen name="EditSupplierReturn" component={EditSupplierReturnScreen} />
    <Stack.Screen name="SpecialOrderForm" component={SpecialOrderFormScreen} />
  </>
);
