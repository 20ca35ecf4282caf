import type {ReceiptSale} from '#domain/receipt';
import {PaymentScreen} from '../screens/payment/PaymentScreen';
import {ReceiptScreen} from '../screens/payment/ReceiptScreen';
import {BasketScreen} from '../screens/till/BasketScreen';
import {ScanScreen} from '../screens/till/ScanScreen';
import {TillScreen} from '../screens/till/TillScreen';
import {SECTION_OPTIONS, Stack} from './Stack';

export type TillRoutes = {
  Till: undefined;
  Basket: undefined;
  Scan: undefined;
  Payment: undefined;
  Receipt: {sale: ReceiptSale};
};

export const tillScreens = (
  <>
    <Stack.Screen name="Till" component={TillScreen} options={SECTION_OPTIONS} />
    <Stack.Screen name="Basket" component={BasketScreen} />
    <Stack.Screen name="Scan" component={ScanScreen} />
    <Stack.Screen name="Payment" component={PaymentScreen} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} options={{animation: 'fade'}} />
  </>
);
