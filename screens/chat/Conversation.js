import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { isUnreachable } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { ErrorState, LoadingState, QueryState } from '../../components/QueryState';
import { useIsChatOffline, useReadReceipts, useThread } from '../../services/chat.service';
import { useIsOnline } from '../../services/sync.service';
import { spacing } from '../../styles/theme';
import { useIsAppVisible } from '../notifications/useIsAppVisible';

function ConnectionBanner() {
  const cause = useIsOnline() ? 'Can’t reach the server.' : 'You’re offline.';
  return (
    <Banner
      icon="cloud-offline-outline"
      message={`${cause} Messages will send when you reconnect.`}
    />
  );
}

/** Shown while no message is stored. Offline, the user can still write the first one. */
function EmptyThread({ thread, remote, children }) {
  const isKnownEmpty = thread?.last_sequence === 0;
  if (isKnownEmpty || (remote.isError && isUnreachable(remote.error))) return children;
  if (!remote.isError) return <LoadingState />;
  return (
    <ErrorState
      error={remote.error}
      onRetry={() => remote.refetch()}
      isRetrying={remote.isFetching}
    />
  );
}

/** A thread's messages above its composer, for the driver or an admin. */
export function Conversation({ address, notice, emptyState, isReadOnly }) {
  const { local, remote, hasMissingMessages, loadOlder } = useThread(address);
  const isOffline = useIsChatOffline();
  const isFocused = useIsFocused();
  const isAppVisible = useIsAppVisible();
  useReadReceipts(address, local.data, isFocused && isAppVisible);

  return (
    <>
      <ScrollView style={styles.notices} contentContainerStyle={styles.noticesContent}>
        {isOffline && <ConnectionBanner />}
        {notice}
      </ScrollView>
      <QueryState query={local}>
        {({ thread, messages }) =>
          messages.length === 0 ? (
            <ScrollView contentContainerStyle={styles.empty}>
              <EmptyThread thread={thread} remote={remote}>
                {emptyState}
              </EmptyThread>
            </ScrollView>
          ) : (
            <MessageList
              address={address}
              thread={thread}
              messages={messages}
              isOffline={isOffline}
              olderQuery={hasMissingMessages ? remote : null}
              onLoadOlder={loadOlder}
            />
          )
        }
      </QueryState>
      {!isReadOnly && <Composer address={address} />}
    </>
  );
}

const styles = StyleSheet.create({
  // With large text and the keyboard open, long notices must leave room for the composer.
  notices: { flexGrow: 0, maxHeight: '40%' },
  noticesContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  empty: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
