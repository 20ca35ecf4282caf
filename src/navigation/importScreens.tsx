import type {ImportKind} from '#domain/imports';
import {DataSettingsScreen} from '../screens/imports/DataSettingsScreen';
import {ImportScreen} from '../screens/imports/ImportScreen';
import {SECTION_OPTIONS, Stack} from './Stack';

export type ImportRoutes = {
  DataSettings: undefined;
  Import: {kind: ImportKind};
};

export const importScreens = (
  <>
    <Stack.Screen name="DataSettings" component={DataSettingsScreen} options={SECTION_OPTIONS} />
    <Stack.Screen name="Import" component={ImportScreen} />
  </>
);
