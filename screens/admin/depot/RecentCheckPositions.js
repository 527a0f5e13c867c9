import uniqBy from 'lodash/uniqBy';

import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { formatCoordinates } from '../../../domain/coordinates';
import { useAdminChecks } from '../../../services/admin.service';
import { useFormatInstant } from '../../log/useFormatInstant';

const MAX_POSITION_COUNT = 4;

/** Offers the distinct positions of the latest checks, and marks the one in `coordinates`. */
export function RecentCheckPositions({ coordinates, onPick }) {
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
        {checks.map((check) => (
          <PositionOption
            key={check.id}
            check={check}
            isSelected={formatCoordinates(check) === coordinates}
            onPress={() => onPick(check)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function PositionOption({ check, isSelected, onPress }) {
  const formatInstant = useFormatInstant();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        icon={isSelected ? 'radio-button-on' : 'radio-button-off'}
        title={`Bus ${check.bus_no} · ${check.driver_name}`}
        subtitle={formatInstant(check.created_at)}
      />
    </Touchable>
  );
}
