import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { startApp } from '../startApp';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8000;

// Several native modules throw when a browser imports them, so each branch loads its own adapters.
if (Platform.OS === 'web') {
  const { fakes } = require('./fakes');
  startApp({
    device: { ...fakes, crypto: require('../device/crypto'), sqlite: require('../device/sqlite') },
    apiUrl: globalThis.DUTYLINE_API_URL ?? `http://${location.hostname}:${API_PORT}`,
  });
} else {
  // The API runs on the computer that serves this bundle.
  const [host] = Constants.expoConfig.hostUri.split(':');
  startApp({ device: require('../device').device, apiUrl: `http://${host}:${API_PORT}` });
}
