import type { z } from 'zod';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface StoredValue<TValue> {
  /** Resolves to undefined when nothing is stored, or when the stored value does not match the schema. */
  read: () => Promise<TValue | undefined>;
  write: (value: TValue) => Promise<void>;
}

export function createStoredValue<TValue>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<TValue>,
): StoredValue<TValue> {
  return {
    async read() {
      const json = await storage.getItem(key);
      return json === null ? undefined : schema.safeParse(JSON.parse(json)).data;
    },
    write: (value) => storage.setItem(key, JSON.stringify(value)),
  };
}
