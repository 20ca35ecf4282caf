import {QueryView} from '../../components/QueryView';
import {SettingsPage} from '../../components/shell/SettingsPage';
import {useGetWebsiteSettingsQuery} from '../../services/api';
import {WebsiteForm} from './components/WebsiteForm';

export function WebsiteSettingsScreen() {
  const settingsQuery = useGetWebsiteSettingsQuery();
  return (
    <SettingsPage route="WebsiteSettings">
      <QueryView query={settingsQuery}>{settings => <WebsiteForm settings={settings} />}</QueryView>
    </SettingsPage>
  );
}
