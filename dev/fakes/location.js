// Uses the browser's geolocation. A test sets `globalThis.fakeLocation` to `disabled` or `timeout`.

const queryPosition = () =>
  new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject));

export async function requestPermission() {
  if (globalThis.fakeLocation) return true;
  if (!globalThis.navigator?.geolocation) return false;
  return queryPosition().then(
    () => true,
    (error) => error.code !== error.PERMISSION_DENIED,
  );
}

export const isSwitchedOn = async () => globalThis.fakeLocation !== 'disabled';

export async function getPosition() {
  if (globalThis.fakeLocation === 'timeout') return new Promise(() => {});
  const { coords } = await queryPosition();
  return { lat: coords.latitude, lng: coords.longitude, accuracy_m: coords.accuracy };
}
