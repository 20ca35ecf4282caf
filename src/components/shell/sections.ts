import {CommonActions, useNavigation, useNavigationState} from '@react-navigation/native';
import type {Permission} from '#domain/permissions';
import {usePermissionCheck} from '../../hooks/useSession';
import type {RootStackParamList, RouteName} from '../../navigation/types';
import type {IconName} from '../Icon';
import {SETTINGS_ENTRIES} from './SettingsList';

export interface Section {
  route: RouteName;
  label: string;
  icon: IconName;
  permission: Permission;
}

const SECTIONS: Section[] = [
  {route: 'Till', label: 'Till', icon: 'cash-register', permission: 'sales:write'},
  {route: 'Sales', label: 'Sales', icon: 'receipt-text-outline', permission: 'sales:write'},
  {route: 'Inventory', label: 'Inventory', icon: 'bookshelf', permission: 'shop:read'},
  {route: 'Ordering', label: 'Ordering', icon: 'truck-outline', permission: 'ordering:write'},
  {route: 'Returns', label: 'Returns', icon: 'keyboard-return', permission: 'returns:write'},
  {route: 'Customers', label: 'Customers', icon: 'account-multiple-outline', permission: 'customers:write'},
  {route: 'Online', label: 'Online', icon: 'web', permission: 'webOrders:write'},
  {route: 'Reports', label: 'Reports', icon: 'chart-bar', permission: 'reports:read'},
  {route: 'Settings', label: 'Settings', icon: 'cog-outline', permission: 'shop:read'},
];

/** A settings page belongs to Settings, whichever section opened it. */
function getActiveRoute(routes: readonly {name: string}[]): RouteName {
  if (SETTINGS_ENTRIES.some(entry => entry.route === routes.at(-1)?.name)) return 'Settings';
  return SECTIONS.find(section => section.route === routes[1]?.name)?.route ?? 'Till';
}

/** The sections that the current role may open. The Till is the stack's root, and any other section lies directly on it. */
export function useSections() {
  const navigation = useNavigation();
  const isPermitted = usePermissionCheck();
  const activeRoute = useNavigationState(state => getActiveRoute(state.routes));

  function openSection<Name extends RouteName>(route: Name, params?: RootStackParamList[Name]) {
    navigation.dispatch(state => {
      const routes = [...state.routes.slice(0, 1), ...(route === 'Till' ? [] : [{name: route, params}])];
      return CommonActions.reset({...state, index: routes.length - 1, routes});
    });
  }

  return {
    sections: SECTIONS.filter(section => isPermitted(section.permission)),
    activeRoute,
    openSection,
  };
}
