import { useInfiniteQuery } from '@tanstack/react-query';

import { buildLocalQueryOptions } from './localQuery';
import { useAccount } from '../context/AccountContext';

const LOCAL_PAGE_SIZE = 30;

const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

/** Pages a route that takes `cursor` and returns `{ items, next_cursor }`. `data` is the items. */
export function useServerPages(path, params, options) {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: [path, params],
    queryFn: async ({ pageParam, signal }) =>
      (await api.get(path, { params: { ...params, cursor: pageParam }, signal })).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
    ...options,
  });
}

/** Pages the local records of one type, newest first. `data` is the records. */
export function useRecordPages(recordType, filters) {
  return useInfiniteQuery(
    buildLocalQueryOptions(useAccount(), {
      key: ['pages', recordType, filters],
      topics: [recordType],
      load: async ({ store }, { pageParam: offset }) => ({
        items: await store.list(recordType, {
          ...filters,
          isDescending: true,
          limit: LOCAL_PAGE_SIZE,
          offset,
        }),
      }),
      initialPageParam: 0,
      getNextPageParam: (page, _pages, offset) =>
        page.items.length === LOCAL_PAGE_SIZE ? offset + LOCAL_PAGE_SIZE : null,
      select: flattenPages,
    }),
  );
}
