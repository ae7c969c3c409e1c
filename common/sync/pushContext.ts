import type { CurrentMember } from '../api/auth';
import type { PushEntity } from '../records/entities';
import type { PushRecord, RejectionReason } from './push';
import type { RecordReference } from './references';

export interface StoredRecord {
  entity: PushEntity;
  record: PushRecord;
  /** The installation whose edit the record holds. null: the server wrote it. */
  installationId: string | null;
}

interface Rejection {
  outcome: 'rejected';
  reason: RejectionReason;
  message: string;
}

export type ItemOutcome = { outcome: 'applied' } | { outcome: 'conflict' } | Rejection;

/** What a server keeps of each processed item, so that a replay changes nothing. */
export interface ItemLogEntry {
  itemId: string;
  payloadHash: string;
  result: ItemOutcome;
  /** The item's payload or, if the item was applied, the concurrent edit that it overwrote. */
  losingPayload: unknown;
}

export interface PushSender {
  member: Pick<CurrentMember, 'userId' | 'companyId' | 'role'>;
  installationId: string;
  sentAt: string;
  receivedAt: Date;
}

/** The sender of a push and the company's data that the push can read. */
export interface PushContext extends PushSender {
  findRecord: (reference: RecordReference) => StoredRecord | undefined;
  hasRecord: (reference: RecordReference) => boolean;
}
