import * as Location from 'expo-location';

/** Resolves with whether location may be used, asking the user if they have not answered. */
export const requestPermission = async () =>
  (await Location.requestForegroundPermissionsAsync()).granted;

export const isSwitchedOn = () => Location.hasServicesEnabledAsync();

/** Resolves with `{ lat, lng, accuracy_m }`. It has no timeout. */
export async function getPosition() {
  const { coords } = await Location.getCurrentPositionAsync({
    // Accurate to about 100 m, which Wi-Fi gives quickly, also inside a shed.
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
  return { lat: coords.latitude, lng: coords.longitude, accuracy_m: coords.accuracy };
}
