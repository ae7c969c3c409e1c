import type { PushEntity } from '../../../common/records/entities';
import type { RecordFields } from '../../../common/records/recordFields';
import type { SqlExecutor } from './database';

/** Call in the transaction that writes `record`. */
export async function appendOutboxItem(
  transaction: SqlExecutor,
  itemId: string,
  entity: PushEntity,
  record: RecordFields,
): Promise<void> {
  await transaction.run(
    `INSERT INTO outbox (id, entity, record_id, op, base_version, updated_at, payload)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      itemId,
      entity,
      record.id,
      record.deleted ? 'delete' : 'upsert',
      record.version,
      record.updatedAt,
      JSON.stringify(record),
    ],
  );
}
