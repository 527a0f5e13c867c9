// The PIN and biometric unlock. Both are checked on the phone, so they work offline.
import { useQuery } from '@tanstack/react-query';

import { requireEmailCode } from './auth.service';
import { getErrorCode } from '../api/errors';
import { useDevice } from '../context/RuntimeContext';

export const MAX_PIN_ATTEMPTS = 5;

const hashPin = (device, salt, pin) => device.crypto.hashText(`${salt}:${pin}`);

/** Sets the PIN on the server, then on this phone. `current_pin` is omitted just after sign-in. */
export async function savePin(runtime, { pin, current_pin }) {
  const { api, credentials, device } = runtime;
  try {
    await api.post('/auth/pin', { pin, current_pin });
  } catch (error) {
    if (getErrorCode(error) === 'code_required') await requireEmailCode(runtime, 'new_pin');
    throw error;
  }
  const salt = device.crypto.createId();
  const hash = await hashPin(device, salt, pin);
  await credentials.update({ pin: { salt, hash, length: pin.length }, pin_failure_count: 0 });
}

/** Resolves with whether `pin` is right. The fifth wrong PIN in a row ends the session. */
export async function checkPin(runtime, pin) {
  const { credentials, device } = runtime;
  const { pin: storedPin, pin_failure_count: failureCount = 0 } = credentials.getValue();
  // Counted before the check, so that ending the app cannot undo a wrong attempt.
  await credentials.update({ pin_failure_count: failureCount + 1 });
  const isMatch = (await hashPin(device, storedPin.salt, pin)) === storedPin.hash;
  if (isMatch && failureCount < MAX_PIN_ATTEMPTS) {
    await credentials.update({ pin_failure_count: 0 });
    return true;
  }
  if (failureCount + 1 >= MAX_PIN_ATTEMPTS) await requireEmailCode(runtime, 'pin_lockout');
  return false;
}

/** Returns `face` or `fingerprint`, null if the phone has neither, or undefined while loading. */
export function useBiometricKind() {
  const { biometrics } = useDevice();
  return useQuery({ queryKey: ['biometric-kind'], queryFn: biometrics.getEnrolledKind }).data;
}

/** Resolves with whether the user passed the phone's biometric prompt. */
export async function checkBiometrics({ credentials, device }) {
  const isRecognised = await device.biometrics.authenticate('Unlock Dutyline');
  if (isRecognised) await credentials.update({ pin_failure_count: 0 });
  return isRecognised;
}

/** Turning it on takes effect only after a successful prompt. */
export async function setBiometricUnlock(runtime, isEnabled) {
  if (isEnabled && !(await checkBiometrics(runtime))) return;
  await runtime.credentials.update({ is_biometric_unlock_enabled: isEnabled });
}
