import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import type {ResourceTag} from '#domain/live-updates';
import type {ApiError} from './apiError';
import {baseApi} from './baseApi';
import {UNCACHED} from './requestOptions';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface ListEndpoint<Args, Item, State> {
  name: string;
  initiate: (
    args: Args,
    options: typeof UNCACHED,
  ) => ThunkAction<{unwrap: () => Promise<Page<Item>>}, State, unknown, UnknownAction>;
}

export interface PagedQuery<Item> {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  error: unknown;
  isFetching: boolean;
  hasMore: boolean;
  loadMore: () => void;
  refetch: () => unknown;
}

/** Returns a hook that pages through a list endpoint, and reloads its pages when one of `tags` is invalidated. */
export function createPagedQuery<Args extends {cursor?: string}, Item, State>(
  endpoint: ListEndpoint<Args, Item, State>,
  tags: ResourceTag[],
) {
  const name = `${endpoint.name}Pages` as 'pages';
  const {endpoints} = baseApi.injectEndpoints({
    endpoints: build => ({
      [name]: build.infiniteQuery<Page<unknown>, object, string | null>({
        infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
        providesTags: tags,
        queryFn: ({queryArg, pageParam}, {dispatch}) =>
          (dispatch as ThunkDispatch<State, unknown, UnknownAction>)(
            endpoint.initiate({...queryArg, cursor: pageParam ?? undefined} as Args, UNCACHED),
          )
            .unwrap()
            .then(
              data => ({data}),
              (error: ApiError) => ({error}),
            ),
      }),
    }),
  });
  const usePages = endpoints[name]!.useInfiniteQuery;

  return function usePagedQuery(args: Omit<Args, 'cursor'>): PagedQuery<Item> {
    const {data, currentData, error, isFetching, hasNextPage, fetchNextPage, refetch} = usePages(args, {
      refetchOnMountOrArgChange: true,
    });
    // `data` keeps the previous search on screen while the next loads, but must not pass for its result.
    const pages = (error ? currentData : data)?.pages;
    const items = useMemo(() => pages?.flatMap(page => page.items as Item[]), [pages]);
    const loadMore = () => {
      if (hasNextPage && !isFetching) void fetchNextPage();
    };
    return {items, error, isFetching, hasMore: hasNextPage, loadMore, refetch};
  };
}
