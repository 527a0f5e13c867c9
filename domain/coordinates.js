// Reads coordinates as map apps and search results print them.

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
// Captures the sign, degrees, minutes, seconds and hemisphere.
const ANGLE = `([+-]?) ?(${NUMBER}) ?(?:° ?(?:(${NUMBER}) ?' ?(?:(${NUMBER}) ?" ?)?)?)?([NSEW]?)`;
const ANGLE_GROUP_COUNT = 5;
const PAIR_PATTERN = new RegExp(`^${ANGLE}[ ,;/]+${ANGLE}$`);
const LEADING_HEMISPHERE_PATTERN = /^([NSEW]) ?([^NSEW]+?)[ ,;/]*([NSEW]) ?([^NSEW]+)$/;

const normalizeText = (text) =>
  text
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[()[\]\s]+/g, ' ')
    .trim()
    .toUpperCase()
    .replace(LEADING_HEMISPHERE_PATTERN, '$2$1, $4$3');

function parseAngle([sign, degrees, minutes = 0, seconds = 0, hemisphere]) {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return null;
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return {
    degrees: Number((isNegative ? -magnitude : magnitude).toFixed(6)),
    isLongitude: hemisphere === 'E' || hemisphere === 'W',
  };
}

/**
 * Reads `-33.8688, 151.2093`, `33.8688° S, 151.2093° E` or `33°52'07.7"S 151°12'33.5"E` as
 * `{ lat, lng }`. Returns null for text that it cannot read.
 */
export function parseCoordinates(text) {
  const groups = PAIR_PATTERN.exec(normalizeText(text))?.slice(1);
  if (!groups) return null;
  const first = parseAngle(groups.slice(0, ANGLE_GROUP_COUNT));
  const second = parseAngle(groups.slice(ANGLE_GROUP_COUNT));
  if (!first || !second) return null;
  const [latitude, longitude] = first.isLongitude ? [second, first] : [first, second];
  return { lat: latitude.degrees, lng: longitude.degrees };
}

/** `-33.8688, 151.2093` */
export const formatCoordinates = ({ lat, lng }) => `${lat}, ${lng}`;

/** Tests the bounding box of the mainland and Tasmania, as the server does. */
export const isInAustralia = ({ lat, lng }) => lat >= -44 && lat <= -9 && lng >= 112 && lng <= 154;
