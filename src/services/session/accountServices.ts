import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import type { Entity } from '../../../common/records/entities';
import { LOCAL_USER_ID } from '../../../common/records/recordFields';
import type { DeviceAdapters } from '../device/deviceAdapters';
import { createPhotoStore, type PhotoStore } from '../photos/photoStore';
import type { Database } from '../storage/database';
import { openDatabase } from '../storage/openDatabase';
import { createRecordStore, type RecordStore } from '../storage/recordStore';

export interface AccountIdentity {
  userId: string;
  /** null for the signed-out account. */
  companyId: string | null;
}

export const LOCAL_IDENTITY: AccountIdentity = { userId: LOCAL_USER_ID, companyId: null };

/** The services that hold one account's data. Each account has its own database file and photo directory. */
export interface AccountServices extends AccountIdentity {
  accountId: string;
  database: Database;
  records: RecordStore;
  photos: PhotoStore;
  /** A query is refetched when a record changes whose entity is an element of its key. */
  queryClient: QueryClient;
  invalidateEntities: (entities: Entity[]) => void;
  /** Invalidates `entities` and triggers a sync. `records` calls it; call it after adding to an UploadQueue. */
  notifySaved: (entities: Entity[]) => void;
  subscribeToSaves: (listener: () => void) => () => void;
  close: () => Promise<void>;
}

export function getAccountId({ userId, companyId }: AccountIdentity): string {
  return companyId === null ? userId : `${companyId}_${userId}`;
}

export function getDatabaseFileName(accountId: string): string {
  return `${accountId}.db`;
}

export async function createAccountServices(
  {
    databaseFiles,
    documentFiles,
    createId,
  }: Pick<DeviceAdapters, 'databaseFiles' | 'documentFiles' | 'createId'>,
  { userId, companyId }: AccountIdentity,
): Promise<AccountServices> {
  const accountId = getAccountId({ userId, companyId });
  const database = await openDatabase(databaseFiles, getDatabaseFileName(accountId));
  const saveListeners = new Set<() => void>();
  // The default network mode would pause SQLite queries while the phone is offline.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  function invalidateEntities(entities: Entity[]): void {
    const filters: QueryFilters = {
      predicate: ({ queryKey }) => entities.some((entity) => queryKey.includes(entity)),
    };
    // Invalidation does not restart a query's first fetch, which may have read the records before this change.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }

  function notifySaved(entities: Entity[]): void {
    invalidateEntities(entities);
    saveListeners.forEach((listener) => listener());
  }

  return {
    accountId,
    userId,
    companyId,
    database,
    queryClient,
    records: createRecordStore({ database, userId, companyId, createId, onCommit: notifySaved }),
    photos: createPhotoStore({
      database,
      userId,
      companyId,
      createId,
      files: documentFiles.openDirectory(`photos_${accountId}`),
      onCommit: () => notifySaved(['photo']),
    }),
    invalidateEntities,
    notifySaved,
    subscribeToSaves(listener) {
      saveListeners.add(listener);
      return () => void saveListeners.delete(listener);
    },
    async close() {
      queryClient.clear();
      await database.close();
    },
  };
}
