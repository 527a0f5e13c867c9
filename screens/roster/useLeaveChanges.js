import { useFeedback } from '../../context/FeedbackContext';
import { useMarkLeave, useRemoveLeave, useReplaceLeave } from '../../services/leave.service';

/** Returns `markLeave(values)` and `removeLeave(range)`. Each offers to undo what it did. */
export function useLeaveChanges() {
  const { showToast, showError } = useFeedback();
  const markLeave = useMarkLeave();
  const removeLeave = useRemoveLeave();
  const replaceLeave = useReplaceLeave();

  const offerUndo = (message, previousLeave) =>
    showToast(message, {
      actionLabel: 'Undo',
      onAction: () => replaceLeave.mutateAsync(previousLeave).catch(showError),
    });

  return {
    markLeave: async (values) => offerUndo('Leave saved', await markLeave.mutateAsync(values)),
    removeLeave: async (range) => offerUndo('Leave removed', await removeLeave.mutateAsync(range)),
  };
}
