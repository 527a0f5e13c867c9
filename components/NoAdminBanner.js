import { Banner } from './Banner';
import { useDepot } from '../services/depot.service';

/** Says that nobody will see `subject`, such as "this check", while the depot has no admin. */
export function NoAdminBanner({ subject }) {
  const { data: depot } = useDepot();
  if (depot === undefined || depot?.has_admin) return null;
  const message = depot
    ? `Your depot has no admin yet, so nobody will see ${subject} for now. An admin who joins later will. To get one, your supervisor signs in to Dutyline and asks whoever runs your Dutyline server for admin access.`
    : `You aren’t in a depot, so nobody will see ${subject}. Choose your depot in Settings.`;
  return <Banner color="warning" icon="people-outline" message={message} />;
}
