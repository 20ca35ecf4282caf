import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {CardList} from '../../../components/CardList';
import {SectionLabel} from '../../../components/SectionLabel';
import {TitleRow} from '../../../components/TitleRow';
import {useLayout} from '../../../hooks/useLayout';
import {useSaleQueue} from '../../../hooks/useSaleQueue';
import type {CatalogueTitle} from '../../../services/api';
import {countQueuedCopies} from '../../../sync/queuedStock';
import type {useTillTitles} from '../useTillTitles';
import {CatalogueProgress} from './CatalogueProgress';
import {NoTitlesState} from './NoTitlesState';
import {QuickKeys} from './QuickKeys';

interface ResultRowProps {
  title: CatalogueTitle;
  queuedQty: number;
  onSelect: (title: CatalogueTitle) => void;
}

/** Memoised, because every sale on any till changes the catalogue. */
const ResultRow = memo(function ResultRow({title, queuedQty, onSelect}: ResultRowProps) {
  return <TitleRow title={{...title, onHand: title.onHand - queuedQty}} onPress={() => onSelect(title)} />;
});

interface TitleResultsProps {
  results: ReturnType<typeof useTillTitles>;
  onSelect: (title: CatalogueTitle) => void;
}

export const TitleResults = memo(function TitleResults({results, onSelect}: TitleResultsProps) {
  const {query, quickKeys, heading, titles} = results;
  const {isSingleColumn} = useLayout();
  const {entries} = useSaleQueue();
  const queuedCopies = useMemo(() => countQueuedCopies(entries), [entries]);
  return (
    <CardList
      items={titles}
      keyboardDismissMode="on-drag"
      windowSize={5}
      // Leaves room for the floating basket bar, which has two rows under large text.
      contentContainerClassName={`grow ${isSingleColumn ? 'pb-56' : 'pb-28'}`}
      ListHeaderComponent={
        <View className="gap-3 pb-2.5">
          <CatalogueProgress />
          {quickKeys.length > 0 && <QuickKeys titles={quickKeys} onSelect={onSelect} />}
          {titles.length > 0 && <SectionLabel label={heading} />}
        </View>
      }
      ListEmptyComponent={<NoTitlesState query={query} />}
      renderRow={title => <ResultRow title={title} queuedQty={queuedCopies.get(title.id) ?? 0} onSelect={onSelect} />}
    />
  );
});
