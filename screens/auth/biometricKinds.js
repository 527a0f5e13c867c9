export const BIOMETRIC_KINDS = {
  fingerprint: { icon: 'finger-print', label: 'Unlock with fingerprint' },
  face: { icon: 'scan-outline', label: 'Unlock with face' },
};
