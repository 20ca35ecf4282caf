import type {Permission} from '#domain/permissions';
import {usePermissionCheck} from '../../hooks/useSession';
import type {RouteName} from '../../navigation/types';
import {CardList} from '../CardList';
import type {IconName} from '../Icon';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';

interface SettingsEntry {
  route: RouteName;
  title: string;
  description: string;
  icon: IconName;
  permission: Permission;
}

export const SETTINGS_ENTRIES: SettingsEntry[] = [
  {
    route: 'ShopSettings',
    title: 'Shop',
    description: 'Name, tax and receipts',
    icon: 'storefront-outline',
    permission: 'shop:write',
  },
  {
    route: 'Staff',
    title: 'Staff',
    description: 'People and roles',
    icon: 'account-key-outline',
    permission: 'staff:write',
  },
  {
    route: 'Devices',
    title: 'Devices',
    description: 'Card reader and printer',
    icon: 'contactless-payment',
    permission: 'sales:write',
  },
  {
    route: 'WebsiteSettings',
    title: 'Website',
    description: 'Hours and delivery',
    icon: 'web',
    permission: 'website:write',
  },
  {
    route: 'DataSettings',
    title: 'Import and export',
    description: 'Titles, customers, sales',
    icon: 'swap-vertical',
    permission: 'data:import',
  },
  {
    route: 'Sync',
    title: 'Sync',
    description: 'Sales waiting to be sent',
    icon: 'cloud-sync-outline',
    permission: 'sales:write',
  },
  {
    route: 'Appearance',
    title: 'Appearance',
    description: 'Light or dark',
    icon: 'theme-light-dark',
    permission: 'shop:read',
  },
];

export function useSettingsEntries(): SettingsEntry[] {
  const isPermitted = usePermissionCheck();
  return SETTINGS_ENTRIES.filter(entry => isPermitted(entry.permission));
}

export function SettingsList({activeRoute, onSelect}: {activeRoute?: RouteName; onSelect: (route: RouteName) => void}) {
  const entries = useSettingsEntries().map(entry => ({...entry, id: entry.route}));
  return (
    <CardList
      items={entries}
      renderRow={entry => (
        <ListRow
          title={entry.title}
          subtitle={entry.description}
          leading={<IconTile icon={entry.icon} tone="primary" />}
          isSelected={entry.route === activeRoute}
          onPress={() => onSelect(entry.route)}
        />
      )}
    />
  );
}
