import { RECORD_SCHEMAS, type PushEntity, type RecordByEntity } from '../../../common/records/entities';
import type { RecordContent, RecordFields } from '../../../common/records/recordFields';
import type { Database, SqlExecutor } from './database';
import { appendOutboxItem } from './outbox';
import { findRecord, putRecords } from './recordTables';

type Content<TEntity extends PushEntity> = RecordContent<RecordByEntity[TEntity]>;

export interface RecordWriter {
  create: <TEntity extends PushEntity>(
    entity: TEntity,
    content: Content<TEntity>,
  ) => Promise<RecordByEntity[TEntity]>;
  /**
   * `getChanges` receives the stored record inside the transaction, so concurrent updates do not overwrite each other.
   * `baseVersion` is the version that the user saw. If a pull has replaced it, sync keeps that edit for review.
   */
  update: <TEntity extends PushEntity>(
    entity: TEntity,
    id: string,
    getChanges: (record: RecordByEntity[TEntity]) => Partial<Content<TEntity>>,
    baseVersion?: number,
  ) => Promise<RecordByEntity[TEntity]>;
  /** A soft delete. */
  remove: (entity: PushEntity, id: string) => Promise<void>;
}

/** Writes the user's changes. Each record is validated and committed together with its Outbox item. */
export interface RecordStore extends RecordWriter {
  /** Commits several writes together. */
  runTransaction: <TResult>(
    callback: (writer: RecordWriter, transaction: SqlExecutor) => Promise<TResult>,
  ) => Promise<TResult>;
}

interface RecordStoreDependencies {
  database: Database;
  userId: string;
  /** null for the signed-out account, which has no use for an Outbox. */
  companyId: string | null;
  createId: () => string;
  onCommit: (changedEntities: PushEntity[]) => void;
}

export function createRecordStore({
  database,
  userId,
  companyId,
  createId,
  onCommit,
}: RecordStoreDependencies): RecordStore {
  function createWriter(transaction: SqlExecutor, changedEntities: Set<PushEntity>): RecordWriter {
    async function getRecord<TEntity extends PushEntity>(
      entity: TEntity,
      id: string,
    ): Promise<RecordByEntity[TEntity]> {
      const record = await findRecord(transaction, entity, id);
      if (!record) {
        throw new Error(`id must identify a stored ${entity}, received ${id}`);
      }
      return record;
    }

    async function saveRecord<TEntity extends PushEntity>(
      entity: TEntity,
      fields: Omit<RecordFields, 'updatedAt'>,
      baseVersion = fields.version,
    ): Promise<RecordByEntity[TEntity]> {
      const record = RECORD_SCHEMAS[entity].parse({ ...fields, updatedAt: new Date().toISOString() });
      await putRecords(transaction, entity, [record]);
      if (companyId !== null) {
        await appendOutboxItem(transaction, createId(), entity, { ...record, version: baseVersion });
      }
      changedEntities.add(entity);
      return record;
    }

    return {
      create: (entity, content) =>
        saveRecord(entity, {
          ...content,
          id: createId(),
          companyId,
          createdAt: new Date().toISOString(),
          createdBy: userId,
          version: 0,
          deleted: false,
        }),
      async update(entity, id, getChanges, baseVersion) {
        const record = await getRecord(entity, id);
        return saveRecord(entity, { ...record, ...getChanges(record) }, baseVersion);
      },
      async remove(entity, id) {
        await saveRecord(entity, { ...(await getRecord(entity, id)), deleted: true });
      },
    };
  }

  const runTransaction: RecordStore['runTransaction'] = async (callback) => {
    const changedEntities = new Set<PushEntity>();
    const result = await database.runTransaction((transaction) =>
      callback(createWriter(transaction, changedEntities), transaction),
    );
    onCommit([...changedEntities]);
    return result;
  };

  return {
    runTransaction,
    create: (entity, content) => runTransaction((writer) => writer.create(entity, content)),
    update: (...parameters) => runTransaction((writer) => writer.update(...parameters)),
    remove: (entity, id) => runTransaction((writer) => writer.remove(entity, id)),
  };
}
