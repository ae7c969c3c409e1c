import type { SecureStorage } from '../../src/services/device/secureStorage';

/** Stands in for AsyncStorage and for the secure store. */
export function createFakeKeyValueStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem(key, value) {
      values.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      values.delete(key);
      return Promise.resolve();
    },
  };
}
