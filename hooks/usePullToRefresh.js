import { useState } from 'react';

import { colors } from '../styles/theme';

/** Returns the props of a `RefreshControl` that spins until `onRefresh` settles. */
export function usePullToRefresh(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.card,
    onRefresh: async () => {
      setIsRefreshing(true);
      await Promise.allSettled([onRefresh()]);
      setIsRefreshing(false);
    },
  };
}
