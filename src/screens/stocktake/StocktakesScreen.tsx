import {useState} from 'react';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/shell/Screen';
import {useFormatters} from '../../hooks/useFormatters';
import {useLayout} from '../../hooks/useLayout';
import type {RouteProps} from '../../navigation/types';
import {api, type Stocktake} from '../../services/api';
import {createPagedQuery} from '../../services/api/createPagedQuery';
import {formatCount, joinDetails} from '../../utils/text';
import {CountProgress} from './components/CountProgress';
import {StartStocktakeSheet} from './components/StartStocktakeSheet';
import {getStocktakeName} from './getStocktakeName';
import {useCountSync, usePendingCounts} from './usePendingCounts';

const STATUS_BADGES = {
  counting: {label: 'Counting', tone: 'primary'},
  posted: {label: 'Posted', tone: 'success'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
} as const;

const useStocktakePages = createPagedQuery(api.endpoints.listStocktakes, ['Stocktakes']);

function StocktakeRow({stocktake, onPress}: {stocktake: Stocktake; onPress: () => void}) {
  const {formatDateTime} = useFormatters();
  const {length: pendingCount} = usePendingCounts(stocktake.id);
  const badge = STATUS_BADGES[stocktake.status];
  useCountSync(stocktake.id);
  return (
    <View>
      <ListRow
        title={getStocktakeName(stocktake)}
        subtitle={joinDetails(
          `${stocktake.closedAt ? 'Ended' : 'Started'} ${formatDateTime(stocktake.closedAt ?? stocktake.createdAt)}`,
          pendingCount > 0 && `${formatCount(pendingCount, 'scan')} to send`,
        )}
        leading={<IconTile icon={stocktake.location ? 'bookshelf' : 'storefront-outline'} tone={badge.tone} />}
        trailing={<Badge {...badge} />}
        onPress={stocktake.status === 'cancelled' ? undefined : onPress}
      />
      {stocktake.status === 'counting' && (
        <View className="px-4 pb-4">
          <CountProgress stocktakeId={stocktake.id} />
        </View>
      )}
    </View>
  );
}

export function StocktakesScreen({navigation}: RouteProps<'Stocktakes'>) {
  const {isPhone} = useLayout();
  const query = useStocktakePages({});
  const [isStarting, setIsStarting] = useState(false);

  function openStocktake({id, location, status}: Stocktake) {
    setIsStarting(false);
    navigation.navigate(status === 'counting' ? 'StocktakeCount' : 'StocktakeReview', {stocktakeId: id, location});
  }

  return (
    <Screen
      title="Stocktake"
      onBack={() => navigation.goBack()}
      actions={<Button icon="plus" label="New stocktake" isIconOnly={isPhone} onPress={() => setIsStarting(true)} />}>
      <View className="w-full max-w-[680px] flex-1 gap-3 self-center">
        <PagedList
          query={query}
          renderRow={stocktake => <StocktakeRow stocktake={stocktake} onPress={() => openStocktake(stocktake)} />}
          emptyState={
            <EmptyState
              icon="clipboard-check-outline"
              title="Count your shelves"
              message="Scan one location or the whole shop, on as many devices as you like. You can keep selling.">
              <Button variant="tinted" label="Start a stocktake" onPress={() => setIsStarting(true)} />
            </EmptyState>
          }
        />
      </View>
      {isStarting && <StartStocktakeSheet onStart={openStocktake} onClose={() => setIsStarting(false)} />}
    </Screen>
  );
}
