import type { TFunction } from 'i18next';
import type { PushRecord } from '../../../common/sync/push';
import { listChangedFields } from '../sync/listChangedFields';
import type { SyncIssue } from '../sync/syncIssues';
import { sync } from './en/sync';
import { formatDateTime } from './formatDates';
import { formatReadingSetTitle } from './formatReadingSet';

type TextField = keyof typeof sync.issues.textFields;
type OtherField = keyof typeof sync.issues.otherFields;

const isTextField = (field: string): field is TextField => field in sync.issues.textFields;
const isOtherField = (field: string): field is OtherField => field in sync.issues.otherFields;

export interface FieldComparison {
  label: string;
  ownValue: string;
  /** Absent when the company has no version to compare with. */
  otherValue?: string;
}

export interface IssueComparison {
  fields: FieldComparison[];
  /** Names the differing fields that have no value as text. Empty when there are none. */
  otherDifferences: string;
}

export function formatRecordTitle(t: TFunction, record: PushRecord): string {
  if ('readings' in record) {
    return formatReadingSetTitle(t, record);
  }
  return 'name' in record ? record.name : record.description || formatDateTime(record.scheduledFor);
}

export function formatIssueActions(
  t: TFunction,
  { reason }: SyncIssue,
): { retryLabel: string; discardLabel: string } {
  const kind = reason === 'conflict' || reason === 'overwrite' || reason === 'deleted' ? reason : 'rejected';
  return { retryLabel: t(`sync.issues.retry.${kind}`), discardLabel: t(`sync.issues.discard.${kind}`) };
}

function formatFieldValue(t: TFunction, record: Record<string, unknown>, field: TextField): string {
  const text = String(record[field]);
  return field === 'scheduledFor' ? formatDateTime(text) : text || t('sync.issues.emptyValue');
}

/** Compares the issue's edit with `current`. Without a version to compare with, it lists the edit's text. */
export function compareIssue(
  t: TFunction,
  { reason, payload, isReverted }: SyncIssue,
  current: PushRecord | null,
): IssueComparison {
  const counterpart = isReverted ? current : null;
  const [ownRecord, otherRecord] =
    counterpart && reason === 'overwrite' ? [counterpart, payload] : [payload, counterpart];
  const fields = counterpart
    ? listChangedFields(payload, counterpart)
    : Object.entries(payload).flatMap(([field, value]) => (value && isTextField(field) ? field : []));
  const otherLabels = fields
    .filter((field) => !isTextField(field))
    .map((field) => t(`sync.issues.otherFields.${isOtherField(field) ? field : 'setup'}`));

  return {
    fields: fields.filter(isTextField).map((field) => ({
      label: t(`sync.issues.textFields.${field}`),
      ownValue: formatFieldValue(t, ownRecord, field),
      otherValue: otherRecord ? formatFieldValue(t, otherRecord, field) : undefined,
    })),
    otherDifferences: [...new Set(otherLabels)].join(', '),
  };
}
