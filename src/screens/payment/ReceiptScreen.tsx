import {skipToken} from '@reduxjs/toolkit/query';
import {ScrollView, View} from 'react-native';
import {buildReceipt, calculateChange} from '#domain/receipt';
import {Button} from '../../components/Button';
import {ReceiptActions} from '../../components/ReceiptActions';
import {ReceiptCard} from '../../components/ReceiptCard';
import {OutcomeSummary} from '../../components/receipts/OutcomeSummary';
import {SaleReceiptOptions} from '../../components/receipts/SaleReceiptOptions';
import {HardwareScanner} from '../../components/scanner/HardwareScanner';
import {Pane} from '../../components/shell/Pane';
import {useFormatters} from '../../hooks/useFormatters';
import {useLayout} from '../../hooks/useLayout';
import {useSaleQueue} from '../../hooks/useSaleQueue';
import {useScanToBasket} from '../../hooks/useScanToBasket';
import {useShop} from '../../hooks/useSession';
import type {RouteProps} from '../../navigation/types';
import {useGetCustomerQuery} from '../../services/api';
import {useAutomaticPrint} from './useAutomaticPrint';

export function ReceiptScreen({navigation, route}: RouteProps<'Receipt'>) {
  const shop = useShop();
  const {isWide} = useLayout();
  const {formatDateTime} = useFormatters();
  const scanToBasket = useScanToBasket();
  const {lastSyncedSale} = useSaleQueue();
  const isSynced = lastSyncedSale?.clientId === route.params.sale.clientId && lastSyncedSale.status === 'paid';
  const sale = isSynced ? lastSyncedSale : route.params.sale;
  const {data: customer} = useGetCustomerQuery(sale.customerId ? {id: sale.customerId} : skipToken);
  const receipt = buildReceipt(sale, shop, formatDateTime(sale.createdAt));
  // Change from an earlier part of a split has already been handed over.
  const change = calculateChange(route.params.sale.payments.slice(-1));
  useAutomaticPrint(receipt, sale.receiptNo !== null);

  function startSaleWithScan(code: string) {
    navigation.popToTop();
    scanToBasket(code);
  }

  const outcome =
    change > 0 ? (
      <OutcomeSummary label="Change due" value={change} />
    ) : (
      <OutcomeSummary label="No change due" value="Paid" />
    );
  const actions = (
    <View className="gap-3">
      <ReceiptActions receipt={receipt} />
      <SaleReceiptOptions receipt={receipt} saleClientId={sale.clientId} customerEmail={customer?.email} />
      <Button size="large" label="New sale" onPress={() => navigation.popToTop()} />
    </View>
  );

  return (
    <Pane className="flex-1 bg-background">
      <View
        className={`w-full flex-1 self-center px-4 ${isWide ? 'max-w-[940px] flex-row gap-16' : 'max-w-[520px] pb-4'}`}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="flex-1"
          contentContainerClassName="grow justify-center gap-4 py-6">
          {!isWide && outcome}
          <ReceiptCard receipt={receipt} />
        </ScrollView>
        <View className={isWide ? 'flex-1 justify-center gap-10' : 'pt-2'}>
          {isWide && outcome}
          {actions}
        </View>
      </View>
      <HardwareScanner onScan={startSaleWithScan} />
    </Pane>
  );
}
