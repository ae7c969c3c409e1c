import { dequal } from 'dequal';
import { z } from 'zod';
import { describeIssues } from '../api/describeIssues';
import { RECORD_SCHEMAS, type PushEntity } from '../records/entities';
import { canEditReadingSet } from '../records/permissions';
import { MAX_READING_COUNT } from '../records/readingSet';
import { correctClockSkew, decideConflict } from './conflictRule';
import { mergeReadings, mergeReadingSets } from './mergeReadingSets';
import type { PushItem, PushRecord, RejectionReason } from './push';
import type { ItemOutcome, PushContext, StoredRecord } from './pushContext';
import { listReferences } from './references';

export interface Resolution {
  result: ItemOutcome;
  /** The new state of the record, before it is given a version. Absent if nothing changes. */
  write?: StoredRecord;
  overwrittenRecord?: PushRecord;
}

const COMPILED_SCHEMAS: Record<PushEntity, z.ZodType<PushRecord>> = {
  site: z.compile(RECORD_SCHEMAS.site),
  equipment: z.compile(RECORD_SCHEMAS.equipment),
  job: z.compile(RECORD_SCHEMAS.job),
  reading_set: z.compile(RECORD_SCHEMAS.reading_set),
};

export function rejectItem(reason: RejectionReason, message: string): Resolution {
  return { result: { outcome: 'rejected', reason, message } };
}

/** Returns `item.updatedAt` on the server's clock. */
function getEditTime({ updatedAt, clock }: PushItem, { sentAt, receivedAt }: PushContext): string {
  return correctClockSkew(updatedAt, {
    sentAt: clock === 'server' ? receivedAt.toISOString() : sentAt,
    receivedAt,
  });
}

/** The sender, except that a record which the office or an admin requeues after a restore keeps its author. */
function getAuthor({ clock, payload }: PushItem, { member }: PushContext): unknown {
  return clock === 'server' && member.role !== 'tech' ? (payload.createdBy ?? member.userId) : member.userId;
}

/** Validates `item` and decides what it changes. */
export function resolveItem(item: PushItem, context: PushContext): Resolution {
  const { entity, recordId } = item;
  const stored = context.findRecord({ entity, id: recordId });
  const input = {
    // An older app omits the fields that it does not know, which keep their stored values.
    ...stored?.record,
    ...item.payload,
    id: recordId,
    companyId: context.member.companyId,
    createdAt: stored?.record.createdAt ?? item.payload.createdAt,
    createdBy: stored?.record.createdBy ?? getAuthor(item, context),
    updatedAt: getEditTime(item, context),
    version: stored?.record.version ?? 0,
    deleted: item.op === 'delete' || item.payload.deleted === true,
  };
  const parsed = COMPILED_SCHEMAS[entity].safeParse(input);
  if (!parsed.success) {
    return rejectItem('invalid', describeIssues(parsed.error));
  }
  const missing = listReferences(item.payload).find((reference) => !context.hasRecord(reference));
  if (missing) {
    return rejectItem(
      'missing_parent',
      `${missing.field}: the company has no ${missing.entity} ${missing.id}`,
    );
  }
  const incoming = { entity, record: parsed.data, installationId: context.installationId };
  return stored
    ? resolveEdit(stored, incoming, { baseVersion: item.baseVersion, member: context.member })
    : { result: { outcome: 'applied' }, write: incoming };
}

function resolveEdit(
  stored: StoredRecord,
  incoming: StoredRecord,
  { baseVersion, member }: { baseVersion: number; member: PushContext['member'] },
): Resolution {
  // In a new epoch every phone sends the records that it holds, and most are unchanged.
  if (hasSameContent(stored.record, incoming.record)) {
    return { result: { outcome: 'applied' } };
  }
  if (stored.entity === 'reading_set' && !canEditReadingSet(member, stored.record)) {
    return rejectItem('forbidden', 'A reading set can be changed only by its author, the office or an admin');
  }

  const decision = decideConflict(
    { ...stored.record, installationId: stored.installationId },
    { ...incoming.record, installationId: incoming.installationId, baseVersion },
  );
  const winner = decision === 'stored_wins' ? stored : incoming;
  const record = mergeRecords(stored.record, incoming.record, winner.record);
  if ('readings' in record && record.readings.length > MAX_READING_COUNT) {
    return rejectItem('invalid', `readings: a set holds at most ${MAX_READING_COUNT} readings`);
  }

  const isRepeatedDelete = stored.record.deleted && incoming.record.deleted;
  return {
    result: { outcome: winner === incoming || isRepeatedDelete ? 'applied' : 'conflict' },
    write: hasSameContent(stored.record, record) ? undefined : { ...winner, record },
    overwrittenRecord: decision === 'incoming_wins' ? stored.record : undefined,
  };
}

function hasSameContent(record: PushRecord, other: PushRecord): boolean {
  return dequal(record, { ...other, updatedAt: record.updatedAt });
}

/** Returns `winner`, which is `stored` or `incoming`. A reading set also keeps the readings of the other. */
function mergeRecords(stored: PushRecord, incoming: PushRecord, winner: PushRecord): PushRecord {
  if (!('readings' in stored && 'readings' in incoming)) {
    return winner;
  }
  const readings = mergeReadings(stored.readings, incoming.readings);
  return winner === stored
    ? mergeReadingSets(stored, incoming, readings)
    : mergeReadingSets(incoming, stored, readings);
}
