import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { formatHex } from '../probes/drivers/bytes';
import type { Bytes } from './documentFiles';

/** Resolves to the digest in hexadecimal. */
export type CalculateSha256 = (bytes: Bytes) => Promise<string>;

export const calculateSha256: CalculateSha256 = async (bytes) =>
  formatHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
