import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { QueryState } from '../../components/QueryState';
import { AccountContext } from '../../context/AccountContext';
import { useCredentials, useRuntime } from '../../context/RuntimeContext';
import { connectStoreToQueries, createQueryClient } from '../../services/queryClient';

/** Opens the signed-in user's data, with a query cache that no other user shares. */
export function AccountProvider({ children }) {
  const runtime = useRuntime();
  const { user_id: userId } = useCredentials();
  const query = useQuery({
    queryKey: ['account', userId],
    queryFn: runtime.getAccount,
    gcTime: 0,
    staleTime: Infinity,
    structuralSharing: false,
  });
  return (
    <QueryState query={query}>
      {(account) => (
        <AccountScope key={account.userId} account={account}>
          {children}
        </AccountScope>
      )}
    </QueryState>
  );
}

export function AccountScope({ account, children }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const disconnect = connectStoreToQueries(account.store, queryClient);
    return () => {
      disconnect();
      queryClient.clear();
    };
  }, [account, queryClient]);

  useEffect(() => {
    account.sync.synchronize();
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') account.sync.synchronize();
    });
    const unsubscribeFromNetwork = account.device.network.subscribe((isConnected) => {
      if (isConnected) account.sync.synchronize();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [account]);

  return (
    <AccountContext.Provider value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext.Provider>
  );
}
