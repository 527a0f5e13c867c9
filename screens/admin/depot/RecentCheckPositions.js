import uniqBy from 'lodash/uniqBy';

import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { formatCoordinates } from '../../../domain/coordinates';
import { useAdminChecks } from '../../../services/admin.service';
import { useFormatInstant } from '../../log/useFormatInstant';

const MAX_POSITION_COUNT = 4;

/** Offers the distinct positions of the latest checks, and marks the one in `coordinates`. */
export function RecentCheckPositions({ coordinates, onPick }) {
  const formatInstant = useFormatInstant();
  const { data: latestChecks = [] } = useAdminChecks();
  const locatedChecks = latestChecks.filter((check) => check.lat !== null);
  const checks = uniqBy(locatedChecks, formatCoordinates).slice(0, MAX_POSITION_COUNT);
  if (checks.length === 0) return null;
  return (
    <Section
      title="Or use a recent check’s location"
      footnote="Choose one that you know was done at the depot. A check’s location is rounded to about 100 m."
    >
      <ListCard>
        {checks.map((check) => {
          const isSelected = formatCoordinates(check) === coordinates;
          return (
            <ListRow
              key={check.id}
              role="radio"
              aria-checked={isSelected}
              icon={isSelected ? 'radio-button-on' : 'radio-button-off'}
              title={`Bus ${check.bus_no} · ${check.driver_name}`}
              subtitle={formatInstant(check.created_at)}
              onPress={() => onPick(check)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
