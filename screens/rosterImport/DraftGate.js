import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useFeedback } from '../../context/FeedbackContext';
import { DISCARD_CONFIRMATION } from '../../hooks/useDiscardGuard';
import { useStoreDraft, useStoredDraft } from '../../services/rostersDraft.service';

/** The phone holds one draft, so the driver finishes or discards it before `children` start one. */
export function DraftGate({ title, children }) {
  const navigation = useNavigation();
  const { confirm, showError } = useFeedback();
  const query = useStoredDraft();
  const storeDraft = useStoreDraft();

  async function discardDraft() {
    if (await confirm({ ...DISCARD_CONFIRMATION, cancelLabel: 'Keep it' })) {
      storeDraft.mutate(null, { onError: showError });
    }
  }

  if (query.data === null || storeDraft.isSuccess) return children;
  return (
    <Screen title={title}>
      <QueryState query={query}>
        {(draft) => (
          <EmptyState
            icon="create-outline"
            title="You have an unsaved roster"
            message={`“${draft.settings.name}” is as you left it.`}
          >
            <Button
              label="Continue with it"
              onPress={() => navigation.replace('RosterEditor', { isResuming: true })}
            />
            <Button variant="text" label="Discard it and start again" onPress={discardDraft} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
