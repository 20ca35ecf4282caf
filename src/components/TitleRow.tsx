import {View} from 'react-native';
import {FORMAT_LABELS} from '#domain/stock';
import {useLayout} from '../hooks/useLayout';
import type {CatalogueTitle} from '../services/api';
import {joinDetails} from '../utils/text';
import {BookCover} from './BookCover';
import {ListRow} from './ListRow';
import {Money} from './Money';
import {StockBadge} from './StockBadge';
import {Text} from './Text';

interface TitleRowProps {
  title: Omit<CatalogueTitle, 'sortTitle' | 'searchText'>;
  isSelected?: boolean;
  onPress: () => void;
}

export function TitleRow({title, isSelected, onPress}: TitleRowProps) {
  const {isWide} = useLayout();
  const formatLabel = isWide && title.format !== 'other' && FORMAT_LABELS[title.format];
  return (
    <ListRow
      title={title.title}
      titleVariant="bookTitle"
      subtitle={joinDetails(title.author, formatLabel, title.location)}
      leading={<BookCover book={title} />}
      trailing={
        <View className={isWide ? 'flex-row items-center gap-3' : 'flex-col-reverse items-end gap-1'}>
          <StockBadge title={title} />
          {title.openPrice ? (
            <Text color="textSecondary">Any price</Text>
          ) : (
            <Money amount={title.priceMinor} className="min-w-16 text-right" />
          )}
        </View>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
