import {View} from 'react-native';
import {isReservedStockMissing} from '#domain/stock';
import {isStockReserved} from '#domain/web-orders';
import {Badge} from '../../../components/Badge';
import {BookCover} from '../../../components/BookCover';
import {DetailRow} from '../../../components/DetailRow';
import {Money} from '../../../components/Money';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import type {WebOrder, WebOrderLine} from '../../../services/api';

function LineRow({line, isReserved}: {line: WebOrderLine; isReserved: boolean}) {
  const {hasLargeText} = useLayout();
  const isShort = isReserved && isReservedStockMissing(line);
  return (
    <View role="listitem" className={`flex-row gap-3 border-b border-border py-3 ${hasLargeText ? 'flex-wrap' : ''}`}>
      <BookCover book={line} />
      <View className="flex-1 gap-0.5">
        <Text variant="bookTitle" numberOfLines={3}>
          {line.title}
        </Text>
        {line.author ? (
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {line.author}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap gap-1.5 pt-0.5">
          {line.location ? <Badge tone="primary" label={line.location} /> : null}
          {isShort && <Badge tone="danger" label="Copy missing" />}
        </View>
      </View>
      <View className={hasLargeText ? 'w-full flex-row-reverse gap-3' : 'items-end gap-0.5'}>
        <Money amount={line.qty * line.unitPrice} />
        <Text variant={line.qty > 1 ? 'strong' : 'body'} color={line.qty > 1 ? 'warning' : 'textSecondary'} isTabular>
          × {line.qty}
        </Text>
      </View>
    </View>
  );
}

function getTotalLabel({paymentMethod, paymentRef, status}: WebOrder): string {
  if (paymentRef) return 'Paid online';
  if (paymentMethod === 'online' || status === 'cancelled') return 'Total, unpaid';
  return status === 'collected' ? 'Order total' : 'To pay at the till';
}

export function WebOrderLines({order}: {order: WebOrder}) {
  const {formatMoney} = useFormatters();
  const acceptedRefunds = order.refunds.filter(({status}) => status === 'succeeded' || status === 'pending');
  return (
    <View className="gap-1">
      <View role="list" className="mb-2 border-t border-border">
        {order.lines.map(line => (
          <LineRow key={line.titleId} line={line} isReserved={isStockReserved(order.status)} />
        ))}
      </View>
      {order.fulfilment === 'ship' && <DetailRow label="Delivery" value={formatMoney(order.shippingFee)} />}
      <DetailRow isStrong label={getTotalLabel(order)} value={formatMoney(order.total)} />
      {acceptedRefunds.map(({id, status, amount}) => (
        <DetailRow
          key={id}
          label={status === 'succeeded' ? 'Refunded' : 'Being refunded'}
          value={formatMoney(amount)}
        />
      ))}
    </View>
  );
}
