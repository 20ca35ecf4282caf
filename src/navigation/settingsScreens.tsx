import {AppearanceScreen} from '../screens/settings/AppearanceScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {ShopSettingsScreen} from '../screens/settings/ShopSettingsScreen';
import {StaffScreen} from '../screens/staff/StaffScreen';
import {SyncScreen} from '../screens/sync/SyncScreen';
import {SECTION_OPTIONS, Stack} from './Stack';

export type SettingsRoutes = {
  Settings: undefined;
  ShopSettings: undefined;
  Staff: undefined;
  Sync: undefined;
  Appearance: undefined;
};

export const settingsScreens = (
  <Stack.Group screenOptions={SECTION_OPTIONS}>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ShopSettings" component={ShopSettingsScreen} />
    <Stack.Screen name="Staff" component={StaffScreen} />
    <Stack.Screen name="Sync" component={SyncScreen} />
    <Stack.Screen name="Appearance" component={AppearanceScreen} />
  </Stack.Group>
);
