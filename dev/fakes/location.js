// Uses the browser's geolocation. A test sets `globalThis.fakeLocation` to `disabled` or `timeout`.

const MAX_POSITION_AGE_MS = 60_000;

const queryPosition = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { maximumAge: MAX_POSITION_AGE_MS }),
  );

export async function requestPermission() {
  if (globalThis.fakeLocation) return true;
  if (!globalThis.navigator?.geolocation) return false;
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state !== 'prompt') return state === 'granted';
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
