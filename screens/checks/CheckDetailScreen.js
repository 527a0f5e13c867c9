import { CheckDetails } from './CheckDetails';
import { Banner } from '../../components/Banner';
import { LOCATION_FAILURE_LABELS, formatDistance } from '../../domain/checks';
import { useCheckFaults } from '../../services/checks.service';
import { useReport } from '../../services/reports.service';
import { ReportDetailScreen } from '../log/ReportDetailScreen';

export function CheckDetailScreen({ route }) {
  const { checkId } = route.params;
  const faults = useCheckFaults(checkId).data ?? [];
  return (
    <ReportDetailScreen title="Bus check" noun="check" query={useReport('bus_check', checkId)}>
      {(check) => (
        <CheckDetails check={check} faults={faults}>
          <LocationBanner check={check} />
        </CheckDetails>
      )}
    </ReportDetailScreen>
  );
}

function LocationBanner({ check }) {
  if (check.lat === null) {
    const reason = LOCATION_FAILURE_LABELS[check.location_failure ?? 'unavailable'];
    return (
      <Banner color="warning" icon="help-circle-outline" message={`No location. ${reason}.`} />
    );
  }
  const message = Number.isFinite(check.distance_m)
    ? `Checked about ${formatDistance(check.distance_m)} from the depot.`
    : 'Approximate location recorded.';
  return <Banner icon="location-outline" message={message} />;
}
