import {View} from 'react-native';
import {hasStatus, PURCHASE_ORDER_ACTIONS} from '#domain/ordering';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {QueryView} from '../../../components/QueryView';
import {SectionLabel} from '../../../components/SectionLabel';
import {StatTile} from '../../../components/StatTile';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useShop} from '../../../hooks/useSession';
import {useGetPurchaseOrderQuery, type PurchaseOrder, type PurchaseOrderLine} from '../../../services/api';
import {formatCopies, formatNumber, joinDetails} from '../../../utils/text';
import {DocumentDetail} from '../components/DocumentViews';
import {getOrderBadge} from '../orderingText';
import {OrderActions} from './OrderActions';

function LineQty({line: {qtyOrdered, qtyReceived}, hasDeliveries}: {line: PurchaseOrderLine; hasDeliveries: boolean}) {
  return (
    <Text variant="strong" color={qtyReceived >= qtyOrdered ? 'success' : 'text'} isTabular>
      {hasDeliveries ? `${qtyReceived} of ${qtyOrdered}` : qtyOrdered}
    </Text>
  );
}

function OrderView({order}: {order: PurchaseOrder}) {
  const {timeZone} = useShop();
  const {formatMoney, formatDate, formatRelativeTime} = useFormatters();
  const hasDeliveries = order.deliveries.length > 0;
  const dateText = joinDetails(
    order.sentAt && `Sent ${formatDate(order.sentAt)}`,
    order.dueDate && hasStatus(order, PURCHASE_ORDER_ACTIONS.receive) && `Due ${formatDate(order.dueDate)}`,
    !order.sentAt && (hasDeliveries ? 'Booked in without an order' : `Started ${formatDate(order.createdAt)}`),
  );
  return (
    <DocumentDetail
      heading={`Order ${order.number}`}
      subheading={`${order.supplier.name}\n${dateText}`}
      badge={getOrderBadge(order, timeZone)}
      lines={order.lines}
      renderQty={line => <LineQty line={line} hasDeliveries={hasDeliveries} />}>
      <View className="flex-row gap-2">
        <StatTile label="Ordered" value={formatNumber(order.qtyOrdered)} />
        {order.status !== 'draft' && <StatTile label="Received" value={formatNumber(order.qtyReceived)} />}
        <View className="w-[43%] flex-row">
          <StatTile label="At cost" value={formatMoney(order.total)} />
        </View>
      </View>
      <OrderActions order={order} />
      {order.note ? <Text color="textSecondary">{order.note}</Text> : null}
      {hasDeliveries && (
        <View>
          <SectionLabel label="Deliveries" />
          {order.deliveries.map(({id, qty, reference, at, staff}) => (
            <ListRow
              key={id}
              isFlush
              title={formatCopies(qty)}
              titleVariant="bodyMedium"
              subtitle={joinDetails(reference, formatRelativeTime(at), staff.name)}
              leading={<IconTile icon="tray-arrow-down" size={34} />}
            />
          ))}
        </View>
      )}
    </DocumentDetail>
  );
}

export function OrderDetail({id}: {id: string}) {
  const orderQuery = useGetPurchaseOrderQuery({id});
  return <QueryView query={orderQuery}>{order => <OrderView order={order} />}</QueryView>;
}
