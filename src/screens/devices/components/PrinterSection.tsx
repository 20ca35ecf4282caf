import {useState} from 'react';
import {View} from 'react-native';
import {buildReceipt, type Receipt, type ReceiptShop} from '#domain/receipt';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chip';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {FormSection} from '../../../components/form/FormLayout';
import {SwitchField} from '../../../components/form/SwitchField';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {useServices} from '../../../context/ServicesContext';
import {printerChanged, type PrinterSettings} from '../../../features/devices/devicesSlice';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useReceiptPrinter} from '../../../hooks/useReceiptPrinter';
import {useShop} from '../../../hooks/useSession';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useToast} from '../../../hooks/useToast';
import {encodeReset} from '../../../services/receiptPrinter/encodeReceipt';
import {sendToPrinter} from '../../../services/receiptPrinter/sendToPrinter';
import {formatAddress, type Connection} from '../addressForm';
import {ConnectDeviceSheet} from './ConnectDeviceSheet';

const RAW_PRINT_PORT = 9100;
const PAPER_OPTIONS = [
  {value: 80, label: '80 mm paper'},
  {value: 58, label: '58 mm paper'},
] as const;

function buildTestReceipt(shop: ReceiptShop): Receipt {
  const line = {title: 'Les Misérables', qty: 1, discountPct: 0, taxRatePct: 0, lineTotal: 0};
  const sale = {clientId: '', receiptNo: 0, createdAt: '', lines: [line], payments: []};
  return {...buildReceipt(sale, shop, ''), heading: 'Test page, not a receipt'};
}

function ConnectedPrinter({printer}: {printer: PrinterSettings}) {
  const dispatch = useAppDispatch();
  const shop = useShop();
  const showToast = useToast();
  const {printReceipt, openCashDrawer} = useReceiptPrinter();
  const [isRemoving, setIsRemoving] = useState(false);
  const updatePrinter = (changes: Partial<PrinterSettings>) => dispatch(printerChanged({...printer, ...changes}));
  const drawerAction = useAsyncAction(openCashDrawer);
  const testAction = useAsyncAction(async () => {
    if (await printReceipt(buildTestReceipt(shop))) showToast('Test page sent');
  });

  return (
    <>
      <ListRow
        isFlush
        title={formatAddress(printer.address)}
        subtitle={printer.address.kind === 'tcp' ? 'On the network' : 'Bluetooth'}
        leading={<IconTile icon="printer-pos-outline" tone="primary" size={48} />}
      />
      <ChipGroup
        options={PAPER_OPTIONS}
        value={printer.paperWidthMm}
        onChange={paperWidthMm => updatePrinter({paperWidthMm})}
      />
      <SwitchField
        label="Print every sale"
        hint="Otherwise, tap Print when a customer wants a receipt."
        value={printer.printsEverySale}
        onChange={printsEverySale => updatePrinter({printsEverySale})}
      />
      <SwitchField
        label="Cash drawer"
        hint="Plugged into the printer. It opens when cash changes hands."
        value={printer.hasCashDrawer}
        onChange={hasCashDrawer => updatePrinter({hasCashDrawer})}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tinted"
          className="grow"
          label="Print a test page"
          isLoading={testAction.isRunning}
          onPress={testAction.runAction}
        />
        {printer.hasCashDrawer && (
          <Button
            variant="secondary"
            className="grow"
            label="Open drawer"
            isLoading={drawerAction.isRunning}
            onPress={drawerAction.runAction}
          />
        )}
        <Button variant="secondary" className="grow" label="Remove printer" onPress={() => setIsRemoving(true)} />
      </View>
      {isRemoving && (
        <ConfirmSheet
          title="Remove this printer?"
          message="Print will make a PDF of the receipt instead."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => dispatch(printerChanged(null))}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

export function PrinterSection() {
  const dispatch = useAppDispatch();
  const {openConnection} = useServices();
  const printer = useAppSelector(state => state.devices.printer);
  const [isConnecting, setIsConnecting] = useState(false);

  async function connectPrinter({address}: Connection) {
    await sendToPrinter(openConnection, address, encodeReset());
    dispatch(printerChanged({address, paperWidthMm: 80, printsEverySale: false, hasCashDrawer: false}));
  }

  return (
    <FormSection title="Receipt printer">
      {printer ? (
        <ConnectedPrinter printer={printer} />
      ) : (
        <>
          <ListRow
            isFlush
            title="No printer"
            subtitle="Print makes a PDF of the receipt."
            leading={<IconTile icon="printer-pos-outline" size={48} />}
          />
          <Button variant="tinted" label="Connect a printer" onPress={() => setIsConnecting(true)} />
        </>
      )}
      {isConnecting && (
        <ConnectDeviceSheet
          title="Connect a printer"
          subtitle="An ESC/POS receipt printer"
          defaultPort={RAW_PRINT_PORT}
          onConnect={connectPrinter}
          onClose={() => setIsConnecting(false)}
        />
      )}
    </FormSection>
  );
}
