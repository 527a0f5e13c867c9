import { useEffect, useState } from 'react';

import { AuthLayout } from './AuthLayout';
import { CodeInput } from './CodeInput';
import { getErrorCode, getErrorMessage } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useCredentials, useRuntime } from '../../context/RuntimeContext';
import { CODE_LENGTH } from '../../domain/accountForms';
import { useBackButton } from '../../hooks/useBackButton';
import {
  cancelSignIn,
  requestCode,
  useRuntimeMutation,
  verifyCode,
} from '../../services/auth.service';

const RESEND_DELAY_SECONDS = 45;

const NOTICES = {
  pin_lockout: 'That was 5 wrong PINs. Enter an email code to set a new one. Nothing is lost.',
  new_pin: 'Enter an email code to set a new PIN. Nothing is lost.',
};

export function CodeScreen({ pendingSignIn, onCancel }) {
  const runtime = useRuntime();
  const notice = NOTICES[useCredentials().sign_out_reason];
  const [code, setCode] = useState('');
  const verification = useRuntimeMutation(verifyCode);
  const { mutate: sendCode, ...sending } = useRuntimeMutation(requestCode);
  const { email, requested_at: requestedAt } = pendingSignIn;

  useEffect(() => {
    if (!pendingSignIn.requested_at) sendCode(pendingSignIn);
  }, [pendingSignIn, sendCode]);

  function handleCancel() {
    onCancel(pendingSignIn);
    cancelSignIn(runtime);
  }
  useBackButton(handleCancel);

  function handleCodeChange(nextCode) {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  function handleResend() {
    setCode('');
    verification.reset();
    sendCode(pendingSignIn);
  }

  const { error } = verification;
  return (
    <AuthLayout
      title="Check your email"
      message={`We ${requestedAt ? 'sent' : 'will send'} a 6-digit code to ${email}.\nIt works for 10 minutes.`}
    >
      {notice && <Banner color="accent" message={notice} />}
      <FieldFrame error={error && getErrorMessage(error)}>
        <CodeInput
          code={code}
          isInvalid={Boolean(error) && getErrorCode(error) === 'invalid_code'}
          onChange={handleCodeChange}
        />
      </FieldFrame>
      <Button
        label="Continue"
        disabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      {sending.error && <Banner color="error" message={getErrorMessage(sending.error)} />}
      <ResendButton
        key={requestedAt}
        requestedAt={requestedAt}
        isLoading={sending.isPending}
        onPress={handleResend}
      />
      <Button variant="text" label="Use a different email" onPress={handleCancel} />
    </AuthLayout>
  );
}

function ResendButton({ requestedAt, ...props }) {
  const [now, setNow] = useState(Date.now);
  const elapsedSeconds = Math.floor((now - requestedAt) / 1000);
  // A negative value means that the phone's clock was set back.
  const isWaiting = elapsedSeconds >= 0 && elapsedSeconds < RESEND_DELAY_SECONDS;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  if (!isWaiting) return <Button variant="outline" label="Send a new code" {...props} />;
  return (
    <AppText variant="secondary" align="center">
      Send a new code in 0:{String(RESEND_DELAY_SECONDS - elapsedSeconds).padStart(2, '0')}
    </AppText>
  );
}
