import { Chip } from '../../../components/Chip';
import { formatDistance } from '../../../domain/checks';

const BADGES = {
  at_depot: { text: 'At depot', icon: 'location', color: 'success' },
  away: { text: 'Away from depot', icon: 'location', color: 'error' },
  no_location: { text: 'No location', icon: 'help-circle', color: 'warning' },
  depot_not_set: { text: 'Depot location not set', icon: 'location-outline', color: 'secondary' },
};

export function LocationBadge({ check }) {
  const { text, ...appearance } = BADGES[check.location_status];
  const label = check.distance_m === null ? text : `${text} · ${formatDistance(check.distance_m)}`;
  return <Chip label={label} {...appearance} />;
}
