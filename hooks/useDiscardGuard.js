import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useFeedback } from '../context/FeedbackContext';

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the screen is closed while `hasChanges` is true. */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirm(DISCARD_CONFIRMATION)) navigation.dispatch(data.action);
  });
}
