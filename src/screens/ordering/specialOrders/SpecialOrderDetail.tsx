import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {hasStatus, SPECIAL_ORDER_ACTIONS} from '#domain/ordering';
import {getAvailableStock} from '#domain/stock';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
import {BookCover} from '../../../components/BookCover';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {DetailRow} from '../../../components/DetailRow';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {QueryView} from '../../../components/QueryView';
import {SectionLabel} from '../../../components/SectionLabel';
import {DETAIL_CONTENT_CLASS} from '../../../components/shell/ListDetailScreen';
import {Text} from '../../../components/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useToast} from '../../../hooks/useToast';
import {
  useCancelSpecialOrderMutation,
  useGetSpecialOrderQuery,
  useReserveSpecialOrderMutation,
  type SpecialOrder,
} from '../../../services/api';
import {formatCopies, joinDetails} from '../../../utils/text';
import {SPECIAL_ORDER_BADGES} from '../orderingText';
import {OpenOrderList} from '../orders/OpenOrders';
import {isCopyMissing} from './isCopyMissing';
import {useCollectOrder} from './useCollectOrder';

function SpecialOrderActions({order}: {order: SpecialOrder}) {
  const navigation = useNavigation();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [reserveOrder] = useReserveSpecialOrderMutation();
  const [cancelOrder] = useCancelSpecialOrderMutation();
  const [isCancelling, setIsCancelling] = useState(false);
  const {id, name, email} = order;
  const collection = useCollectOrder(() => navigation.navigate('Till', undefined, {pop: true}));
  const reservation = useAsyncAction(async () => {
    await reserveOrder({id}).unwrap();
    showToast(`Put it aside for ${name}`);
  });
  const isAllowed = (action: keyof typeof SPECIAL_ORDER_ACTIONS) => hasStatus(order, SPECIAL_ORDER_ACTIONS[action]);
  const isInStock = getAvailableStock(order.title) >= order.qty - order.reservedQty;

  if (!isAllowed('cancel')) return null;
  return (
    <View className="gap-2">
      {isAllowed('collect') && (
        <Button
          icon="basket-plus-outline"
          label="Add to basket"
          isLoading={collection.isRunning}
          onPress={() => collection.runAction(order)}
        />
      )}
      {isAllowed('reserve') && isInStock && (
        <Button
          icon="bookmark-outline"
          label="Put aside from stock"
          isLoading={reservation.isRunning}
          disabledReason={offlineReason}
          onPress={reservation.runAction}
        />
      )}
      <Button
        variant="secondary"
        label="Cancel order"
        disabledReason={offlineReason}
        onPress={() => setIsCancelling(true)}
      />
      {isCancelling && (
        <ConfirmSheet
          isDestructive
          title={`Cancel the order for ${name}?`}
          message={`${order.reservedQty > 0 ? 'What was put aside goes back on sale.' : 'It leaves the order suggestions.'} ${email ? 'We e-mail them to say so.' : 'Let them know yourself.'}`}
          cancelLabel="Keep order"
          confirmLabel="Cancel order"
          onConfirm={() =>
            cancelOrder({id})
              .unwrap()
              .then(() => showToast('Special order cancelled'))
          }
          onClose={() => setIsCancelling(false)}
        />
      )}
    </View>
  );
}

function SpecialOrderView({order}: {order: SpecialOrder}) {
  const {formatDateTime} = useFormatters();
  const {title, qty, reservedQty, status, readyAt, closedAt} = order;
  const badge = SPECIAL_ORDER_BADGES[status];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName={DETAIL_CONTENT_CLASS}>
      <View className="flex-row gap-5">
        <BookCover book={title} width={104} />
        <View className="flex-1 items-start gap-1">
          <Text role="heading" variant="bookHeading" numberOfLines={4}>
            {title.title}
          </Text>
          <Text color="textSecondary">
            {joinDetails(
              title.author,
              formatCopies(qty),
              status === 'waiting' && reservedQty > 0 && `${reservedQty} put aside`,
            )}
          </Text>
          <Money variant="title" amount={qty * title.priceMinor} />
          {!isCopyMissing(order) && <Badge {...badge} />}
        </View>
      </View>
      {isCopyMissing(order) && (
        <Banner message="A copy that was put aside has been sold or written off. Check the shelf, and order another if it isn’t there." />
      )}
      {status === 'waiting' && (
        <OpenOrderList titleId={title.id} emptyMessage="Not on order yet. Auto-suggest adds it to your next order." />
      )}
      <SpecialOrderActions order={order} />
      <View>
        <SectionLabel label="Customer" />
        <ListRow
          isFlush
          title={order.name}
          subtitle={joinDetails(order.phone, order.email)}
          leading={<Avatar name={order.name} />}
        />
        {order.note ? <Text color="textSecondary">{order.note}</Text> : null}
      </View>
      <View className="gap-2">
        <SectionLabel label="History" />
        <DetailRow
          label={order.source === 'website' ? 'Asked for online' : 'Asked for'}
          value={formatDateTime(order.createdAt)}
        />
        {readyAt && <DetailRow label="Put aside" value={formatDateTime(readyAt)} />}
        {closedAt && <DetailRow label={badge.label} value={formatDateTime(closedAt)} />}
      </View>
    </ScrollView>
  );
}

export function SpecialOrderDetail({id}: {id: string}) {
  const orderQuery = useGetSpecialOrderQuery({id});
  return <QueryView query={orderQuery}>{order => <SpecialOrderView order={order} />}</QueryView>;
}
