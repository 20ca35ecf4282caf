import {View} from 'react-native';
import {formatProblem} from '#domain/import-problems';
import {FIELD_LABELS} from '#domain/imports';
import {FORMAT_LABELS, type TitleFormat} from '#domain/stock';
import {Avatar} from '../../../components/Avatar';
import {BookCover} from '../../../components/BookCover';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ImportRow} from '../../../services/api';
import {formatNumber, joinDetails} from '../../../utils/text';

type Change = ImportRow['changes'][number];
type MoneyFormatter = (amountMinor: number) => string;

function formatValue(field: Change['field'], value: Change['to'], formatMoney: MoneyFormatter): string {
  if (value === null || value === '') return 'blank';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field.endsWith('Minor')) return formatMoney(Number(value));
  if (field.endsWith('Pct')) return `${value}%`;
  return field === 'format' ? FORMAT_LABELS[value as TitleFormat] : String(value);
}

function formatChange({field, from, to}: Change, formatMoney: MoneyFormatter): string {
  if (field === 'description') return 'New description';
  return `${FIELD_LABELS[field]}: ${formatValue(field, from, formatMoney)} → ${formatValue(field, to, formatMoney)}`;
}

/** Returns what a new record starts with: its price and stock, or its balance and limit. */
function getOpeningFigures({record}: ImportRow, formatMoney: MoneyFormatter): [string, string] {
  const {priceMinor, openPrice, onHand, balanceMinor = 0, creditLimitMinor} = record;
  if (priceMinor === undefined)
    return [formatMoney(balanceMinor), creditLimitMinor ? `Limit ${formatMoney(creditLimitMinor)}` : ''];
  return [openPrice ? 'Open price' : formatMoney(priceMinor), onHand ? `${formatNumber(onHand)} in stock` : ''];
}

export function ImportRowItem({row}: {row: ImportRow}) {
  const {formatMoney} = useFormatters();
  const {rowNumber, outcome, record, changes, problems} = row;
  const [figure, figureCaption] = getOpeningFigures(row, formatMoney);
  return (
    <View className="flex-row gap-3 px-4 py-3">
      {record.title ? <BookCover book={{title: record.title}} width={34} /> : null}
      {record.name ? <Avatar name={record.name} /> : null}
      <View className="flex-1 gap-0.5">
        <Text variant={record.title ? 'bookTitle' : 'bodyStrong'} numberOfLines={2}>
          {record.title ?? record.name ?? 'Unnamed'}
        </Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={2}>
          {joinDetails(`Row ${formatNumber(rowNumber)}`, record.author, record.isbn ?? record.barcode, record.email)}
        </Text>
        {changes.map(change => (
          <Text key={change.field} variant="footnote" color="primaryText" numberOfLines={3}>
            {formatChange(change, formatMoney)}
          </Text>
        ))}
        {problems.map(problem => (
          <Text
            key={problem.code + problem.column}
            variant="footnote"
            color={outcome === 'refused' ? 'danger' : 'warning'}>
            {formatProblem(problem)}
          </Text>
        ))}
      </View>
      {outcome === 'create' && (
        <View className="items-end gap-0.5">
          <Text variant="bodyStrong" isTabular>
            {figure}
          </Text>
          <Text variant="footnote" color="textSecondary" isTabular>
            {figureCaption}
          </Text>
        </View>
      )}
    </View>
  );
}
