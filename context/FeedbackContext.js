import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which resolves
 * with the user's answer; `showToast(message, { actionLabel, onAction })`; and `showError(error)`.
 */
export const useFeedback = () => useContext(FeedbackContext);
