/** Files that all API instances share. Nothing is ever deleted, because sent reports refer to their keys. */
export interface MediaStore {
  /** Resolves when `bytes` are durable. A reader never sees a partial file. */
  write: (key: string, bytes: Buffer) => Promise<void>;
  /** Resolves to undefined if nothing is stored under `key`. */
  read: (key: string) => Promise<Buffer | undefined>;
}

const MEDIA_KEY_PATTERN = /^([a-z\d-]+\/)*[a-z\d-]+\.[a-z]+$/;

/** Returns `key`, which then cannot leave the media directory and means the same in every store. */
export function requireMediaKey(key: string): string {
  if (!MEDIA_KEY_PATTERN.test(key)) {
    throw new Error(`key must match ${MEDIA_KEY_PATTERN.source}, received ${key}`);
  }
  return key;
}
