import { useEffect, useRef } from 'react';

import { AdminOfflineBanner } from './AdminOfflineBanner';
import { PagedList } from '../../components/PagedList';
import { useIsOnline } from '../../services/sync.service';

/** A `PagedList` that says when the phone is offline. A new `scrollKey` scrolls it to the top. */
export function AdminList({ query, header, scrollKey, ...props }) {
  const isOnline = useIsOnline();
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);
  // Without data, or after a failed refresh, `PagedList` has its own notice.
  const hasOfflineBanner = !isOnline && query.isSuccess;
  return (
    <PagedList
      ref={listRef}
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
