import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DepotMap } from '../../../components/DepotMap';
import { LOCATION_FAILURE_LABELS, formatDistance } from '../../../domain/checks';

// A fix that is less accurate than this can put a check on the wrong side of the depot's radius.
const POOR_ACCURACY_M = 100;

/** The map of `check`, or the reason that it has none. */
export function CheckLocation({ check, depot }) {
  const navigation = useNavigation();
  const { lat, lng } = check;
  if (lat === null) {
    const reason = LOCATION_FAILURE_LABELS[check.location_failure ?? 'unavailable'];
    return <AppText color="secondary">{reason}.</AppText>;
  }
  return (
    <>
      <DepotMap depot={depot} check={check} />
      {check.accuracy_m > POOR_ACCURACY_M && (
        <AppText variant="secondary">
          The phone’s location could be out by {formatDistance(check.accuracy_m)}.
        </AppText>
      )}
      {check.location_status === 'depot_not_set' && (
        <Button
          variant="outline"
          icon="location-outline"
          label="Use as depot location"
          onPress={() => navigation.navigate('DepotLocation', { position: { lat, lng } })}
        />
      )}
    </>
  );
}
