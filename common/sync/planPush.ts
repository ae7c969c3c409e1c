import { dequal } from 'dequal';
import type { ParsedItem } from './parseItems';
import { pushRecordSchema, type PushRecord, type PushResult } from './push';
import type { ItemLogEntry, PushContext, StoredRecord } from './pushContext';
import { getRecordKey } from './references';
import { rejectItem, resolveItem } from './resolveItem';

export interface PlanContext extends PushContext {
  findLogEntry: (itemId: string) => ItemLogEntry | undefined;
  hashPayload: (payload: unknown) => string;
  allocateVersion: () => number;
}

/** The effects of a push. A server stores `writes` and `logEntries` atomically, then returns `results`. */
export interface PushPlan {
  results: PushResult[];
  /** The final state of each changed record, by record key. */
  writes: Map<string, StoredRecord>;
  /** By item id. */
  logEntries: Map<string, ItemLogEntry>;
}

/** Resolves `items` in order, each against the state that the items before it leave. It does no I/O. */
export function planPush(items: ParsedItem[], context: PlanContext): PushPlan {
  const writes = new Map<string, StoredRecord>();
  const logEntries = new Map<string, ItemLogEntry>();
  const batchContext: PushContext = {
    ...context,
    findRecord: (reference) => writes.get(getRecordKey(reference)) ?? context.findRecord(reference),
    hasRecord: (reference) => writes.has(getRecordKey(reference)) || context.hasRecord(reference),
  };

  const results = items.map(({ itemId, payload, item, errorMessage }): PushResult => {
    const payloadHash = context.hashPayload(payload);

    let entry = logEntries.get(itemId) ?? context.findLogEntry(itemId);
    if (!entry) {
      const { result, write, overwrittenRecord } =
        errorMessage === undefined ? resolveItem(item, batchContext) : rejectItem('invalid', errorMessage);
      if (write) {
        const record = { ...write.record, version: context.allocateVersion() };
        writes.set(getRecordKey({ entity: write.entity, id: record.id }), { ...write, record });
      }
      const losingPayload = result.outcome === 'applied' ? (overwrittenRecord ?? null) : payload;
      entry = { itemId, payloadHash, result, losingPayload };
      logEntries.set(itemId, entry);
    } else if (entry.payloadHash !== payloadHash) {
      const { result } = rejectItem('item_id_reused', `id: ${itemId} was processed with another payload`);
      entry = { ...entry, result };
    }

    const current = item && batchContext.findRecord({ entity: item.entity, id: item.recordId });
    return createResult(entry, payload, current?.record);
  });

  return { results, writes, logEntries };
}

function createResult(entry: ItemLogEntry, payload: unknown, record: PushRecord | undefined): PushResult {
  const { itemId, result, losingPayload } = entry;
  if (result.outcome === 'rejected') {
    return { itemId, ...result, record: record ?? null };
  }
  if (!record) {
    const message = `id: ${itemId} was processed for another record`;
    return { itemId, outcome: 'rejected', reason: 'item_id_reused', message, record: null };
  }
  if (result.outcome === 'conflict') {
    return { itemId, outcome: 'conflict', record };
  }
  if (losingPayload !== null && !record.deleted) {
    const overwrittenRecord = pushRecordSchema.safeParse(losingPayload).data;
    return { itemId, outcome: 'applied', record, overwrittenRecord };
  }
  const { companyId, createdAt, createdBy, updatedAt, version } = record;
  const serverFields = { companyId, createdAt, createdBy, updatedAt, version };
  return dequal(record, Object.assign({}, payload, serverFields))
    ? { itemId, outcome: 'applied', serverFields }
    : { itemId, outcome: 'applied', record };
}
