import { useEffect, useState } from 'react';

import { AuthLayout } from './AuthLayout';
import { CodeScreen } from './CodeScreen';
import { SignInScreen } from './SignInScreen';
import { ErrorState, LoadingState, QueryState } from '../../components/QueryState';
import { useCredentials } from '../../context/RuntimeContext';
import {
  eraseDeletedAccount,
  useInstallationCheck,
  useRuntimeMutation,
  useSessionRenewal,
} from '../../services/auth.service';

/** Renders `children` while there is a token, and email sign-in otherwise. */
export function AuthGate({ children }) {
  const { token, is_deleted: isDeleted } = useCredentials();
  return (
    <QueryState query={useInstallationCheck()}>
      {() => {
        if (isDeleted) return <ErasureScreen />;
        return token ? <SignedInSession>{children}</SignedInSession> : <EmailSignIn />;
      }}
    </QueryState>
  );
}

function SignedInSession({ children }) {
  useSessionRenewal();
  return children;
}

function EmailSignIn() {
  const { pending_sign_in: pendingSignIn } = useCredentials();
  // Fills the form again after "Use a different email", so that a typo is quick to fix.
  const [cancelledSignIn, setCancelledSignIn] = useState(null);
  if (!pendingSignIn) return <SignInScreen cancelledSignIn={cancelledSignIn} />;
  return <CodeScreen pendingSignIn={pendingSignIn} onCancel={setCancelledSignIn} />;
}

function ErasureScreen() {
  const { mutate: erase, error } = useRuntimeMutation(eraseDeletedAccount);
  useEffect(() => erase(), [erase]);
  return (
    <AuthLayout title="Account deleted" message="Removing your records from this phone.">
      {error ? <ErrorState error={error} onRetry={() => erase()} /> : <LoadingState />}
    </AuthLayout>
  );
}
