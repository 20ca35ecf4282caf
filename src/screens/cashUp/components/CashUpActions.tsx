import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useReceiptPrinter} from '../../../hooks/useReceiptPrinter';
import {useAppSelector} from '../../../hooks/useStore';
import type {CashUp} from '../../../services/api';
import {CashMovementSheet} from './CashMovementSheet';
import {CloseCashUpSheet} from './CloseCashUpSheet';

export function CashUpActions({cashUp}: {cashUp: CashUp}) {
  const offlineReason = useOfflineReason();
  const {openCashDrawer} = useReceiptPrinter();
  const hasCashDrawer = useAppSelector(state => state.devices.printer?.hasCashDrawer);
  const [openSheet, setOpenSheet] = useState<'in' | 'out' | 'close' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          className="flex-1"
          icon="cash-plus"
          label="Pay in"
          isDisabled={Boolean(offlineReason)}
          onPress={() => setOpenSheet('in')}
        />
        <Button
          variant="secondary"
          className="flex-1"
          icon="cash-minus"
          label="Pay out"
          isDisabled={Boolean(offlineReason)}
          onPress={() => setOpenSheet('out')}
        />
      </View>
      <Button label="Count and close" disabledReason={offlineReason} onPress={() => setOpenSheet('close')} />
      {hasCashDrawer && <Button variant="ghost" label="Open the drawer" onPress={openCashDrawer} />}
      {(openSheet === 'in' || openSheet === 'out') && (
        <CashMovementSheet cashUpId={cashUp.id} direction={openSheet} onClose={closeSheet} />
      )}
      {openSheet === 'close' && <CloseCashUpSheet cashUp={cashUp} onClose={closeSheet} />}
    </View>
  );
}
