import {SettingsPage} from '../../components/shell/SettingsPage';

export function SyncScreen() {
  return <SettingsPage route="Sync">{null}</SettingsPage>;
}
