import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Skeleton} from '../../../components/Skeleton';
import {useServices} from '../../../context/ServicesContext';
import type {Bluetooth, BluetoothState, PairedDevice} from '../../../platform/Transport';

interface PairedDevices {
  state: BluetoothState;
  devices: PairedDevice[];
}

const EMPTY_STATES = {
  denied: {
    icon: 'bluetooth-off',
    title: 'Bluetooth isn’t allowed',
    message: 'Allow Deckle to use “Nearby devices” in Settings.',
  },
  off: {icon: 'bluetooth-off', title: 'Bluetooth is off', message: 'Turn it on, then come back here.'},
  ready: {
    icon: 'bluetooth',
    title: 'Nothing is paired yet',
    message: 'Pair the device in Bluetooth settings, then come back here.',
  },
} as const;

async function loadPairedDevices(bluetooth: Bluetooth, isPromptAllowed: boolean): Promise<PairedDevices> {
  const state = await (isPromptAllowed ? bluetooth.requestState() : bluetooth.checkState());
  return {state, devices: state === 'ready' ? await bluetooth.listPairedDevices() : []};
}

interface PairedDeviceListProps {
  bluetooth: Bluetooth;
  selectedAddress: string;
  onSelect: (device: PairedDevice) => void;
}

export function PairedDeviceList({bluetooth, selectedAddress, onSelect}: PairedDeviceListProps) {
  const {openSystemSettings} = useServices();
  const [paired, setPaired] = useState<PairedDevices>();

  useEffect(() => {
    const refreshDevices = (isPromptAllowed: boolean) =>
      loadPairedDevices(bluetooth, isPromptAllowed).then(setPaired, () => setPaired({state: 'off', devices: []}));
    void refreshDevices(true);
    // The permission prompt itself leaves and re-enters the app, so prompting here would loop.
    const subscription = AppState.addEventListener('change', state => state === 'active' && void refreshDevices(false));
    return () => subscription.remove();
  }, [bluetooth]);

  if (!paired) return <Skeleton rowCount={2} />;
  if (paired.devices.length === 0) {
    return (
      <EmptyState {...EMPTY_STATES[paired.state]}>
        <Button
          variant="tinted"
          label="Open Settings"
          onPress={paired.state === 'denied' ? openSystemSettings : bluetooth.openSettings}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Card>
        {paired.devices.map(device => (
          <ListRow
            key={device.address}
            title={device.name}
            subtitle={device.address}
            leading={<IconTile icon="bluetooth" />}
            trailing={device.address === selectedAddress && <Icon name="check" color="primaryText" />}
            isSelected={device.address === selectedAddress}
            onPress={() => onSelect(device)}
          />
        ))}
      </Card>
      <Button variant="ghost" label="Pair another device" onPress={bluetooth.openSettings} />
    </>
  );
}
