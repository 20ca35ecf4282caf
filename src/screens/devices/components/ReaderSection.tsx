import {useState} from 'react';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {FormSection} from '../../../components/form/FormLayout';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import type {TerminalSettings} from '../../../features/devices/devicesSlice';
import {disconnectTerminal} from '../../../features/devices/deviceThunks';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCardTerminal} from '../../../hooks/useCardReader';
import {useFormatters} from '../../../hooks/useFormatters';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useToast} from '../../../hooks/useToast';
import type {CardTerminal} from '../../../services/cardReader/CardReader';
import {formatAddress} from '../addressForm';
import {useReaderAvailability} from '../useReaderAvailability';
import {ConnectReaderSheet} from './ConnectReaderSheet';

function ConnectedReader({terminal, settings}: {terminal: CardTerminal; settings: TerminalSettings}) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {formatMoney} = useFormatters();
  const {availability, checkReader} = useReaderAvailability(terminal);
  const [openSheet, setOpenSheet] = useState<'endOfDay' | 'disconnect' | null>(null);
  const testAction = useAsyncAction(async () => {
    if ((await checkReader()).isAvailable) showToast('The card reader is ready');
  });

  async function runEndOfDay() {
    const {total} = await terminal.runEndOfDay();
    showToast(total === null ? 'End of day done' : `End of day done: ${formatMoney(total)} sent to the bank`);
  }

  return (
    <>
      <ListRow
        isFlush
        title={formatAddress(settings.address)}
        subtitle={`Terminal ${settings.terminalId}`}
        leading={<IconTile icon="contactless-payment" tone="primary" size={48} />}
        trailing={
          availability ? (
            <Badge
              label={availability.isAvailable ? 'Ready' : 'Not ready'}
              tone={availability.isAvailable ? 'success' : 'warning'}
            />
          ) : (
            <Badge label="Checking…" />
          )
        }
      />
      {availability?.isAvailable === false && <Banner tone="warning" message={availability.message} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tinted"
          className="grow"
          label="Test reader"
          isLoading={testAction.isRunning}
          onPress={testAction.runAction}
        />
        <Button variant="secondary" className="grow" label="End of day" onPress={() => setOpenSheet('endOfDay')} />
        <Button
          variant="secondary"
          className="grow"
          label="Use a standalone machine"
          onPress={() => setOpenSheet('disconnect')}
        />
      </View>
      {openSheet === 'endOfDay' && (
        <ConfirmSheet
          title="Run end of day?"
          message="The reader sends today’s card payments to the bank and prints its totals. It can take a minute."
          confirmLabel="Run end of day"
          onConfirm={runEndOfDay}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'disconnect' && (
        <ConfirmSheet
          title="Use a standalone machine?"
          message="This till stops sending amounts to the reader. Staff key them into a card machine instead."
          confirmLabel="Disconnect"
          isDestructive
          onConfirm={() => dispatch(disconnectTerminal())}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

export function ReaderSection() {
  const terminal = useCardTerminal();
  const settings = useAppSelector(state => state.devices.terminal);
  const offlineReason = useOfflineReason();
  const [isConnecting, setIsConnecting] = useState(false);
  return (
    <FormSection title="Card payments">
      {terminal && settings ? (
        <ConnectedReader terminal={terminal} settings={settings} />
      ) : (
        <>
          <ListRow
            isFlush
            title="Standalone card machine"
            subtitle="Key the amount into any machine, then confirm it here."
            leading={<IconTile icon="credit-card-outline" tone="primary" size={48} />}
          />
          <Button
            variant="tinted"
            label="Connect a card reader"
            disabledReason={offlineReason}
            onPress={() => setIsConnecting(true)}
          />
        </>
      )}
      {isConnecting && <ConnectReaderSheet onClose={() => setIsConnecting(false)} />}
    </FormSection>
  );
}
