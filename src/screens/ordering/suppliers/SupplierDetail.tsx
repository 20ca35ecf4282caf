import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {ArchiveButton} from '../../../components/ArchiveButton';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {QueryView} from '../../../components/QueryView';
import {SectionLabel} from '../../../components/SectionLabel';
import {DETAIL_CONTENT_CLASS} from '../../../components/shell/ListDetailScreen';
import {StatTile} from '../../../components/StatTile';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePermission, useShop} from '../../../hooks/useSession';
import {
  useGetSupplierQuery,
  useListPurchaseOrdersQuery,
  useUpdateSupplierMutation,
  type Supplier,
} from '../../../services/api';
import {formatCopies, formatCount, joinDetails} from '../../../utils/text';
import {getOrderBadge} from '../orderingText';
import {SupplierSheet} from './SupplierSheet';

const RECENT_ORDER_COUNT = 10;

function RecentOrders({supplierId}: {supplierId: string}) {
  const navigation = useNavigation();
  const {timeZone} = useShop();
  const {formatMoney, formatRelativeTime} = useFormatters();
  const ordersQuery = useListPurchaseOrdersQuery({supplierId, limit: RECENT_ORDER_COUNT});
  return (
    <QueryView query={ordersQuery}>
      {({items}) => (
        <View>
          {items.length === 0 && <Text color="textSecondary">Nothing has been ordered yet.</Text>}
          {items.map(order => (
            <ListRow
              key={order.id}
              isFlush
              title={`Order ${order.number}`}
              titleVariant="bodyMedium"
              subtitle={joinDetails(
                formatRelativeTime(order.createdAt),
                formatCopies(order.qtyOrdered),
                formatMoney(order.total),
              )}
              trailing={<Badge {...getOrderBadge(order, timeZone)} />}
              onPress={() => navigation.navigate('Ordering', {tab: 'orders', selectedId: order.id})}
            />
          ))}
        </View>
      )}
    </QueryView>
  );
}

function SupplierActions({supplier}: {supplier: Supplier}) {
  const navigation = useNavigation();
  const canEdit = usePermission('suppliers:write');
  const [updateSupplier] = useUpdateSupplierMutation();
  const [isEditing, setIsEditing] = useState(false);
  const {id, name, archived} = supplier;
  return (
    <View className="gap-2">
      {!archived && (
        <Button
          icon="truck-outline"
          label="Start an order"
          onPress={() => navigation.navigate('OrderForm', {supplierId: id})}
        />
      )}
      {canEdit && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            className="grow"
            icon="pencil-outline"
            label="Edit"
            onPress={() => setIsEditing(true)}
          />
          <ArchiveButton
            noun="Supplier"
            name={name}
            isArchived={archived}
            archiveMessage="They are no longer offered for orders and returns. Open orders can still be received, and you can restore them."
            restoreMessage="They are offered for orders and returns again."
            className="grow"
            onChange={isArchived => updateSupplier({id, updateSupplierBody: {archived: isArchived}}).unwrap()}
          />
        </View>
      )}
      {isEditing && <SupplierSheet supplier={supplier} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

function SupplierView({supplier}: {supplier: Supplier}) {
  const {id, name, email, accountRef, leadDays, discountPct, archived} = supplier;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName={DETAIL_CONTENT_CLASS}>
      <View className="flex-row items-center gap-4">
        <Avatar name={name} size={64} />
        <View className="flex-1 items-start gap-1">
          <Text role="heading" variant="title">
            {name}
          </Text>
          <Text selectable color="textSecondary">
            {[email, accountRef && `Account ${accountRef}`].filter(Boolean).join('\n')}
          </Text>
          {archived && <Badge label="Archived" />}
        </View>
      </View>
      <View className="flex-row gap-2">
        <StatTile label="Usual discount" value={`${discountPct}%`} />
        <StatTile label="Delivers in" value={formatCount(leadDays, 'day')} />
      </View>
      <SupplierActions supplier={supplier} />
      <SectionLabel label="Recent orders" />
      <RecentOrders supplierId={id} />
    </ScrollView>
  );
}

export function SupplierDetail({id}: {id: string}) {
  const supplierQuery = useGetSupplierQuery({id});
  return <QueryView query={supplierQuery}>{supplier => <SupplierView supplier={supplier} />}</QueryView>;
}
