import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../context/AccountContext';
import { formatCount } from '../../domain/format';
import { useSettingsQuery } from '../../services/profile.service';
import { useIsRestored, useSyncStatus } from '../../services/sync.service';
import { useSignOut } from '../auth/useSignOut';

/** Renders `children` once this phone holds the user's history and their settings are loaded. */
export function RestoreGate({ children }) {
  return (
    <QueryState query={useIsRestored()}>
      {(isRestored) => (isRestored ? <SettingsGate>{children}</SettingsGate> : <RestoreScreen />)}
    </QueryState>
  );
}

function SettingsGate({ children }) {
  return <QueryState query={useSettingsQuery()}>{() => children}</QueryState>;
}

function RestoreScreen() {
  const { sync } = useAccount();
  const signOut = useSignOut();
  const { error, isSyncing, progress } = useSyncStatus();
  if (error) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-offline-outline"
          title="Your records aren’t all here yet"
          message={
            'Dutyline couldn’t finish downloading them. Check your signal: it carries on from where it stopped.'
          }
        >
          <Button label="Try again" isLoading={isSyncing} onPress={sync.synchronize} />
          <Button variant="text" label="Sign out" onPress={signOut} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <EmptyState
        icon="cloud-download-outline"
        title="Getting your records"
        message={
          progress
            ? `${progress.pulledCount} of ${formatCount(progress.totalCount, 'record')}`
            : 'Your rosters, shifts and rates are on their way.'
        }
      >
        <View>
          <ProgressBar
            progress={progress ? progress.pulledCount / (progress.totalCount || 1) : 0}
          />
        </View>
      </EmptyState>
    </Screen>
  );
}
