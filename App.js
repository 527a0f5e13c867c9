import { QueryClientProvider, focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { FeedbackProvider } from './components/FeedbackProvider';
import { QueryState } from './components/QueryState';
import { RuntimeContext } from './context/RuntimeContext';
import { AuthGate } from './screens/auth/AuthGate';
import { PinLock } from './screens/auth/PinLock';
import { ProfileGate } from './screens/auth/ProfileGate';
import { AccountProvider } from './screens/navigation/AccountProvider';
import { MainNavigator } from './screens/navigation/MainNavigator';
import { RestoreGate } from './screens/uploads/RestoreGate';
import { createQueryClient } from './services/queryClient';
import { getRuntime } from './services/runtime';
import { colors, paperTheme } from './styles/theme';

/** `device` holds one adapter per phone capability. The entry point chooses them. */
export function App({ device, apiUrl }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    onlineManager.setEventListener(device.network.subscribe);
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [device]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <PaperProvider theme={paperTheme}>
          <ErrorBoundary>
            <QueryClientProvider client={queryClient}>
              <RuntimeProvider device={device} apiUrl={apiUrl}>
                <AuthGate>
                  <AccountProvider>
                    <PinLock>
                      <FeedbackProvider>
                        <RestoreGate>
                          <ProfileGate>
                            <MainNavigator />
                          </ProfileGate>
                        </RestoreGate>
                      </FeedbackProvider>
                    </PinLock>
                  </AccountProvider>
                </AuthGate>
              </RuntimeProvider>
            </QueryClientProvider>
          </ErrorBoundary>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RuntimeProvider({ device, apiUrl, children }) {
  const query = useQuery({
    queryKey: ['runtime'],
    queryFn: () => getRuntime({ device, apiUrl }),
    gcTime: Infinity,
    staleTime: Infinity,
    structuralSharing: false,
  });
  return (
    <QueryState query={query}>
      {(runtime) => <RuntimeContext.Provider value={runtime}>{children}</RuntimeContext.Provider>}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
