import {useState} from 'react';
import {normalizeIsbn} from '#domain/barcodes';
import {Button} from '../../components/Button';
import {appendCounts, ChipGroup} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {createOptions} from '../../components/form/SelectField';
import {PagedList} from '../../components/PagedList';
import {HardwareScanner} from '../../components/scanner/HardwareScanner';
import {ScanButton} from '../../components/scanner/ScanButton';
import {SearchField} from '../../components/SearchField';
import {ListDetailScreen} from '../../components/shell/ListDetailScreen';
import {TitleRow} from '../../components/TitleRow';
import {useShopSync} from '../../context/ShopSyncContext';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useLayout} from '../../hooks/useLayout';
import type {RouteProps} from '../../navigation/types';
import {api, useCountTitlesQuery, type TitleCounts} from '../../services/api';
import {createPagedQuery} from '../../services/api/createPagedQuery';
import {ImportButton} from '../imports/components/ImportButton';
import {InventoryToolsButton} from './components/InventoryToolsButton';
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

/** These filters are shown only while they list a title or are selected. */
const OPTIONAL_FILTERS: TitleFilter[] = ['flagged', 'archived'];

const useTitlePages = createPagedQuery(api.endpoints.listTitles, ['Titles']);

export function InventoryScreen({navigation, route}: RouteProps<'Inventory'>) {
  const {isPhone} = useLayout();
  const {catalogue} = useShopSync();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<TitleFilter>('all');
  const [isPickingForWeb, setIsPickingForWeb] = useState(false);
  const debouncedQuery = useDebouncedValue(query.trim());
  const titlesQuery = useTitlePages({q: debouncedQuery, filter});
  const {data: counts} = useCountTitlesQuery();
  const selectedId = route.params?.titleId;
  const selectTitle = (titleId?: string) => navigation.setParams({titleId});
  const openAddTitle = () => navigation.navigate('AddTitle');
  const filterOptions = FILTER_OPTIONS.filter(
    ({value}) => !OPTIONAL_FILTERS.includes(value) || value === filter || counts?.[value],
  );
  const findByCode = (code: string) => catalogue.getSnapshot().index.findByCode(code);
  const unknownIsbn = findByCode(debouncedQuery) ? null : normalizeIsbn(debouncedQuery);

  function showScannedTitle(code: string) {
    const title = findByCode(code);
    setQuery(code);
    setFilter(title?.archived ? 'archived' : 'all');
    if (!isPickingForWeb) selectTitle(title?.id);
  }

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
        message={unknownIsbn ? 'That ISBN isn’t in your inventory.' : 'Try another search or filter.'}>
        {unknownIsbn && (
          <Button
            icon="plus"
            label="Create title"
            onPress={() => navigation.navigate('AddTitle', {code: unknownIsbn})}
          />
        )}
      </EmptyState>
    );

  return (
    <ListDetailScreen
      title="Inventory"
      actions={
        isPickingForWeb ? (
          <Button variant="tinted" icon="check" label="Done" onPress={() => setIsPickingForWeb(false)} />
        ) : (
          <>
            <InventoryToolsButton onPickForWeb={() => setIsPickingForWeb(true)} />
            <Button icon="plus" label="Add title" isIconOnly={isPhone} onPress={openAddTitle} />
          </>
        )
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
      <SearchField
        placeholder="Title, author or ISBN"
        value={query}
        onChangeText={setQuery}
        trailing={<ScanButton onScan={showScannedTitle} />}
      />
      <ChipGroup options={appendCounts(filterOptions, counts)} value={filter} onChange={setFilter} />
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
      <HardwareScanner onScan={showScannedTitle} />
    </ListDetailScreen>
  );
}
