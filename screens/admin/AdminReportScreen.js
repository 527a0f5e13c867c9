import { AdminOfflineBanner } from './AdminOfflineBanner';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';

/** Shows one check or incident. `children(report)` renders it once `query` has loaded. */
export function AdminReportScreen({ title, query, children }) {
  return (
    <Screen title={title} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(report) => (
          <>
            <AdminOfflineBanner />
            {children(report)}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
