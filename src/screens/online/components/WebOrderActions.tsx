import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {isActionAllowed} from '#domain/web-orders';
import {Button} from '../../../components/Button';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useShop} from '../../../hooks/useSession';
import {useShareFile} from '../../../hooks/useShareFile';
import type {WebOrder} from '../../../services/api';
import {createPackingSlipPdf} from '../../../services/documents/packingSlipPdf';
import {useWebOrderSteps} from '../useWebOrderSteps';
import {CancelOrderSheet, ShipOrderSheet} from './WebOrderSheets';

/** The order's actions, fixed below its detail. The next step is the main button. */
export function WebOrderActions({order}: {order: WebOrder}) {
  const navigation = useNavigation();
  const shop = useShop();
  const offlineReason = useOfflineReason();
  const [openSheet, setOpenSheet] = useState<'ship' | 'cancel' | null>(null);
  const {steps, runningAction} = useWebOrderSteps(order, () => setOpenSheet('ship'));
  const packingSlip = useShareFile(files => createPackingSlipPdf(files, shop, order));
  const closeSheet = () => setOpenSheet(null);
  const {saleId, status} = order;
  const [nextStep, ...laterSteps] = steps;

  if (status === 'cancelled') return null;
  return (
    <View className="gap-2 border-t border-border px-6 py-4">
      <View className="flex-row flex-wrap gap-2">
        {status !== 'new' && (
          <Button
            variant="secondary"
            className="grow"
            icon="printer-outline"
            label="Packing slip"
            isLoading={packingSlip.isRunning}
            onPress={packingSlip.runAction}
          />
        )}
        {saleId && (
          <Button
            variant="secondary"
            className="grow"
            icon="receipt-text-outline"
            label="View sale"
            onPress={() => navigation.navigate('Sales', {saleId})}
          />
        )}
        {isActionAllowed(order, 'cancel') && (
          <Button
            variant="secondary"
            className="grow"
            icon="cancel"
            label="Cancel order"
            isDisabled={Boolean(offlineReason)}
            disabledReason={nextStep ? undefined : offlineReason}
            onPress={() => setOpenSheet('cancel')}
          />
        )}
      </View>
      {laterSteps.map(({action, ...step}) => (
        <Button
          key={action}
          {...step}
          variant="tinted"
          isLoading={runningAction === action}
          isDisabled={Boolean(offlineReason)}
        />
      ))}
      {nextStep && (
        <Button
          size="large"
          icon={nextStep.icon}
          label={nextStep.label}
          isLoading={runningAction === nextStep.action}
          disabledReason={offlineReason}
          onPress={nextStep.onPress}
        />
      )}
      {openSheet === 'ship' && <ShipOrderSheet order={order} onClose={closeSheet} />}
      {openSheet === 'cancel' && <CancelOrderSheet order={order} onClose={closeSheet} />}
    </View>
  );
}
