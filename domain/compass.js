import { floorModulo } from './calendar';

const DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** Names the direction from `origin` to `target`, each `{ lat, lng }`. */
export function getCompassDirection(origin, target) {
  const northward = target.lat - origin.lat;
  const eastward = (target.lng - origin.lng) * Math.cos((origin.lat * Math.PI) / 180);
  const octant = Math.round(Math.atan2(eastward, northward) / (Math.PI / 4));
  return DIRECTIONS[floorModulo(octant, DIRECTIONS.length)];
}
