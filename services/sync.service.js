import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useLocalValue } from './localQuery';
import { useAccount } from '../context/AccountContext';
import { IS_RESTORED_KEY } from '../sync/pull';

/** Returns `{ isSyncing, error, progress }`. */
export function useSyncStatus() {
  const { status } = useAccount().sync;
  return useSyncExternalStore(status.subscribe, status.getValue);
}

const subscribeToOnline = (listener) => onlineManager.subscribe(listener);

export const useIsOnline = () =>
  useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());

export const useIsRestored = () => useLocalValue(IS_RESTORED_KEY);
