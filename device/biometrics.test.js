import * as LocalAuthentication from 'expo-local-authentication';

import { authenticate, getEnrolledKind } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

const { FINGERPRINT, FACIAL_RECOGNITION } = LocalAuthentication.AuthenticationType;

it.each([
  ['BIOMETRIC_STRONG', [FINGERPRINT, FACIAL_RECOGNITION], 'fingerprint'],
  ['BIOMETRIC_STRONG', [FACIAL_RECOGNITION], 'face'],
  ['BIOMETRIC_WEAK', [FACIAL_RECOGNITION], null],
  ['SECRET', [FINGERPRINT], null],
])('reports level %s with types %j as %s', async (levelName, types, expectedKind) => {
  const level = LocalAuthentication.SecurityLevel[levelName];
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(types);

  expect(await getEnrolledKind()).toBe(expectedKind);
});

it('does not accept the phone’s passcode', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

  await authenticate('Unlock Dutyline');

  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true, biometricsSecurityLevel: 'strong' }),
  );
});

it('resolves with false when the prompt is cancelled', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await authenticate('Unlock Dutyline')).toBe(false);
});
