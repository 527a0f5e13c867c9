const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Returns an exponential delay with jitter. `failureCount` is 1 after the first failure. */
export function getBackoffDelay(failureCount) {
  const ceiling = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return ceiling / 2 + (Math.random() * ceiling) / 2;
}
