import { getErrorCode } from '../../api/errors';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';

export const isSwapUnavailable = (query) =>
  query.isError && getErrorCode(query.error) === 'not_found';

/** A `QueryState` that drops a loaded swap once the viewer can no longer read it. */
export function SwapQueryState({ query, children }) {
  if (isSwapUnavailable(query)) {
    return (
      <EmptyState
        icon="swap-horizontal"
        title="This swap is no longer available"
        message="Another driver may have taken the shift, or the offer was cancelled."
      />
    );
  }
  return <QueryState query={query}>{children}</QueryState>;
}
