import {DataSettingsScreen} from '../screens/imports/DataSettingsScreen';
import {SECTION_OPTIONS, Stack} from './Stack';

export type ImportRoutes = {
  DataSettings: undefined;
};

export const importScreens = (
  <>
    <Stack.Screen name="DataSettings" component={DataSettingsScreen} options={SECTION_OPTIONS} />
  </>
);
