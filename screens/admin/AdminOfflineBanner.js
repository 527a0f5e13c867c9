import { OfflineBanner } from '../../components/OfflineBanner';

export function AdminOfflineBanner() {
  return <OfflineBanner message="The admin console needs a connection." />;
}
