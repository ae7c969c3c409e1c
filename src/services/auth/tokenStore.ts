import { z } from 'zod';
import type { SecureStorage } from '../device/secureStorage';
import { createStoredValue } from '../storage/storedValue';

const STORAGE_KEY = 'bearerToken';

/** Holds one token together with its account, so that it is never used for another account's records. */
export interface TokenStore {
  read: (accountId: string) => Promise<string | undefined>;
  write: (accountId: string, token: string) => Promise<void>;
  clear: () => Promise<void>;
}

export function createTokenStore(secureStorage: SecureStorage): TokenStore {
  const schema = z.object({ accountId: z.string(), token: z.string() });
  const storedToken = createStoredValue(secureStorage, STORAGE_KEY, schema);

  return {
    async read(accountId) {
      // Android can lose the key that decrypts the value. The app must still launch, and asks for a sign-in.
      const stored = await storedToken.read().catch(console.warn);
      return stored?.accountId === accountId ? stored.token : undefined;
    },
    write: (accountId, token) => storedToken.write({ accountId, token }),
    clear: () => secureStorage.removeItem(STORAGE_KEY),
  };
}
