import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {BookCover} from '../../../components/BookCover';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import type {ReviewLine} from '../../../services/api';
import {formatNumber, joinDetails} from '../../../utils/text';

export function ReviewLineRow({line, onPress}: {line: ReviewLine; onPress?: () => void}) {
  const {countedQty, expectedQty, differenceQty} = line;
  const isShort = differenceQty < 0;
  return (
    <ListRow
      title={line.title}
      titleVariant="bookTitle"
      subtitle={joinDetails(
        expectedQty !== null && `Expected ${formatNumber(expectedQty)}`,
        countedQty !== null && `Counted ${formatNumber(countedQty)}`,
        line.location,
      )}
      leading={<BookCover book={line} width={32} />}
      trailing={
        differenceQty !== 0 && (
          <View className="items-end gap-1">
            <Money amount={Math.abs(line.differenceValue)} />
            {countedQty !== null && (
              <Badge
                label={`${formatNumber(Math.abs(differenceQty))} ${isShort ? 'missing' : 'extra'}`}
                tone={isShort ? 'danger' : 'success'}
              />
            )}
          </View>
        )
      }
      onPress={onPress}
    />
  );
}
