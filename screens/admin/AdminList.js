import { AdminOfflineBanner } from './AdminOfflineBanner';
import { PagedList } from '../../components/PagedList';
import { useIsOnline } from '../../services/sync.service';

/** A `PagedList` that says when the phone is offline. */
export function AdminList({ query, header, ...props }) {
  const isOnline = useIsOnline();
  // Without data, or after a failed refresh, `PagedList` has its own notice.
  const hasOfflineBanner = !isOnline && query.isSuccess;
  return (
    <PagedList
      query={query}
      header={
        (header || hasOfflineBanner) && (
          <>
            {header}
            {hasOfflineBanner && <AdminOfflineBanner />}
          </>
        )
      }
      {...props}
    />
  );
}
