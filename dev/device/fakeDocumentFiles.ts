import type { Bytes, DocumentFiles } from '../../src/services/device/documentFiles';

/** A document directory in memory, for Node. */
export function createFakeDocumentFiles(): DocumentFiles {
  const directories = new Map<string, Map<string, Bytes>>();

  return {
    openDirectory(directoryName) {
      const files = directories.get(directoryName) ?? new Map<string, Bytes>();
      directories.set(directoryName, files);

      function readBytes(fileName: string): Promise<Bytes> {
        const bytes = files.get(fileName);
        return bytes
          ? Promise.resolve(bytes)
          : Promise.reject(new Error(`No file at ${directoryName}/${fileName}`));
      }

      return {
        write: (fileName, bytes) => Promise.resolve(void files.set(fileName, bytes)),
        readBytes,
        getUri: async (fileName) =>
          `data:;base64,${Buffer.from(await readBytes(fileName)).toString('base64')}`,
        has: (fileName) => Promise.resolve(files.has(fileName)),
        listFileNames: () => Promise.resolve([...files.keys()]),
        remove: (fileName) => Promise.resolve(void files.delete(fileName)),
        removeAll: () => Promise.resolve(files.clear()),
      };
    },
  };
}
