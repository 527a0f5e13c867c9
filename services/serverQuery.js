import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';

const REFRESH_INTERVAL_MS = 15_000;

/** Returns the options of a query that polls while its screen is focused and on each return. */
export const useRefreshOptions = () => ({
  subscribed: useIsFocused(),
  refetchInterval: REFRESH_INTERVAL_MS,
});

/** Queries a GET route. The query's key is `[path]`. */
export function useServerQuery(path, options) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [path],
    queryFn: async ({ signal }) => (await api.get(path, { signal })).data,
    ...options,
  });
}
