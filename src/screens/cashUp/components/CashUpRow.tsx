import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {useFormatters} from '../../../hooks/useFormatters';
import type {CashUp} from '../../../services/api';
import {joinDetails} from '../../../utils/text';
import {getVarianceBadge} from '../getVarianceBadge';

interface CashUpRowProps {
  cashUp: CashUp;
  isOwnTill: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function CashUpRow({cashUp, isOwnTill, isSelected, onPress}: CashUpRowProps) {
  const {formatMoney, formatRelativeTime} = useFormatters();
  return (
    <ListRow
      title={isOwnTill ? `${cashUp.tillName} (this till)` : cashUp.tillName}
      subtitle={joinDetails(formatRelativeTime(cashUp.openedAt), (cashUp.closedBy ?? cashUp.openedBy).name)}
      leading={<IconTile icon="cash-register" tone={cashUp.closedAt ? 'neutral' : 'primary'} />}
      trailing={
        <View className="items-end gap-0.5">
          <Money amount={cashUp.countedCash ?? cashUp.expectedCash} />
          <Badge {...getVarianceBadge(cashUp.variance, formatMoney)} />
        </View>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
