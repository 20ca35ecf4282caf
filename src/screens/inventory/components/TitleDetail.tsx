import {useWindowDimensions, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {HistoryList} from '../../../components/HistoryList';
import {QueryView} from '../../../components/QueryView';
import {SectionLabel} from '../../../components/SectionLabel';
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

/** Above this, the labels of four tiles in a row are truncated. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

const useMovementPages = createPagedQuery(api.endpoints.listMovements, ['Titles']);

function TitleOverview({title}: {title: Title}) {
  const {isPhone} = useLayout();
  const {fontScale} = useWindowDimensions();
  const hasTwoTileRows = isPhone || fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  const tilePairClass = `flex-row gap-2 ${hasTwoTileRows ? '' : 'flex-1'}`;
  return (
    <View className="gap-4 pb-2">
      <TitleSummary title={title} />
      {title.onHand < 0 && (
        <Banner message="More were sold than were in stock. Count the shelf and adjust." icon="flag-outline" />
      )}
      {title.trackStock && (
        <View className={hasTwoTileRows ? 'gap-2' : 'flex-row gap-2'}>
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

  return (
    <QueryView query={titleQuery} relatedQueries={[movementsQuery]}>
      {title => (
        <HistoryList
          query={movementsQuery}
          header={<TitleOverview title={title} />}
          emptyMessage={title.trackStock ? 'No stock has moved yet.' : 'Stock isn’t counted for this item.'}
          renderRow={movement => <MovementRow movement={movement} />}
        />
      )}
    </QueryView>
  );
}
