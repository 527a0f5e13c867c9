import * as Location from 'expo-location';

import { getPosition, isSwitchedOn, requestPermission } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

it('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await requestPermission()).toBe(false);
});

it('reports that location is switched off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await isSwitchedOn()).toBe(false);
});

it('converts a position to the fields of a check', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: -33.815, longitude: 151.003, accuracy: 35, altitude: 12 },
  });

  expect(await getPosition()).toEqual({ lat: -33.815, lng: 151.003, accuracy_m: 35 });
});
