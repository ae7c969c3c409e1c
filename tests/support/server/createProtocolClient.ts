import { randomUUID } from 'node:crypto';
import type { PushEntity } from '../../../common/records/entities';
import { SYNC_SCHEMA_VERSION } from '../../../common/sync/limits';
import { pullResponseSchema, type Change } from '../../../common/sync/pull';
import {
  pushResponseSchema,
  type PushItem,
  type PushRecord,
  type PushRequest,
} from '../../../common/sync/push';

export function buildPushItem(
  entity: PushEntity,
  record: PushRecord,
  overrides: Partial<PushItem> = {},
): PushItem {
  return {
    id: randomUUID(),
    entity,
    recordId: record.id,
    op: record.deleted ? 'delete' : 'upsert',
    baseVersion: record.version,
    updatedAt: new Date().toISOString(),
    payload: record,
    ...overrides,
  };
}

export function buildPushRequest(overrides: Partial<PushRequest> = {}): PushRequest {
  return {
    installationId: randomUUID(),
    sentAt: new Date().toISOString(),
    schemaVersion: SYNC_SCHEMA_VERSION,
    cursor: null,
    items: [],
    ...overrides,
  };
}

export interface ProtocolTarget {
  url: string;
  fetch?: (url: string, init: RequestInit) => Promise<Response>;
}

/** One installation that speaks the sync protocol without a database. It validates every response. */
export function createProtocolClient({ url, fetch = globalThis.fetch }: ProtocolTarget, token: string) {
  const installationId = randomUUID();
  let cursor: string | null = null;

  /** Rejects with the status and the error body if the response is not 2xx. */
  async function sendRequest(path: string, body?: object) {
    const response = await fetch(`${url}${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const json = JSON.parse(await response.text());
    if (!response.ok) {
      throw Object.assign(new Error(), json, { status: response.status });
    }
    return json;
  }

  async function push(items: PushRequest['items'], overrides: Partial<PushRequest> = {}) {
    const request = buildPushRequest({ installationId, cursor, items, ...overrides });
    const response = pushResponseSchema.parse(await sendRequest('/sync/push', request));
    cursor ??= response.cursor;
    return response.results;
  }

  async function pullPage() {
    const page = pullResponseSchema.parse(
      await sendRequest(cursor ? `/sync/pull?since=${cursor}` : '/sync/pull'),
    );
    cursor = page.cursor;
    return page;
  }

  /** Returns the records of `entity` that changed since the previous pull. */
  async function pull(entity: Change['entity']) {
    const changes: Change[] = [];
    let page;
    do {
      page = await pullPage();
      changes.push(...page.changes);
    } while (page.hasMore);
    return changes.filter((change) => change.entity === entity).map(({ record }) => record);
  }

  /** Pushes `record`, expects it to be applied, and returns it as the server holds it. */
  async function save<TRecord extends PushRecord>(
    entity: PushEntity,
    record: TRecord,
    overrides?: Partial<PushItem>,
  ) {
    const [result] = await push([buildPushItem(entity, record, overrides)]);
    if (result?.outcome !== 'applied') {
      throw new Error(`Expected the outcome applied, received ${JSON.stringify(result)}`);
    }
    return { ...record, ...('serverFields' in result ? result.serverFields : result.record) };
  }

  return { sendRequest, push, pullPage, pull, save };
}
