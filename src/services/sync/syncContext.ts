import type { Entity } from '../../../common/records/entities';
import type { ApiClient } from '../api/apiClient';
import type { Database } from '../storage/database';

/** Binds a push or pull to one token and one account's database. */
export interface SyncContext {
  api: ApiClient;
  database: Database;
  installationId: string;
  createId: () => string;
  onCommit: (changedEntities: Entity[]) => void;
}
