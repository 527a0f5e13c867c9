import * as Crypto from 'expo-crypto';

export const createId = () => Crypto.randomUUID();

/** Resolves with the SHA-256 digest of `text` in hexadecimal. */
export const hashText = (text) =>
  Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text);
