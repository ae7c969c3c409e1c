import { randomUUID } from 'node:crypto';
import type { CurrentMember } from '../../common/api/auth';
import type { Entity, RecordByEntity } from '../../common/records/entities';
import type { RecordContent, RecordFields } from '../../common/records/recordFields';
import { formatCursor, type SyncPosition } from '../../common/sync/cursor';
import { parseItems } from '../../common/sync/parseItems';
import { planPush } from '../../common/sync/planPush';
import type { PushRequest, PushResult } from '../../common/sync/push';
import type { ItemLogEntry, StoredRecord } from '../../common/sync/pushContext';
import { getRecordKey } from '../../common/sync/references';

interface StoredChange {
  entity: Entity;
  record: RecordFields;
}

/** One company's records, item log and counter, in memory. */
export class FakeCompanyStore {
  readonly companyId = randomUUID();
  readonly counter: SyncPosition = { epoch: randomUUID(), version: 0 };
  private readonly pushedRecords = new Map<string, StoredRecord>();
  private readonly serverRecords = new Map<string, StoredChange>();
  private readonly itemLog = new Map<string, ItemLogEntry>();

  /** Inserts or replaces a record of an entity that phones cannot push, such as a member. */
  saveServerRecord<TEntity extends Entity>(
    entity: TEntity,
    content: RecordContent<RecordByEntity[TEntity]> & Pick<RecordFields, 'id' | 'deleted'>,
  ): void {
    const now = new Date().toISOString();
    const fields = { companyId: this.companyId, createdAt: now, createdBy: 'operator', updatedAt: now };
    const record = { ...fields, ...content, version: ++this.counter.version };
    this.serverRecords.set(getRecordKey({ entity, id: content.id }), { entity, record });
  }

  push(member: CurrentMember, { installationId, sentAt, items }: PushRequest): PushResult[] {
    const plan = planPush(parseItems(items), {
      member,
      installationId,
      sentAt,
      receivedAt: new Date(),
      findRecord: (reference) => this.pushedRecords.get(getRecordKey(reference)),
      hasRecord: (reference) =>
        this.pushedRecords.has(getRecordKey(reference)) || this.serverRecords.has(getRecordKey(reference)),
      findLogEntry: (itemId) => this.itemLog.get(itemId),
      hashPayload: (payload) => JSON.stringify(payload),
      allocateVersion: () => ++this.counter.version,
    });
    plan.writes.forEach((write, recordKey) => this.pushedRecords.set(recordKey, write));
    plan.logEntries.forEach((entry, itemId) => this.itemLog.set(itemId, entry));
    return plan.results;
  }

  pull(sinceVersion: number, limit: number): { changes: StoredChange[]; cursor: string; hasMore: boolean } {
    const changes = [...this.serverRecords.values(), ...this.pushedRecords.values()]
      .filter(({ record }) => record.version > sinceVersion)
      .sort((first, second) => first.record.version - second.record.version)
      .slice(0, limit)
      .map(({ entity, record }) => ({ entity, record }));
    const version = changes.at(-1)?.record.version ?? sinceVersion;
    const cursor = formatCursor({ epoch: this.counter.epoch, version });
    return { changes, cursor, hasMore: changes.length === limit };
  }

  /** Acts as a restore from a backup that was made before the first push. */
  restoreEmptyBackup(): void {
    this.pushedRecords.clear();
    this.itemLog.clear();
    this.counter.epoch = randomUUID();
  }
}
