import {SettingsPage} from '../../components/shell/SettingsPage';

export function DataSettingsScreen() {
  return <SettingsPage route="DataSettings">{null}</SettingsPage>;
}
