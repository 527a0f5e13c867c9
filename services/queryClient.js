import { QueryClient } from '@tanstack/react-query';

import { isRefusal } from '../api/errors';

/** Requests always run, so that a screen shows its offline state instead of pausing. */
export const createQueryClient = (queryDefaults) =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
        ...queryDefaults,
      },
      mutations: { networkMode: 'always' },
    },
  });

/** Reloads each local query when one of its topics changes. Returns the unsubscribe function. */
export const connectStoreToQueries = (store, queryClient) =>
  store.subscribe(async (changedTopics) => {
    const filters = {
      predicate: (query) => Boolean(query.meta?.topics?.some((topic) => changedTopics.has(topic))),
    };
    // Invalidation alone keeps a first load that is in flight, which may have read the old rows.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  });
