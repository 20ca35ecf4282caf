import {DevicesScreen} from '../screens/devices/DevicesScreen';
import {SECTION_OPTIONS, Stack} from './Stack';

export type DeviceRoutes = {
  Devices: undefined;
};

export const deviceScreens = (
  <>
    <Stack.Screen name="Devices" component={DevicesScreen} options={SECTION_OPTIONS} />
  </>
);
