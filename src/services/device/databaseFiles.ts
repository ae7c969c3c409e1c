import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '../storage/database';

export const databaseFiles: DatabaseFiles = {
  open: (fileName) => openDatabaseAsync(fileName),
  remove: (fileName) => deleteDatabaseAsync(fileName),
};
