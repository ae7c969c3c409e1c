import type { Bytes, DocumentFiles } from '../../src/services/device/documentFiles';

/** Keeps each directory in the browser's Cache Storage, which survives a reload. */
export const browserDocumentFiles: DocumentFiles = {
  openDirectory(directoryName) {
    const openCache = (): Promise<Cache> => caches.open(directoryName);
    const findResponse = async (fileName: string): Promise<Response | undefined> =>
      (await openCache()).match(`/${fileName}`);

    async function readBytes(fileName: string): Promise<Bytes> {
      const response = await findResponse(fileName);
      if (!response) {
        throw new Error(`The directory ${directoryName} has no file ${fileName}`);
      }
      return new Uint8Array(await response.arrayBuffer());
    }

    return {
      write: async (fileName, bytes) => (await openCache()).put(`/${fileName}`, new Response(bytes)),
      readBytes,
      getUri: async (fileName) => URL.createObjectURL(new Blob([await readBytes(fileName)])),
      has: async (fileName) => (await findResponse(fileName)) !== undefined,
      async listFileNames() {
        const requests = await (await openCache()).keys();
        return requests.map(({ url }) => new URL(url).pathname.slice(1));
      },
      remove: async (fileName) => void (await (await openCache()).delete(`/${fileName}`)),
      removeAll: async () => void (await caches.delete(directoryName)),
    };
  },
};
