import * as SecureStore from 'expo-secure-store';

// The background task reads the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const getItem = (key) => SecureStore.getItemAsync(key, OPTIONS);

export const setItem = (key, value) => SecureStore.setItemAsync(key, value, OPTIONS);
