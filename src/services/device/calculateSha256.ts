import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { Bytes } from './documentFiles';

/** Resolves to the digest in hexadecimal. */
export type CalculateSha256 = (bytes: Bytes) => Promise<string>;

export const calculateSha256: CalculateSha256 = async (bytes) => {
  const digestBytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(digestBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
};
