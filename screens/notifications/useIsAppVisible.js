import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useIsLocked } from '../../context/LockContext';

const subscribeToFocus = (listener) => focusManager.subscribe(listener);

/** Returns whether the user can see the current screen. */
export function useIsAppVisible() {
  const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  return !useIsLocked() && isInForeground;
}
