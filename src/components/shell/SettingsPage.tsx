import {StackActions, useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import type {RouteName} from '../../navigation/types';
import {Header} from './Header';
import {Pane} from './Pane';
import {Screen, type ScreenProps} from './Screen';
import {SETTINGS_ENTRIES, SettingsList} from './SettingsList';

interface SettingsPageProps extends Pick<ScreenProps, 'actions' | 'children'> {
  route: RouteName;
}

/** The frame of one of `SETTINGS_ENTRIES`, with the list of the others beside it where that fits. */
export function SettingsPage({route, actions, children}: SettingsPageProps) {
  const navigation = useNavigation();
  const {isWide} = useLayout();
  const listPane = (
    <Pane className="w-[350px]">
      <View className="flex-1 gap-3 pl-6 pt-4">
        <Header title="Settings" />
        <SettingsList
          activeRoute={route}
          onSelect={nextRoute => navigation.dispatch(StackActions.replace(nextRoute))}
        />
      </View>
    </Pane>
  );
  return (
    <Screen
      isNarrow
      title={SETTINGS_ENTRIES.find(entry => entry.route === route)?.title ?? ''}
      actions={actions}
      onBack={isWide ? undefined : () => navigation.goBack()}
      leadingPane={isWide && listPane}>
      {children}
    </Screen>
  );
}
