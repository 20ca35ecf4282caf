import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import type {WebOrderSummary} from '../../../services/api';
import {formatCount, joinDetails} from '../../../utils/text';
import {getFulfilmentLabel, STATUS_BADGES} from '../webOrderDisplay';

interface WebOrderRowProps {
  order: WebOrderSummary;
  isSelected: boolean;
  onPress: () => void;
}

export function WebOrderRow({order, isSelected, onPress}: WebOrderRowProps) {
  const {isWide, isPhone} = useLayout();
  const {formatRelativeTime} = useFormatters();
  const fulfilmentIcon = order.fulfilment === 'ship' ? 'truck-fast-outline' : 'storefront-outline';
  return (
    <ListRow
      title={joinDetails(order.shopperName, `#${order.number}`)}
      subtitle={joinDetails(
        getFulfilmentLabel(order),
        formatRelativeTime(order.createdAt),
        !isPhone && `${formatCount(order.itemCount, 'item')}: ${order.titles.join(', ')}`,
      )}
      leading={
        order.needsAttention ? (
          <IconTile icon="alert-circle-outline" tone="danger" size={44} />
        ) : (
          <IconTile icon={fulfilmentIcon} size={44} />
        )
      }
      trailing={
        <View className={isWide ? 'flex-row items-center gap-3' : 'flex-col-reverse items-end gap-1'}>
          <Badge {...STATUS_BADGES[order.status]} />
          <Money amount={order.total} className="min-w-16 text-right" />
        </View>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
