import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useFeedback } from '../../../context/FeedbackContext';

/** Asks whether to keep or discard the draft when the driver leaves the editor. */
export function LeaveGuard({ hasDraft, onKeep, onDiscard }) {
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const [blockedAction, setBlockedAction] = useState(null);
  // The review screen closes the editor from above once the roster is saved.
  const isFocused = useIsFocused();
  usePreventRemove(hasDraft && isFocused, ({ data }) => setBlockedAction(data.action));

  async function leave(settleDraft) {
    setBlockedAction(null);
    try {
      await settleDraft();
      navigation.dispatch(blockedAction);
    } catch (error) {
      showError(error);
    }
  }

  if (!blockedAction) return null;
  return (
    <Sheet title="This roster isn’t saved yet" onClose={() => setBlockedAction(null)}>
      <AppText color="secondary">
        Your shifts won’t change until you save it. A draft waits in My roster lines.
      </AppText>
      <Button label="Keep as a draft" onPress={() => leave(onKeep)} />
      <Button variant="danger" label="Discard" onPress={() => leave(onDiscard)} />
    </Sheet>
  );
}
