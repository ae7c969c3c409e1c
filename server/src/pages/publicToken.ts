import { randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 16;
const TOKEN_PATTERN = new RegExp(`^[\\da-f]{${TOKEN_BYTE_COUNT * 2}}$`);

/** Hexadecimal, because a messaging app can cut a trailing "-" or "_" of Base64 from a link. */
export function createPublicToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

export function isPublicToken(text: string): boolean {
  return TOKEN_PATTERN.test(text);
}
