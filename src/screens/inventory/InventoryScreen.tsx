import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/Button';
import {ChipGroup} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {createOptions} from '../../components/form/SelectField';
import {PagedList} from '../../components/PagedList';
import {ScanButton} from '../../components/scanner/ScanButton';
import {SearchField} from '../../components/SearchField';
import {ListDetailScreen} from '../../components/shell/ListDetailScreen';
import {TitleRow} from '../../components/TitleRow';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useLayout} from '../../hooks/useLayout';
import {usePermission} from '../../hooks/useSession';
import type {RouteProps} from '../../navigation/types';
import {api, useCountTitlesQuery, type TitleCounts} from '../../services/api';
import {createPagedQuery} from '../../services/api/createPagedQuery';
import {formatNumber} from '../../utils/text';
import {ImportButton} from '../imports/components/ImportButton';
import {TitleDetail} from './components/TitleDetail';
import {WebTitlePicker} from './components/WebTitlePicker';

type TitleFilter = keyof TitleCounts;

const FILTER_OPTIONS = createOptions<TitleFilter>({
  all: 'All',
  lowStock: 'Low stock',
  outOfStock: 'Out of stock',
  onWeb: 'On web',
  flagged: 'Flagged',
  archived: 'Archived',
});

/** Below this, the detail pane leaves no room for three labelled buttons. */
const LABELLED_ACTIONS_MIN_WIDTH = 1180;

const useTitlePages = createPagedQuery(api.endpoints.listTitles, ['Titles']);

export function InventoryScreen({navigation, route}: RouteProps<'Inventory'>) {
  const {isPhone, isWide} = useLayout();
  const {width} = useWindowDimensions();
  const hasNarrowHeader = isPhone || (isWide && width < LABELLED_ACTIONS_MIN_WIDTH);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<TitleFilter>('all');
  const canPublish = usePermission('website:write');
  const [isPickingForWeb, setIsPickingForWeb] = useState(false);
  const debouncedQuery = useDebouncedValue(query.trim());
  const titlesQuery = useTitlePages({q: debouncedQuery, filter});
  const {data: counts} = useCountTitlesQuery();
  const selectedId = route.params?.titleId;
  const selectTitle = (titleId?: string) => navigation.setParams({titleId});
  const openAddTitle = () => navigation.navigate('AddTitle');

  const filterOptions = FILTER_OPTIONS.map(({value, label}) => ({
    value,
    label: counts ? `${label} ${formatNumber(counts[value])}` : label,
  }));
  const emptyState =
    debouncedQuery === '' && filter === 'all' ? (
      <EmptyState
        icon="bookshelf"
        title="Add your first book"
        message="Type in a title or scan its barcode, and it is ready to sell.">
        <Button icon="plus" label="Add a book" onPress={openAddTitle} />
        <ImportButton kind="titles" label="Import a file" />
      </EmptyState>
    ) : (
      <EmptyState
        icon="book-search-outline"
        tone="neutral"
        title="No matches"
        message="Try another search or filter."
      />
    );

  return (
    <ListDetailScreen
      title="Inventory"
      actions={
        <>
          <Button
            variant="secondary"
            icon="clipboard-check-outline"
            label="Stocktake"
            isIconOnly={hasNarrowHeader}
            onPress={() => navigation.navigate('Stocktakes')}
          />
          {!isPhone && <ImportButton kind="titles" label="Import" isIconOnly={hasNarrowHeader} />}
          <Button icon="plus" label="Add title" isIconOnly={isPhone} onPress={openAddTitle} />
        </>
      }
      detail={selectedId && <TitleDetail key={selectedId} titleId={selectedId} />}
      placeholder={
        <EmptyState
          icon="book-open-page-variant-outline"
          tone="neutral"
          title="Choose a title"
          message="Its stock and history appear here."
        />
      }
      onCloseDetail={() => selectTitle(undefined)}>
      <View className="flex-row items-center gap-3">
        <SearchField
          className="flex-1"
          placeholder="Title, author or ISBN"
          value={query}
          onChangeText={setQuery}
          trailing={<ScanButton onScan={setQuery} />}
        />
        {canPublish && (
          <Button
            variant={isPickingForWeb ? 'tinted' : 'secondary'}
            icon={isPickingForWeb ? 'check' : 'web'}
            label={isPickingForWeb ? 'Done' : 'Choose titles for the website'}
            isIconOnly={!isPickingForWeb}
            onPress={() => setIsPickingForWeb(!isPickingForWeb)}
          />
        )}
      </View>
      <ChipGroup options={filterOptions} value={filter} onChange={setFilter} />
      {isPickingForWeb ? (
        <WebTitlePicker query={titlesQuery} matching={{q: debouncedQuery, filter}} emptyState={emptyState} />
      ) : (
        <PagedList
          query={titlesQuery}
          emptyState={emptyState}
          renderRow={title => (
            <TitleRow title={title} isSelected={title.id === selectedId} onPress={() => selectTitle(title.id)} />
          )}
        />
      )}
    </ListDetailScreen>
  );
}
