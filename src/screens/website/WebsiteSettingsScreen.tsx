import {SettingsPage} from '../../components/shell/SettingsPage';

export function WebsiteSettingsScreen() {
  return <SettingsPage route="WebsiteSettings">{null}</SettingsPage>;
}
