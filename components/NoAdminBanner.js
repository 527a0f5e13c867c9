import { Banner } from './Banner';
import { useDepot } from '../services/depot.service';

/** Says that nobody will see `subject`, such as "this check", while the depot has no admin. */
export function NoAdminBanner({ subject }) {
  const { data: depot } = useDepot();
  if (depot === undefined || depot?.has_admin) return null;
  const message = depot
    ? `Your depot has no admin yet, so nobody will see ${subject} for now. A later admin will. Your supervisor can sign in and ask for admin access.`
    : `You aren’t in a depot, so nobody will see ${subject}. Choose your depot in Settings.`;
  return <Banner color="warning" icon="people-outline" message={message} />;
}
