import {View} from 'react-native';
import {sumBy} from '#domain/money';
import {Icon} from '../../../components/Icon';
import {StatTile} from '../../../components/StatTile';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useListOpenOrderLinesQuery} from '../../../services/api';
import {formatCopies, formatNumber, joinDetails} from '../../../utils/text';

export function OnOrderTile({titleId}: {titleId: string}) {
  const sentLines = useListOpenOrderLinesQuery({id: titleId}).currentData?.items.filter(
    line => line.status !== 'draft',
  );
  return (
    <StatTile label="On order" value={sentLines ? formatNumber(sumBy(sentLines, line => line.qtyOutstanding)) : '–'} />
  );
}

/** Says which orders include a title, and when they are due. Without any, it shows `emptyMessage`, if given. */
export function OpenOrderList({titleId, emptyMessage}: {titleId: string; emptyMessage?: string}) {
  const {formatDate} = useFormatters();
  const lines = useListOpenOrderLinesQuery({id: titleId}).currentData?.items;
  if (!lines) return null;
  if (lines.length === 0) return emptyMessage ? <Text color="textSecondary">{emptyMessage}</Text> : null;
  return (
    <View className="gap-1.5">
      {lines.map(({purchaseOrderId, number, supplierName, dueDate, qtyOutstanding}) => (
        <View key={purchaseOrderId} className="flex-row items-center gap-2">
          <Icon name="truck-outline" size={18} color="primaryText" />
          <Text variant="footnote" color="textSecondary" className="flex-1">
            {joinDetails(
              `${formatCopies(qtyOutstanding)} ${dueDate ? `due ${formatDate(dueDate)}` : 'on a draft'}`,
              supplierName,
              `Order ${number}`,
            )}
          </Text>
        </View>
      ))}
    </View>
  );
}
