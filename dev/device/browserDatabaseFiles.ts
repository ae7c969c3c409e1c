import { databaseFiles } from '../../src/services/device/databaseFiles';
import type { DatabaseFiles } from '../../src/services/storage/database';

/** SQLite's browser build limits a path to 64 characters. This keeps the first 8 digits of each UUID. */
function shortenFileName(fileName: string): string {
  return fileName.replace(/-[0-9a-f-]{27}/g, '');
}

export const browserDatabaseFiles: DatabaseFiles = {
  open: (fileName) => databaseFiles.open(shortenFileName(fileName)),
  remove: (fileName) => databaseFiles.remove(shortenFileName(fileName)),
};
