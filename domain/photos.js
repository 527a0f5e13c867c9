export const MAX_PHOTO_COUNT = 6;
const LONG_EDGE_PIXELS = 1600;

/** Returns the one dimension to resize to, or null if the image is small enough. */
export function getResizeTarget({ width, height }) {
  if (Math.max(width, height) <= LONG_EDGE_PIXELS) return null;
  return width >= height ? { width: LONG_EDGE_PIXELS } : { height: LONG_EDGE_PIXELS };
}
