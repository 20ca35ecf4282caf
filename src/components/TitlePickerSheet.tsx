import {useDeferredValue, useMemo, useState, type ReactNode} from 'react';
import {useCatalogue} from '../hooks/useCatalogue';
import type {CatalogueTitle} from '../services/api';
import {CardList} from './CardList';
import {EmptyState} from './EmptyState';
import {ScanButton} from './scanner/ScanButton';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';
import {TitleRow} from './TitleRow';

interface TitlePickerSheetProps {
  title?: string;
  /** Leaves out items whose stock is not counted. */
  isTrackedOnly?: boolean;
  /** Buttons shown when nothing matches `query`. */
  renderNoMatchActions?: (query: string) => ReactNode;
  /** The caller closes the sheet. */
  onSelect: (title: CatalogueTitle) => void;
  onClose: () => void;
}

/** Chooses one title from the catalogue on the device, by search or scan. It works offline. */
export function TitlePickerSheet(props: TitlePickerSheetProps) {
  const {title = 'Choose a title', isTrackedOnly, renderNoMatchActions, onSelect, onClose} = props;
  const catalogue = useCatalogue();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const matches = useMemo(
    () => catalogue.index.searchTitles(deferredQuery).titles.filter(match => match.trackStock || !isTrackedOnly),
    [catalogue, deferredQuery, isTrackedOnly],
  );

  function submitCode(code: string) {
    const match = catalogue.index.findByCode(code);
    if (match && (match.trackStock || !isTrackedOnly)) onSelect(match);
    else setQuery(code);
  }

  const emptyState =
    deferredQuery === '' ? (
      <EmptyState icon="book-search-outline" title="Find a title" message="Type a few letters, or scan the barcode." />
    ) : (
      <EmptyState
        icon="book-search-outline"
        tone="neutral"
        title="No matches"
        message={catalogue.isComplete ? 'Check the spelling, or try the ISBN.' : 'Your titles are still downloading.'}>
        {renderNoMatchActions?.(deferredQuery)}
      </EmptyState>
    );

  return (
    <Sheet hasList title={title} onClose={onClose}>
      <SearchField
        autoFocus
        placeholder="Find by title, author or ISBN"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={event => submitCode(event.nativeEvent.text)}
        trailing={<ScanButton onScan={submitCode} />}
      />
      <CardList
        items={matches}
        ListEmptyComponent={emptyState}
        renderRow={match => <TitleRow title={match} onPress={() => onSelect(match)} />}
      />
    </Sheet>
  );
}
