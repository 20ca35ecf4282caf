import {View} from 'react-native';
import {calculateIncludedTax, calculateMarginPct} from '#domain/pricing';
import {FORMAT_LABELS} from '#domain/stock';
import {Badge} from '../../../components/Badge';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import {useShop} from '../../../hooks/useSession';
import type {Title} from '../../../services/api';
import {formatIsbn} from '../../../utils/isbn';
import {joinDetails} from '../../../utils/text';
import {CoverButton} from './CoverButton';

/** A longer title is set in smaller type, so that all of it can be shown. */
const MAX_LARGE_TITLE_LENGTH = 48;

export function TitleSummary({title}: {title: Title}) {
  const {isSingleColumn} = useLayout();
  const shop = useShop();
  const {formatMoney} = useFormatters();
  const taxRatePct = title.taxRatePct ?? shop.taxRatePct;
  const marginPct = calculateMarginPct(
    title.priceMinor - calculateIncludedTax(title.priceMinor, taxRatePct),
    title.costMinor,
  );
  const hasCost = title.costMinor > 0;
  const detailLines = [
    joinDetails(title.format !== 'other' && FORMAT_LABELS[title.format], title.location),
    title.publisher,
    joinDetails(title.isbn && `ISBN ${formatIsbn(title.isbn)}`, title.barcode && `Barcode ${title.barcode}`),
  ];
  return (
    <View className={`gap-5 ${isSingleColumn ? '' : 'flex-row'}`}>
      <CoverButton title={title} />
      <View className={`gap-1 ${isSingleColumn ? '' : 'flex-1'}`}>
        <Text role="heading" variant={title.title.length > MAX_LARGE_TITLE_LENGTH ? 'bookTitle' : 'bookHeading'}>
          {title.title}
        </Text>
        {title.author ? <Text numberOfLines={2}>{title.author}</Text> : null}
        <Text selectable variant="footnote" color="textSecondary">
          {detailLines.filter(Boolean).join('\n')}
        </Text>
        <Text variant="title">{title.openPrice ? 'Any price' : formatMoney(title.priceMinor)}</Text>
        <Text variant="footnote" color="textSecondary">
          {joinDetails(
            `Tax ${taxRatePct}%`,
            hasCost && `cost ${formatMoney(title.costMinor)}`,
            hasCost && marginPct !== null && `margin ${marginPct}%`,
          )}
        </Text>
        <View className="mt-1 flex-row flex-wrap gap-2">
          {title.archived && <Badge label="Archived" />}
          {title.onWeb && !title.archived && <Badge tone="primary" label="On website" />}
          {title.quickKey && <Badge tone="primary" label="Quick key" />}
        </View>
      </View>
    </View>
  );
}
