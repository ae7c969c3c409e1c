import { SYNC_SCHEMA_VERSION } from '../../../common/sync/limits';
import { pushResponseSchema, type PushRequest, type PushResult } from '../../../common/sync/push';
import { TRANSFER_TIMEOUT_MS } from '../api/apiClient';
import { ApiRequestError, getApiFailure } from '../api/apiFailure';
import type { OutboxItem } from '../storage/outbox';
import type { SyncContext } from './syncContext';

export interface AcknowledgedItem extends OutboxItem {
  result: PushResult;
}

export interface AcknowledgedBatch {
  items: AcknowledgedItem[];
  cursor: string | null;
}

/** Serializes `fields` with one more property, whose value is already JSON and is not parsed again. */
function stringifyWithRawValue(fields: object, name: string, valueJson: string): string {
  return `${JSON.stringify(fields).slice(0, -1)},"${name}":${valueJson}}`;
}

function serializeItem({
  id,
  entity,
  recordId,
  op,
  baseVersion,
  updatedAt,
  clock,
  payloadJson,
}: OutboxItem): string {
  return stringifyWithRawValue(
    { id, entity, recordId, op, baseVersion, updatedAt, clock },
    'payload',
    payloadJson,
  );
}

function attachResults(items: OutboxItem[], results: PushResult[]): AcknowledgedItem[] {
  return items.map((item, index) => {
    const result = results[index];
    if (result?.itemId !== item.id) {
      const message = `results.${index}.itemId must be ${item.id}, received ${result?.itemId}`;
      throw new ApiRequestError({ code: 'invalid_response', message });
    }
    return { ...item, result };
  });
}

async function postItems(
  { api, installationId }: SyncContext,
  items: OutboxItem[],
  cursor: string | null,
): Promise<AcknowledgedBatch> {
  const envelope: Omit<PushRequest, 'items'> = {
    installationId,
    sentAt: new Date().toISOString(),
    schemaVersion: SYNC_SCHEMA_VERSION,
    cursor,
  };
  const content = stringifyWithRawValue(envelope, 'items', `[${items.map(serializeItem).join(',')}]`);
  const response = await api.requestJson('POST /sync/push', pushResponseSchema, {
    body: { contentType: 'application/json', content },
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  return { items: attachResults(items, response.results), cursor: response.cursor };
}

function rejectItem(item: OutboxItem, message: string): AcknowledgedItem {
  return {
    ...item,
    result: { itemId: item.id, outcome: 'rejected', reason: 'invalid', message, record: null },
  };
}

/** Pushes `items` in order. A batch over the body limit is halved, and a single item over it is rejected. */
export async function sendItems(
  context: SyncContext,
  items: OutboxItem[],
  cursor: string | null,
): Promise<AcknowledgedBatch> {
  try {
    return await postItems(context, items, cursor);
  } catch (error) {
    const failure = getApiFailure(error);
    if (failure?.code !== 'payload_too_large') {
      throw error;
    }
    if (items.length === 1) {
      return { items: items.map((item) => rejectItem(item, failure.message)), cursor };
    }
    const middleIndex = Math.ceil(items.length / 2);
    const firstHalf = await sendItems(context, items.slice(0, middleIndex), cursor);
    const secondHalf = await sendItems(context, items.slice(middleIndex), firstHalf.cursor);
    return { items: [...firstHalf.items, ...secondHalf.items], cursor: secondHalf.cursor };
  }
}
