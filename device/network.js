import NetInfo from '@react-native-community/netinfo';

// NetInfo's reachability probe would otherwise contact a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(isConnected)` on each change, and returns the unsubscribe function. */
export const subscribe = (listener) =>
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));
