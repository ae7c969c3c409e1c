import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { requireMediaKey, type MediaStore } from './mediaStore';

/** A rename survives a power failure only after its directory is flushed. Windows cannot flush a directory. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') {
    return;
  }
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export function createDirectoryMediaStore(rootDirectory: string): MediaStore {
  const getFilePath = (key: string): string => path.join(rootDirectory, requireMediaKey(key));

  return {
    async write(key, bytes) {
      const filePath = getFilePath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, bytes, { flush: true });
        await rename(temporaryPath, filePath);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
      await flushDirectory(path.dirname(filePath));
    },

    async read(key) {
      return readFile(getFilePath(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') {
          return undefined;
        }
        throw error;
      });
    },
  };
}
