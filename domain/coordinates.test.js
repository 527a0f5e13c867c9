import { parseCoordinates } from './coordinates';

it.each([
  '-33.8688, 151.2093',
  ' -33.8688,151.2093\n',
  '-33.8688 151.2093',
  '(−33.8688, 151.2093)',
  '33.8688° S, 151.2093° E',
  '33.8688s 151.2093e',
  '-33.8688° S, 151.2093° E',
  'S 33.8688° E 151.2093°',
  '151.2093° E, 33.8688° S',
  '33°52′07.68″S 151°12′33.48″E',
  `33° 52' 7.68" S, 151° 12' 33.48" E`,
  `S33°52.128' E151°12.558'`,
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: -33.8688, lng: 151.2093 });
});

it.each(['', '-33.8688', '1 Church St, Parramatta', '-33.8, 151.2, 17', `33°72'S 151°12'E`])(
  'does not read %j',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
