import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Stack';
import { useFeedback } from '../../../context/FeedbackContext';
import { useAllowRejoin, useRemovedMembers } from '../../../services/admin.service';
import { useIsOnline } from '../../../services/sync.service';
import { useFormatInstant } from '../../log/useFormatInstant';
import { AdminList } from '../AdminList';

export function RemovedMemberList() {
  return (
    <AdminList
      query={useRemovedMembers()}
      renderItem={({ item }) => <RemovedMemberCard member={item} />}
      emptyState={
        <EmptyState
          icon="person-remove-outline"
          title="Nobody is removed"
          message="Someone you remove from the depot shows here, and can’t rejoin until you allow it."
        />
      }
    />
  );
}

function RemovedMemberCard({ member }) {
  const { showToast, showError } = useFeedback();
  const formatInstant = useFormatInstant();
  const isOnline = useIsOnline();
  const allowRejoin = useAllowRejoin();

  const handleAllow = () =>
    allowRejoin
      .mutateAsync(member.id)
      .then(() => showToast(`${member.name} can choose this depot again`), showError);

  return (
    <Card>
      <Column gap="none">
        <AppText variant="heading">{member.name}</AppText>
        <AppText variant="secondary">Removed {formatInstant(member.removed_at)}</AppText>
      </Column>
      <Button
        variant="outline"
        label="Allow back"
        aria-label={`Allow back ${member.name}`}
        disabled={!isOnline || allowRejoin.isSuccess}
        isLoading={allowRejoin.isPending}
        onPress={handleAllow}
      />
    </Card>
  );
}
