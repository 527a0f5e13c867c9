import { RecentCheckPositions } from './RecentCheckPositions';
import { DepotMap } from '../../../components/DepotMap';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useFeedback } from '../../../context/FeedbackContext';
import { formatCoordinates } from '../../../domain/coordinates';
import {
  buildDepotLocationForm,
  depotLocationSchema,
  getCoordinatesError,
  parseDepotLocationForm,
} from '../../../domain/depotLocationForm';
import { useSetDepotLocation } from '../../../services/admin.service';
import { useDepot } from '../../../services/depot.service';
import { AdminOfflineBanner } from '../AdminOfflineBanner';

const TITLE = 'Depot location';
const MAX_COORDINATES_LENGTH = 80;

/** `route.params.position` is the `{ lat, lng }` of a check to start from. */
export function DepotLocationScreen({ navigation, route }) {
  const { showToast } = useFeedback();
  const query = useDepot();
  const setLocation = useSetDepotLocation();
  const depot = query.data;

  async function handleSubmit(values) {
    await setLocation.mutateAsync(parseDepotLocationForm(values));
    showToast('Depot location saved');
    navigation.goBack();
  }

  if (!depot) {
    return (
      <Screen title={TITLE}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={TITLE}
      submitLabel="Save location"
      initialValues={buildDepotLocationForm(depot, route.params?.position)}
      validationSchema={depotLocationSchema}
      onSubmit={handleSubmit}
    >
      {({ values, setFieldValue }) => (
        <>
          <AdminOfflineBanner />
          <TextField
            name="coordinates"
            label="Coordinates"
            placeholder="-33.8688, 151.2093"
            hint="In your maps app, press and hold the middle of the yard, then copy its coordinates."
            maxLength={MAX_COORDINATES_LENGTH}
            autoCorrect={false}
          />
          <TextField
            name="radius"
            label="Radius"
            suffix="metres"
            hint="A check further away than this shows as away from depot. Earlier checks update too."
            inputMode="numeric"
          />
          <MapPreview depot={depot} values={values} />
          <RecentCheckPositions
            coordinates={values.coordinates}
            onPick={(check) => setFieldValue('coordinates', formatCoordinates(check))}
          />
        </>
      )}
    </FormScreen>
  );
}

function MapPreview({ depot, values }) {
  if (getCoordinatesError(values.coordinates)) return null;
  const { lat, lng, radius_m } = parseDepotLocationForm(values);
  return <DepotMap depot={{ ...depot, lat, lng, radius_m: radius_m ?? depot.radius_m }} />;
}
