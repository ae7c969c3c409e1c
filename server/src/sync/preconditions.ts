import { getCursorVersion, type SyncPosition } from '../../../common/sync/cursor';
import { SYNC_SCHEMA_VERSION } from '../../../common/sync/limits';
import { ApiError } from '../http/ApiError';

/** Returns the version of `cursor`, and throws if the database was restored since the cursor was issued. */
export function requireCurrentEpoch(cursor: string | null, counter: SyncPosition): number {
  const version = getCursorVersion(cursor, counter);
  if (version === undefined) {
    throw new ApiError('epoch_changed', 'The cursor predates a restore. Requeue all records and discard it.');
  }
  return version;
}

export function requireSupportedSchemaVersion(schemaVersion: number): void {
  if (schemaVersion > SYNC_SCHEMA_VERSION) {
    // Accepting the items would drop the fields that this server does not know.
    const message = `schemaVersion must be at most ${SYNC_SCHEMA_VERSION}, received ${schemaVersion}`;
    throw new ApiError('unsupported_schema_version', message);
  }
}
