import * as LocalAuthentication from 'expo-local-authentication';

const { AuthenticationType, SecurityLevel } = LocalAuthentication;

/** Resolves with `face` or `fingerprint`, or with null if no strong biometric is enrolled. */
export async function getEnrolledKind() {
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  if (level !== SecurityLevel.BIOMETRIC_STRONG) return null;
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
}

/** Resolves with whether the user passed the prompt. The phone's passcode is not accepted. */
export async function authenticate(promptMessage) {
  const { success } = await LocalAuthentication.authenticateAsync({
    promptMessage,
    cancelLabel: 'Use PIN',
    // An empty label hides iOS's passcode button.
    fallbackLabel: '',
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong',
  });
  return success;
}
