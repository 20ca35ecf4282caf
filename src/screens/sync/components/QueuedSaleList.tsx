import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {CardList} from '../../../components/CardList';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {SectionLabel} from '../../../components/SectionLabel';
import {UnsentSalesNotice} from '../../../components/UnsentSalesNotice';
import {useShopSync} from '../../../context/ShopSyncContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {useSaleQueue} from '../../../hooks/useSaleQueue';
import {MAX_QUEUED_SALE_COUNT} from '../../../sync/SaleQueue';
import {formatCount} from '../../../utils/text';
import {QueuedSaleRow} from './QueuedSaleRow';

function CatalogueCard() {
  const {catalogue} = useShopSync();
  const {index, isComplete} = useCatalogue();
  const {runAction, isRunning} = useAsyncAction(() => catalogue.downloadAgain());
  return (
    <Card>
      <ListRow
        title={`${formatCount(index.titles.length, 'title')} on this device`}
        subtitle={isComplete ? 'Ready to sell without a connection' : 'The download isn’t finished'}
        leading={<IconTile icon="bookshelf" tone="primary" />}
        trailing={<Button variant="secondary" label="Reload" isLoading={isRunning} onPress={runAction} />}
      />
    </Card>
  );
}

/** Refused sales first, since they need someone; then the waiting ones in the order of sending. */
export function QueuedSaleList() {
  const {entries} = useSaleQueue();
  const items = [...entries.filter(entry => entry.refusal), ...entries.filter(entry => !entry.refusal)];
  return (
    <CardList
      items={items.map(entry => ({id: entry.body.clientId, entry}))}
      renderRow={({entry}) => <QueuedSaleRow entry={entry} />}
      ListHeaderComponent={
        <View className="gap-4 pb-2.5">
          <UnsentSalesNotice />
          <CatalogueCard />
          {entries.length > 0 && (
            <SectionLabel label={`Not sent yet · ${entries.length} of ${MAX_QUEUED_SALE_COUNT}`} />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title="Every sale has been sent"
          message="Cash sales made without a connection wait here, and are sent when it returns."
        />
      }
    />
  );
}
