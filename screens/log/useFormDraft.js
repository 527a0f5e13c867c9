import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { DISCARD_CONFIRMATION } from '../../hooks/useDiscardGuard';
import { discardDraft, saveDraft } from '../../services/reports.service';

/**
 * Stores the form's values on every change, and asks before the screen closes with changes.
 * Returns a function that asks, empties the form and resolves with whether it did.
 */
export function useFormDraft({ draftKey, blankValues }, isSaved) {
  const account = useAccount();
  const navigation = useNavigation();
  const { confirm, showError } = useFeedback();
  const { values, isSubmitting, resetForm } = useFormikContext();
  const [openedValues] = useState(values);
  const hasChanges = !isEqual(values, blankValues);

  const storeValues = useEffectEvent(() => {
    // Merely opening a draft must not renew its age, and a submitted form has no draft.
    if (values === openedValues || isSubmitting || isSaved) return;
    saveDraft(account, draftKey, hasChanges ? values : null).catch(showError);
  });
  useEffect(() => storeValues(), [values]);

  async function confirmDiscard() {
    const isConfirmed = await confirm(DISCARD_CONFIRMATION);
    if (isConfirmed) await discardDraft(account, draftKey, values.photos).catch(showError);
    return isConfirmed;
  }

  usePreventRemove(hasChanges && !isSaved, async ({ data }) => {
    // Leaving during a submit would let the driver open the draft and submit it again.
    if (!isSubmitting && (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return async () => {
    const isConfirmed = await confirmDiscard();
    if (isConfirmed) resetForm({ values: blankValues });
    return isConfirmed;
  };
}
