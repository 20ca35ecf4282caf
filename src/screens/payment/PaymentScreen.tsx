import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {ScrollView, View} from 'react-native';
import type {ReceiptSale} from '#domain/receipt';
import {calculatePaidAmount} from '#domain/sales';
import {Banner} from '../../components/Banner';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {HardwareScanner} from '../../components/scanner/HardwareScanner';
import {Pane} from '../../components/shell/Pane';
import {SyncBanner} from '../../components/shell/SyncBanner';
import {VoidSaleSheet} from '../../components/voids/VoidSaleSheet';
import {useShopSync} from '../../context/ShopSyncContext';
import {saleReceived} from '../../features/checkout/checkoutSlice';
import {discardUnpaidSale, finishPaidSale} from '../../features/checkout/checkoutThunks';
import {setSaleAside} from '../../features/checkout/setSaleAside';
import {useLayout} from '../../hooks/useLayout';
import {useOfflineReason} from '../../hooks/useOfflineReason';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {RouteProps} from '../../navigation/types';
import type {Sale} from '../../services/api';
import {PaymentSummary} from './components/PaymentSummary';
import {TenderPanel} from './components/TenderPanel';
import {UnconfirmedPayment} from './components/UnconfirmedPayment';
import {useCheckout} from './useCheckout';

export function PaymentScreen({navigation}: RouteProps<'Payment'>) {
  const dispatch = useAppDispatch();
  const shopSync = useShopSync();
  const {isWide} = useLayout();
  const isOffline = Boolean(useOfflineReason());
  const isReaderBusy = useAppSelector(state => state.cardPayments.activeIds.length > 0);
  const checkout = useCheckout(showReceipt);
  const {sale, amountDue, unresolvedPayment, isRunning} = checkout;
  const [openSheet, setOpenSheet] = useState<'cancel' | 'setAside' | null>(null);

  function resetNavigation(...routes: {name: 'Receipt'; params: {sale: ReceiptSale}}[]) {
    navigation.reset({
      index: routes.length,
      routes: [{name: 'Till', key: navigation.getState().routes[0]?.key}, ...routes],
    });
  }

  function showReceipt(receiptSale: ReceiptSale) {
    resetNavigation({name: 'Receipt', params: {sale: receiptSale}});
  }

  const finishSale = useEffectEvent(async () => {
    if (sale) showReceipt(await dispatch(finishPaidSale(sale)));
  });
  const isPaid = sale !== null && amountDue === 0 && !isRunning && !isReaderBusy;
  useEffect(() => {
    if (isPaid) void finishSale();
  }, [isPaid]);

  usePreventRemove(sale !== null || isRunning, ({data: {action}}) => {
    if (action.type === 'RESET') return navigation.dispatch(action);
    if (!sale || isRunning || amountDue === 0) return undefined;
    if (unresolvedPayment) return setOpenSheet('setAside');
    if (calculatePaidAmount(sale.payments) > 0) return setOpenSheet(isOffline ? 'setAside' : 'cancel');
    dispatch(discardUnpaidSale(sale.id));
    return navigation.dispatch(action);
  });

  function closeCancelSheet(latestSale: Sale) {
    setOpenSheet(null);
    dispatch(saleReceived(latestSale));
    if (latestSale.status === 'voided') resetNavigation();
  }

  async function leaveSale() {
    await dispatch(setSaleAside(shopSync));
    resetNavigation();
  }

  return (
    <View className={`flex-1 bg-background ${isWide ? 'flex-row' : ''}`}>
      <PaymentSummary amountDue={amountDue} sale={sale} onBack={() => navigation.goBack()} />
      <Pane className="flex-1">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName={`grow p-4 ${isWide ? 'pt-10' : ''}`}>
          <View className="w-full max-w-[664px] grow gap-3 self-center">
            <SyncBanner />
            <Banner message={checkout.failureMessage} />
            {unresolvedPayment && !isRunning ? (
              <UnconfirmedPayment
                payment={unresolvedPayment}
                onConfirm={checkout.confirmLastPayment}
                onSetAside={() => setOpenSheet('setAside')}
              />
            ) : (
              <TenderPanel checkout={checkout} />
            )}
          </View>
        </ScrollView>
      </Pane>
      <HardwareScanner />
      {checkout.cardSheet}
      {openSheet === 'cancel' && sale && <VoidSaleSheet sale={sale} onClose={closeCancelSheet} />}
      {openSheet === 'setAside' && (
        <ConfirmSheet
          title="Set this sale aside?"
          message="Everything paid so far is kept and recorded once the connection is back. The sale will wait in Sales under “Needs attention”, where you can cancel it and give the money back."
          confirmLabel="Set aside"
          cancelLabel="Keep paying"
          onConfirm={leaveSale}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}
