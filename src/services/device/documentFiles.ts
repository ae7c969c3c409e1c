import { Directory, File, Paths } from 'expo-file-system';

export type Bytes = Uint8Array<ArrayBuffer>;

/** Files by name. Store the name, never the URI: iOS moves the app's directory in an update. */
export interface FileDirectory {
  /** Creates the directory if needed. An interrupted write leaves no partial file under `fileName`. */
  write: (fileName: string, bytes: Bytes) => Promise<void>;
  readBytes: (fileName: string) => Promise<Bytes>;
  getUri: (fileName: string) => Promise<string>;
  has: (fileName: string) => Promise<boolean>;
  listFileNames: () => Promise<string[]>;
  /** Does nothing if the file does not exist. */
  remove: (fileName: string) => Promise<void>;
  removeAll: () => Promise<void>;
}

export interface DocumentFiles {
  /** A subdirectory of the app's document directory, which the system never purges. */
  openDirectory: (directoryName: string) => FileDirectory;
}

/** Runs a synchronous expo-file-system call, and reports its exception as a rejection. */
function runAsPromise<TResult>(operation: () => TResult): Promise<TResult> {
  return new Promise((resolve) => resolve(operation()));
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const documentFiles: DocumentFiles = {
  openDirectory(directoryName) {
    const directory = new Directory(Paths.document, directoryName);
    const getFile = (fileName: string): File => new File(directory, fileName);

    return {
      write: (fileName, bytes) =>
        runAsPromise(() => {
          directory.create({ idempotent: true });
          const temporaryFile = getFile(`${fileName}.tmp`);
          temporaryFile.write(bytes);
          temporaryFile.moveSync(getFile(fileName), { overwrite: true });
        }),
      readBytes: (fileName) => getFile(fileName).bytes(),
      getUri: (fileName) => runAsPromise(() => getFile(fileName).uri),
      has: (fileName) => runAsPromise(() => getFile(fileName).exists),
      listFileNames: () =>
        runAsPromise(() => (directory.exists ? directory.list().map(({ name }) => name) : [])),
      remove: (fileName) => runAsPromise(() => deleteIfPresent(getFile(fileName))),
      removeAll: () => runAsPromise(() => deleteIfPresent(directory)),
    };
  },
};
