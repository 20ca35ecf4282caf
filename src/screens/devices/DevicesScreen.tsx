import {SettingsPage} from '../../components/shell/SettingsPage';

export function DevicesScreen() {
  return <SettingsPage route="Devices">{null}</SettingsPage>;
}
