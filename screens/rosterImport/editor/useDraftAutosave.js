import { useEffect, useEffectEvent, useRef } from 'react';

import { useFeedback } from '../../../context/FeedbackContext';
import { useStoreDraft } from '../../../services/rostersDraft.service';

const AUTOSAVE_DELAY_MS = 300;

/**
 * Stores `draft` shortly after each change, so that it survives an app kill. Returns a function
 * that stores a draft, or null, at once and in place of the pending write.
 */
export function useDraftAutosave(draft, isEnabled) {
  const { showError } = useFeedback();
  const { mutate, mutateAsync } = useStoreDraft();
  const timer = useRef(null);
  const storeLatestDraft = useEffectEvent(() => mutate(draft, { onError: showError }));

  useEffect(() => {
    if (isEnabled) timer.current = setTimeout(() => storeLatestDraft(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer.current);
  }, [draft, isEnabled]);

  return (value) => {
    clearTimeout(timer.current);
    return mutateAsync(value);
  };
}
