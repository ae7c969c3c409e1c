import { randomBytes, randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES } from '../../../common/api/photos';
import type { MediaStore } from '../../../server/src/media/mediaStore';

const createKey = () => `${randomUUID()}/photos/image.jpg`;

/** The tests that every store must pass. Each call of `openStore` is another instance on the same storage. */
export function testMediaStoreContract(openStore: () => MediaStore) {
  it('returns the bytes that were written', async () => {
    const [store, key, bytes] = [openStore(), createKey(), randomBytes(MAX_PHOTO_BYTES)];

    await store.write(key, bytes);

    expect((await store.read(key))?.equals(bytes)).toBe(true);
  });

  it('shares its files with another instance', async () => {
    const key = createKey();

    await openStore().write(key, Buffer.from('shared'));

    expect(String(await openStore().read(key))).toBe('shared');
  });

  it('returns undefined for an unknown key', async () => {
    expect(await openStore().read(createKey())).toBeUndefined();
  });

  it('keeps one complete file after concurrent writes to a key', async () => {
    const [store, key] = [openStore(), createKey()];
    const contents = Array.from({ length: 5 }, () => randomBytes(1_000_000));

    await Promise.all(contents.map((bytes) => store.write(key, bytes)));

    const storedBytes = await store.read(key);
    expect(contents.some((bytes) => storedBytes?.equals(bytes))).toBe(true);
  });

  describe.each(['../image.jpg', '/image.jpg', 'a/../image.jpg', 'a\\image.jpg', ''])(
    'the key "%s"',
    (key) => {
      it('cannot be written', async () => {
        await expect(openStore().write(key, Buffer.from('x'))).rejects.toThrow('key must match');
      });

      it('cannot be read', async () => {
        await expect(openStore().read(key)).rejects.toThrow('key must match');
      });
    },
  );
}
