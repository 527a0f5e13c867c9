import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToFocus = (listener) => focusManager.subscribe(listener);

/** Returns whether the user can see the current screen. */
export function useIsAppVisible() {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
