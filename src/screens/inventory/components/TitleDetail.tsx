import {FlatList, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {ErrorState} from '../../../components/ErrorState';
import {QueryView} from '../../../components/QueryView';
import {SectionLabel} from '../../../components/SectionLabel';
import {Skeleton} from '../../../components/Skeleton';
import {StatTile} from '../../../components/StatTile';
import {Text} from '../../../components/Text';
import {useLayout} from '../../../hooks/useLayout';
import {api, useGetTitleQuery, type Title} from '../../../services/api';
import {createPagedQuery} from '../../../services/api/createPagedQuery';
import {formatNumber} from '../../../utils/text';
import {OnOrderTile, OpenOrderList} from '../../ordering/orders/OpenOrders';
import {MovementRow} from './MovementRow';
import {TitleActions} from './TitleActions';
import {TitleSummary} from './TitleSummary';

const useMovementPages = createPagedQuery(api.endpoints.listMovements, ['Titles']);

function TitleOverview({title}: {title: Title}) {
  const {isPhone} = useLayout();
  const tilePairClass = `flex-row gap-2 ${isPhone ? '' : 'flex-1'}`;
  return (
    <View className="gap-4 pb-2">
      <TitleSummary title={title} />
      {title.onHand < 0 && (
        <Banner message="More were sold than were in stock. Count the shelf and adjust." icon="flag-outline" />
      )}
      {title.trackStock && (
        <View className={isPhone ? 'gap-2' : 'flex-row gap-2'}>
          <View className={tilePairClass}>
            <StatTile label="On hand" value={formatNumber(title.onHand)} />
            <StatTile label="Reserved" value={formatNumber(title.reserved)} />
          </View>
          <View className={tilePairClass}>
            <OnOrderTile titleId={title.id} />
            <StatTile
              label="Reorder at"
              value={title.reorderLevel === null ? 'Never' : formatNumber(title.reorderLevel)}
            />
          </View>
        </View>
      )}
      <OpenOrderList titleId={title.id} />
      <TitleActions title={title} />
      {title.description ? (
        <Text color="textSecondary" numberOfLines={6}>
          {title.description}
        </Text>
      ) : null}
      <SectionLabel label="Stock history" />
    </View>
  );
}

export function TitleDetail({titleId}: {titleId: string}) {
  const titleQuery = useGetTitleQuery({id: titleId});
  const movementsQuery = useMovementPages({id: titleId});

  function renderNoMovements(title: Title) {
    if (movementsQuery.error) return <ErrorState error={movementsQuery.error} onRetry={movementsQuery.refetch} />;
    if (!movementsQuery.items) return <Skeleton rowCount={2} />;
    return (
      <Text color="textSecondary">
        {title.trackStock ? 'No stock has moved yet.' : 'Stock isn’t counted for this item.'}
      </Text>
    );
  }

  return (
    <QueryView query={titleQuery}>
      {title => (
        <FlatList
          data={movementsQuery.items}
          keyExtractor={movement => movement.id}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="p-6"
          onEndReached={movementsQuery.loadMore}
          ListHeaderComponent={<TitleOverview title={title} />}
          ListEmptyComponent={renderNoMovements(title)}
          renderItem={({item}) => <MovementRow movement={item} />}
        />
      )}
    </QueryView>
  );
}
