import {useDeferredValue, useMemo} from 'react';
import {useCatalogue} from '../../hooks/useCatalogue';
import type {CatalogueSnapshot} from '../../sync/Catalogue';
import {formatCount} from '../../utils/text';

const SUGGESTION_COUNT = 30;

function listSuggestions({index, popularTitleIds}: CatalogueSnapshot) {
  const popularTitles = popularTitleIds
    .flatMap(id => index.findById(id) ?? [])
    .filter(title => !title.archived && !title.quickKey);
  const hasSales = popularTitles.length > 0;
  return {
    quickKeys: index.titles
      .filter(title => title.quickKey && !title.archived)
      .sort((left, right) => left.title.localeCompare(right.title)),
    heading: hasSales ? 'Selling this week' : 'In your inventory',
    titles: hasSales
      ? popularTitles
      : index.titles
          .filter(title => !title.archived)
          .slice(-SUGGESTION_COUNT)
          .reverse(),
  };
}

function listMatches({index}: CatalogueSnapshot, query: string) {
  const {titles, matchCount} = index.searchTitles(query);
  const countText = formatCount(matchCount, 'title');
  return {
    quickKeys: [],
    heading: matchCount > titles.length ? `First ${titles.length} of ${countText}` : countText,
    titles,
  };
}

/** Returns what the Till lists for `query`. The search is deferred, so typing never waits for it. */
export function useTillTitles(query: string) {
  const catalogue = useCatalogue();
  const deferredQuery = useDeferredValue(query.trim());
  return useMemo(
    () => ({
      query: deferredQuery,
      ...(deferredQuery === '' ? listSuggestions(catalogue) : listMatches(catalogue, deferredQuery)),
    }),
    [catalogue, deferredQuery],
  );
}
