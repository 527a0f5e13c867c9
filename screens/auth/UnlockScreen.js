import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, BackHandler } from 'react-native';

import { AuthLayout } from './AuthLayout';
import { PinPad } from './PinPad';
import { BIOMETRIC_KINDS } from './biometricKinds';
import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { useFeedback } from '../../context/FeedbackContext';
import { useCredentials, useRuntime } from '../../context/RuntimeContext';
import { formatCount } from '../../domain/format';
import { useBackButton } from '../../hooks/useBackButton';
import { requireEmailCode, useRuntimeMutation } from '../../services/auth.service';
import {
  MAX_PIN_ATTEMPTS,
  checkBiometrics,
  checkPin,
  useBiometricKind,
} from '../../services/authPin.service';

/** Returns false until the user opens an app that the OS launched for the background task. */
function useHasBeenInForeground() {
  const [hasBeenInForeground, setHasBeenInForeground] = useState(
    AppState.currentState !== 'background',
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setHasBeenInForeground(true);
    });
    return () => subscription.remove();
  }, []);
  return hasBeenInForeground;
}

/** Prompts once by itself, and returns the key that prompts again, or null if it is turned off. */
function useBiometricKey(onUnlock) {
  const { is_biometric_unlock_enabled: isEnabled } = useCredentials();
  const kind = BIOMETRIC_KINDS[useBiometricKind()];
  const { mutate } = useRuntimeMutation(checkBiometrics);
  const isAvailable = Boolean(isEnabled && kind);

  const showPrompt = () => mutate(null, { onSuccess: (isPassed) => isPassed && onUnlock() });
  const hasBeenInForeground = useHasBeenInForeground();
  const showFirstPrompt = useEffectEvent(showPrompt);
  useEffect(() => {
    if (isAvailable && hasBeenInForeground) showFirstPrompt();
  }, [isAvailable, hasBeenInForeground]);

  return isAvailable ? { icon: kind.icon, label: kind.label, onPress: showPrompt } : null;
}

export function UnlockScreen({ onUnlock }) {
  const runtime = useRuntime();
  const { pin: storedPin, pin_failure_count: failureCount, email } = useCredentials();
  const { confirm } = useFeedback();
  const [pin, setPin] = useState('');
  const pinCheck = useRuntimeMutation(checkPin);
  const biometricKey = useBiometricKey(onUnlock);
  // The back button must not reach the screens below the PIN pad.
  useBackButton(() => BackHandler.exitApp());

  function handleChange(nextPin) {
    if (pin.length === storedPin.length) return;
    setPin(nextPin);
    if (nextPin.length < storedPin.length) return;
    pinCheck.mutate(nextPin, { onSettled: (isRight) => (isRight ? onUnlock() : setPin('')) });
  }

  async function handleForgottenPin() {
    const isConfirmed = await confirm({
      title: 'Set a new PIN?',
      message: `We’ll email a code to ${email}. You need a connection to get back in. Your records stay on this phone.`,
      confirmLabel: 'Email me a code',
    });
    if (isConfirmed) await requireEmailCode(runtime, 'new_pin');
  }

  function getPinError() {
    if (pinCheck.error) return getErrorMessage(pinCheck.error);
    if (!failureCount || pin.length === storedPin.length) return null;
    return `Wrong PIN. ${formatCount(MAX_PIN_ATTEMPTS - failureCount, 'try', 'tries')} left.`;
  }

  return (
    <AuthLayout title="Enter your PIN">
      <PinPad
        pin={pin}
        dotCount={storedPin.length}
        error={getPinError()}
        extraKey={biometricKey}
        onChange={handleChange}
      />
      <Button variant="text" label="Forgot your PIN?" onPress={handleForgottenPin} />
    </AuthLayout>
  );
}
