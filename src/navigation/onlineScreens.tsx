import {OnlineScreen} from '../screens/online/OnlineScreen';
import {WebsiteSettingsScreen} from '../screens/website/WebsiteSettingsScreen';
import {SECTION_OPTIONS, Stack} from './Stack';

export type OnlineRoutes = {
  Online: {orderId?: string} | undefined;
  WebsiteSettings: undefined;
};

export const onlineScreens = (
  <>
    <Stack.Screen name="Online" component={OnlineScreen} options={SECTION_OPTIONS} />
    <Stack.Screen name="WebsiteSettings" component={WebsiteSettingsScreen} options={SECTION_OPTIONS} />
  </>
);
