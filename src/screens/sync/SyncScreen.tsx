import {useState} from 'react';
import {Button} from '../../components/Button';
import {ChipGroup} from '../../components/Chip';
import {SettingsPage} from '../../components/shell/SettingsPage';
import {useShopSync} from '../../context/ShopSyncContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useLayout} from '../../hooks/useLayout';
import {usePermission} from '../../hooks/useSession';
import {PriceDifferenceList} from './components/PriceDifferenceList';
import {QueuedSaleList} from './components/QueuedSaleList';
import {RemovedSaleList} from './components/RemovedSaleList';

const VIEW_OPTIONS = [
  {value: 'queue', label: 'This device'},
  {value: 'prices', label: 'Price differences'},
  {value: 'removed', label: 'Removed'},
] as const;

const LISTS_BY_VIEW = {queue: QueuedSaleList, prices: PriceDifferenceList, removed: RemovedSaleList};

export function SyncScreen() {
  const {isPhone} = useLayout();
  const canReview = usePermission('sales:review');
  const {runAction, isRunning} = useAsyncAction(useShopSync().syncAll);
  const [view, setView] = useState<keyof typeof LISTS_BY_VIEW>('queue');
  const List = LISTS_BY_VIEW[canReview ? view : 'queue'];
  return (
    <SettingsPage
      route="Sync"
      actions={
        <Button
          variant="tinted"
          icon="sync"
          label="Sync now"
          isIconOnly={isPhone}
          isLoading={isRunning}
          onPress={runAction}
        />
      }>
      {canReview && <ChipGroup options={VIEW_OPTIONS} value={view} onChange={setView} />}
      <List />
    </SettingsPage>
  );
}
