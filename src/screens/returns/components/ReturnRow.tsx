import {View} from 'react-native';
import {RETURN_REASON_LABELS} from '#domain/returns';
import {Badge} from '../../../components/Badge';
import {BookCover} from '../../../components/BookCover';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import type {SaleReturn} from '../../../services/api';
import {joinDetails} from '../../../utils/text';
import {summarizeTitles} from '../../sales/saleLabels';
import {REFUND_BADGES} from '../returnLabels';

interface ReturnRowProps {
  saleReturn: SaleReturn;
  isSelected?: boolean;
  onPress: () => void;
}

export function ReturnRow({saleReturn, isSelected, onPress}: ReturnRowProps) {
  const {formatRelativeTime} = useFormatters();
  const {number, lines, createdAt, customerName, total, reason, refundStatus} = saleReturn;
  const firstTitle = lines[0]?.title ?? '';
  return (
    <ListRow
      title={summarizeTitles(firstTitle, lines.length)}
      titleVariant="bookTitle"
      subtitle={joinDetails(`Return ${number}`, formatRelativeTime(createdAt), customerName)}
      leading={<BookCover book={{title: firstTitle}} width={34} />}
      trailing={
        <View className="items-end gap-0.5">
          <Money amount={total} />
          {refundStatus === 'refunded' ? (
            <Text variant="footnote" color="textSecondary">
              {RETURN_REASON_LABELS[reason]}
            </Text>
          ) : (
            <Badge {...REFUND_BADGES[refundStatus]} />
          )}
        </View>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
