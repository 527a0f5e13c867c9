import { FlatList, RefreshControl } from 'react-native';

import { Banner } from './Banner';
import { LoadingState, QueryState } from './QueryState';
import { screenContentStyle } from './Screen';
import { Column } from './Stack';
import { getErrorMessage } from '../api/errors';
import { usePullToRefresh } from '../hooks/usePullToRefresh';

/** A virtualised list of a query whose `data` is an array, with every loading and error state. */
export function PagedList({ query, header, emptyState, onRefresh = query.refetch, ...props }) {
  const refreshProps = usePullToRefresh(onRefresh);
  const hasStaleData = query.isError && query.data !== undefined;
  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  };
  return (
    <FlatList
      data={query.data ?? []}
      keyExtractor={(item) => item.id}
      contentContainerStyle={screenContentStyle}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        header || hasStaleData ? (
          <Column>
            {header}
            {hasStaleData && (
              <Banner
                color="warning"
                message={`This may be out of date. ${getErrorMessage(query.error)}`}
                actionLabel="Retry"
                onAction={() => query.refetch()}
              />
            )}
          </Column>
        ) : null
      }
      ListEmptyComponent={<QueryState query={query}>{() => emptyState}</QueryState>}
      ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
      {...props}
    />
  );
}
