import { EmptyState } from '../../components/EmptyState';

export function MissingRoster() {
  return (
    <EmptyState
      icon="document-outline"
      title="This roster is no longer here"
      message="Go back to see the rosters that you have."
    />
  );
}
