// Set `globalThis.DUTYLINE_BIOMETRICS` to `{ kind, isRecognised }` to simulate an enrolled sensor.

export const getEnrolledKind = async () => globalThis.DUTYLINE_BIOMETRICS?.kind ?? null;

export const authenticate = async () => globalThis.DUTYLINE_BIOMETRICS?.isRecognised ?? false;
