import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { getErrorMessage, isUnreachable } from '../api/errors';
import { colors, spacing } from '../styles/theme';

export function LoadingState() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.accent}
      style={styles.loading}
    />
  );
}

export function ErrorState({ error, onRetry, isRetrying }) {
  const content = isUnreachable(error)
    ? {
        icon: 'cloud-offline-outline',
        title: 'This needs a connection',
        message: 'Dutyline can’t reach the server. Check your signal and try again.',
      }
    : {
        icon: 'alert-circle-outline',
        color: 'error',
        title: 'Couldn’t load this',
        message: getErrorMessage(error),
      };
  return (
    <EmptyState {...content}>
      <Button variant="outline" label="Try again" onPress={onRetry} isLoading={isRetrying} />
    </EmptyState>
  );
}

/** Renders `children(query.data)`, or the loading or error state while there is no data. */
export function QueryState({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingState />;
  return (
    <ErrorState error={query.error} onRetry={() => query.refetch()} isRetrying={query.isFetching} />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: spacing.xxl },
});
