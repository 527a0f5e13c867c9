const LOCATION_TIMEOUT_MS = 10_000;

const buildFailure = (reason) => ({
  lat: null,
  lng: null,
  accuracy_m: null,
  location_failure: reason,
});

/**
 * Resolves with the location fields of a check, and never rejects. `location` is the device
 * adapter. The timeout starts after the permission dialog.
 */
export async function captureLocation(location) {
  let timer;
  try {
    if (!(await location.isSwitchedOn())) return buildFailure('disabled');
    if (!(await location.requestPermission())) return buildFailure('denied');
    const timeout = new Promise((resolve) => {
      timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    });
    const position = await Promise.race([location.getPosition(), timeout]);
    return position ? { ...position, location_failure: null } : buildFailure('timeout');
  } catch {
    return buildFailure('unavailable');
  } finally {
    clearTimeout(timer);
  }
}
