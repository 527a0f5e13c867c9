import * as yup from 'yup';

import { formatCoordinates, isInAustralia, parseCoordinates } from './coordinates';
import { parseDecimal } from './input';

const MIN_RADIUS_M = 50;
const MAX_RADIUS_M = 5000;

function describeLikelyCause({ lat, lng }) {
  if (isInAustralia({ lat: -lat, lng })) {
    return `The latitude needs a minus sign. Try ${formatCoordinates({ lat: -lat, lng })}`;
  }
  const unsigned = { lat: -Math.abs(lat), lng: Math.abs(lng) };
  if (isInAustralia(unsigned)) {
    return `The longitude is east, with no minus sign. Try ${formatCoordinates(unsigned)}`;
  }
  const swapped = { lat: -Math.abs(lng), lng: Math.abs(lat) };
  if (isInAustralia(swapped)) {
    return `The numbers look swapped. Try ${formatCoordinates(swapped)}`;
  }
  return 'Check for a missing digit. Latitude is from -9 to -44, and longitude from 112 to 154.';
}

/** Returns why `text` is not a depot's position, or null if it is one. */
export function getCoordinatesError(text = '') {
  const position = parseCoordinates(text);
  if (!position) return 'Enter a latitude and longitude, like -33.8688, 151.2093';
  if (isInAustralia(position)) return null;
  return `That’s outside Australia. ${describeLikelyCause(position)}`;
}

/** Reads `300`, `300 m` or `1.5 km` as metres. Returns null if unreadable or out of range. */
export function parseRadius(text = '') {
  const value = parseDecimal(text.replace(/k?m\s*$/i, ''));
  const metres = Math.round(/km\s*$/i.test(text) ? value * 1000 : value);
  return metres >= MIN_RADIUS_M && metres <= MAX_RADIUS_M ? metres : null;
}

export const depotLocationSchema = yup.object({
  coordinates: yup.string().test((text, context) => {
    const message = getCoordinatesError(text);
    return message === null || context.createError({ message });
  }),
  radius: yup
    .string()
    .test('range', 'Enter from 50 to 5,000 metres', (text) => parseRadius(text) !== null),
});

/** `position`, if given, replaces the depot's own. */
export const buildDepotLocationForm = (depot, position = depot) => ({
  coordinates: position.lat === null ? '' : formatCoordinates(position),
  radius: String(depot.radius_m),
});

export const parseDepotLocationForm = (values) => ({
  ...parseCoordinates(values.coordinates),
  radius_m: parseRadius(values.radius),
});
