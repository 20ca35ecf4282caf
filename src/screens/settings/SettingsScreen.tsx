import {StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {Screen} from '../../components/shell/Screen';
import {SettingsList, useSettingsEntries} from '../../components/shell/SettingsList';
import {useLayout} from '../../hooks/useLayout';
import type {RouteProps} from '../../navigation/types';

/** The list of settings pages. Where a page shows that list beside it, the first page opens at once. */
export function SettingsScreen({navigation}: RouteProps<'Settings'>) {
  const {isWide} = useLayout();
  const firstRoute = useSettingsEntries()[0]?.route;
  useEffect(() => {
    if (isWide && firstRoute && navigation.isFocused()) navigation.dispatch(StackActions.push(firstRoute));
  }, [isWide, firstRoute, navigation]);

  return (
    <Screen title="Settings">
      <SettingsList onSelect={route => navigation.dispatch(StackActions.push(route))} />
    </Screen>
  );
}
