import {View} from 'react-native';
import type {Receipt} from '#domain/receipt';
import {Card} from './Card';
import {DetailRow} from './DetailRow';
import {Text} from './Text';

export function ReceiptCard({receipt}: {receipt: Receipt}) {
  return (
    <Card className="gap-2 p-5">
      <View className="mb-2 items-center">
        <Text variant="bookHeading" className="text-center">
          {receipt.shopName}
        </Text>
        <Text variant="footnote" color="textSecondary" className="text-center">
          {receipt.heading}
        </Text>
      </View>
      {receipt.itemRows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row justify-between gap-4">
          <Text className="flex-1">
            {row.label}{' '}
            <Text variant="footnote" color="textSecondary">
              {row.note}
            </Text>
          </Text>
          <Text isTabular>{row.amount}</Text>
        </View>
      ))}
      <View className="my-1 h-px bg-border" />
      {receipt.totalRow && <DetailRow isStrong label={receipt.totalRow.label} value={receipt.totalRow.amount} />}
      {receipt.detailRows.map((row, rowIndex) => (
        <DetailRow key={rowIndex} label={row.label} value={row.amount} />
      ))}
      {receipt.footer ? (
        <Text variant="footnote" color="textSecondary" className="mt-4 text-center">
          {receipt.footer}
        </Text>
      ) : null}
    </Card>
  );
}
