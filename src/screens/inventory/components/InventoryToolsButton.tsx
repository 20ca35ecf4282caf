import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon, type IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {useLayout} from '../../../hooks/useLayout';
import {usePermission} from '../../../hooks/useSession';

/** Opens a menu of the tasks that concern many titles at once. */
export function InventoryToolsButton({onPickForWeb}: {onPickForWeb: () => void}) {
  const navigation = useNavigation();
  const {isPhone} = useLayout();
  const canImport = usePermission('data:import');
  const canPublish = usePermission('website:write');
  const [isOpen, setIsOpen] = useState(false);

  function renderTool(icon: IconName, title: string, subtitle: string, openTool: () => void) {
    return (
      <ListRow
        isFlush
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} tone="primary" />}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
        onPress={() => {
          setIsOpen(false);
          openTool();
        }}
      />
    );
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="dots-horizontal"
        label="Tools"
        isIconOnly={isPhone}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Inventory tools" onClose={() => setIsOpen(false)}>
          <View className="gap-1">
            {renderTool('clipboard-check-outline', 'Stocktake', 'Count one location or the whole shop', () =>
              navigation.navigate('Stocktakes'),
            )}
            {canImport &&
              renderTool('tray-arrow-down', 'Import titles', 'From a spreadsheet or your old till', () =>
                navigation.navigate('Import', {kind: 'titles'}),
              )}
            {canPublish &&
              renderTool('web', 'Choose titles for the website', 'Show or hide many at once', onPickForWeb)}
          </View>
        </Sheet>
      )}
    </>
  );
}
