import {View} from 'react-native';
import {TENDER_LABELS} from '#domain/sales';
import {Badge} from '../../../components/Badge';
import {BookCover} from '../../../components/BookCover';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import type {SaleSummary} from '../../../services/api';
import {joinDetails} from '../../../utils/text';
import {getSaleBadge, getSaleName, summarizeTitles} from '../saleLabels';

interface SaleRowProps {
  sale: SaleSummary;
  isSelected?: boolean;
  onPress: () => void;
}

export function SaleRow({sale, isSelected, onPress}: SaleRowProps) {
  const {formatRelativeTime} = useFormatters();
  const badge = getSaleBadge(sale);
  return (
    <ListRow
      title={summarizeTitles(sale.firstTitle, sale.lineCount)}
      titleVariant="bookTitle"
      subtitle={joinDetails(getSaleName(sale), formatRelativeTime(sale.createdAt), sale.customerName)}
      leading={<BookCover book={{title: sale.firstTitle}} width={34} />}
      trailing={
        <View className="items-end gap-0.5">
          <Money amount={sale.total} />
          {badge ? (
            <Badge {...badge} />
          ) : (
            <Text variant="footnote" color="textSecondary">
              {sale.tenders.length > 1 ? 'Split' : sale.tenders.map(tender => TENDER_LABELS[tender])}
            </Text>
          )}
        </View>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
