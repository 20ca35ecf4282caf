import {ScrollView, View} from 'react-native';
import {Pane} from '../../components/shell/Pane';
import {useShopSync} from '../../context/ShopSyncContext';
import {selectBasketTotals} from '../../features/basket/basketSelectors';
import {completeCashSale} from '../../features/checkout/completeCashSale';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useLayout} from '../../hooks/useLayout';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {RouteProps} from '../../navigation/types';
import {CashTender} from './components/CashTender';
import {PaymentSummary} from './components/PaymentSummary';

export function PaymentScreen({navigation}: RouteProps<'Payment'>) {
  const dispatch = useAppDispatch();
  const shopSync = useShopSync();
  const {isWide} = useLayout();
  const {total} = useAppSelector(selectBasketTotals);
  const cashAction = useAsyncAction(async (tendered: number) => {
    const sale = await dispatch(completeCashSale(tendered, shopSync));
    navigation.reset({
      index: 1,
      routes: [
        {name: 'Till', key: navigation.getState().routes[0]?.key},
        {name: 'Receipt', params: {sale}},
      ],
    });
  });

  return (
    <View className={`flex-1 bg-background ${isWide ? 'flex-row' : ''}`}>
      <PaymentSummary amountDue={total} onBack={() => navigation.goBack()} />
      <Pane className="flex-1">
        <ScrollView contentContainerClassName="grow justify-center p-4">
          <View className="w-full max-w-[664px] gap-4 self-center">
            <CashTender amountDue={total} isSubmitting={cashAction.isRunning} onSubmit={cashAction.runAction} />
          </View>
        </ScrollView>
      </Pane>
    </View>
  );
}
