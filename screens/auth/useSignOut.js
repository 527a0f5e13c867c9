import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useRuntime } from '../../context/RuntimeContext';
import { formatCount } from '../../domain/format';
import { signOut } from '../../services/auth.service';
import { loadUploads } from '../../services/uploads.service';

function buildConfirmation(pendingCount) {
  if (pendingCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Shift reminders stop, and you’ll need an email code to get back in.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${formatCount(pendingCount, 'record isn’t', 'records aren’t')} uploaded`,
    message:
      'What isn’t uploaded stays on this phone only, and uploads when you next sign in here. Until then it won’t reach your depot or another phone.',
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  };
}

/** Returns a function that asks first, warning about anything not uploaded, then signs out. */
export function useSignOut() {
  const runtime = useRuntime();
  const account = useAccount();
  const { confirm, showError } = useFeedback();

  async function confirmAndSignOut() {
    const { refused, waiting } = await loadUploads(account);
    if (await confirm(buildConfirmation(refused.length + waiting.length))) await signOut(runtime);
  }
  return () => confirmAndSignOut().catch(showError);
}
