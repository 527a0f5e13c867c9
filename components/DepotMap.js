import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Banner } from './Banner';
import { LoadingState } from './QueryState';
import { Column } from './Stack';
import { useDevice } from '../context/RuntimeContext';
import { formatDistance } from '../domain/checks';
import { getCompassDirection } from '../domain/compass';
import { useMapHtml } from '../services/map.service';
import { colors, radius } from '../styles/theme';

const MAP_COLORS = {
  land: colors.mapLand,
  water: colors.highlight,
  accent: colors.accent,
  border: colors.border,
  text: colors.text,
  secondary: colors.secondary,
};

function describePin(depot, check) {
  if (!depot) return { label: 'Check', color: colors.warning };
  const isAway = check.distance_m > depot.radius_m;
  return {
    label: `${formatDistance(check.distance_m)} ${getCompassDirection(depot, check)}`,
    color: isAway ? colors.error : colors.success,
  };
}

const buildScene = (depot, check) => ({
  colors: MAP_COLORS,
  depot: depot && { lat: depot.lat, lng: depot.lng, radius: depot.radius_m, label: depot.name },
  pin: check && {
    lat: check.lat,
    lng: check.lng,
    radius: check.accuracy_m ?? 0,
    ...describePin(depot, check),
  },
});

const getIfPositioned = (item) => (item?.lat == null ? null : item);

/** Shows the depot's circle and a check's pin. Either may be absent or have no position. */
export function DepotMap({ depot, check }) {
  const { PageView } = useDevice().mapPage;
  // A covered screen releases its WebView, so that only one exists at a time.
  const isFocused = useIsFocused();
  const { data: template, isError, refetch } = useMapHtml();
  const scene = buildScene(getIfPositioned(depot), getIfPositioned(check));
  // With `<` escaped, no text can close the script element that holds the JSON.
  const sceneJson = JSON.stringify(scene).replaceAll('<', '\\u003c');
  const html = useMemo(
    () => template?.replace('{{scene}}', () => sceneJson),
    [template, sceneJson],
  );

  if (!scene.depot && !scene.pin) return null;
  if (isError) {
    return (
      <Banner
        color="warning"
        message="Couldn’t load the map."
        actionLabel="Retry"
        onAction={() => refetch()}
      />
    );
  }
  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        aria-label={`Map: ${(scene.pin ?? scene.depot).label}`}
        style={styles.map}
      >
        {!html && <LoadingState />}
        {html && isFocused && <PageView html={html} style={styles.page} />}
      </View>
      <AppText variant="label" color="secondary" align="right" style={styles.credit}>
        © OpenStreetMap contributors · GeoNames · Leaflet
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 220,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.mapLand,
  },
  page: { backgroundColor: colors.mapLand },
  credit: { fontWeight: '400' },
});
