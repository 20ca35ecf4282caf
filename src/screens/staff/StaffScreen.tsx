import {SettingsPage} from '../../components/shell/SettingsPage';

export function StaffScreen() {
  return <SettingsPage route="Staff">{null}</SettingsPage>;
}
