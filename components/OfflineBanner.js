import { Banner } from './Banner';
import { useIsOnline } from '../services/sync.service';

/** Shows `message` while the phone has no connection. */
export function OfflineBanner({ message }) {
  if (useIsOnline()) return null;
  return <Banner icon="cloud-offline-outline" message={`You’re offline. ${message}`} />;
}
