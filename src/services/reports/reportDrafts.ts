import { z } from 'zod';
import { emailSchema } from '../../../common/api/auth';
import { reportSchema, type Report } from '../../../common/records/report';
import { reportCompositionSchema } from '../../../common/reports/composition';
import type { SqlExecutor } from '../storage/database';

export const draftChannelSchema = z.enum([...reportSchema.shape.channel.options, 'pdf']);

/** The values of the composer. `recipient` keeps its text while another channel is selected. */
export const reportDraftSchema = z
  .object({ composition: reportCompositionSchema, channel: draftChannelSchema, recipient: z.string() })
  .refine(({ channel, recipient }) => channel !== 'email' || emailSchema.safeParse(recipient).success, {
    path: ['recipient'],
  });
export type ReportDraft = z.infer<typeof reportDraftSchema>;

export const EMPTY_DRAFT: ReportDraft = {
  composition: { readingSetIds: [], photoIds: [], message: '', recommendation: '', comparesSets: null },
  channel: 'link',
  recipient: '',
};

/** The id of the draft that starts from no record. */
export const BLANK_DRAFT_ID = 'blank';

export interface StoredDraft {
  /** The id of the set, site or report that it started from, so that starting there again restores it. */
  id: string;
  updatedAt: string;
  draft: ReportDraft;
}

export function createDraftForSets(readingSetIds: string[]): ReportDraft {
  return { ...EMPTY_DRAFT, composition: { ...EMPTY_DRAFT.composition, readingSetIds } };
}

export function createDraftFromReport({
  composition,
  channel,
  recipient,
}: Pick<Report, keyof ReportDraft>): ReportDraft {
  return { composition, channel, recipient: recipient ?? '' };
}

async function selectDrafts(
  executor: SqlExecutor,
  clauses: string,
  parameters?: string[],
): Promise<StoredDraft[]> {
  const rows = await executor.getAll<Record<keyof StoredDraft, string>>(
    `SELECT id, updated_at AS updatedAt, draft FROM report_drafts ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, draft: JSON.parse(row.draft) as ReportDraft }));
}

export function listReportDrafts(executor: SqlExecutor): Promise<StoredDraft[]> {
  return selectDrafts(executor, 'ORDER BY updated_at DESC');
}

export async function findReportDraft(executor: SqlExecutor, id: string): Promise<StoredDraft | null> {
  const [storedDraft] = await selectDrafts(executor, 'WHERE id = ?', [id]);
  return storedDraft ?? null;
}

export async function saveReportDraft(executor: SqlExecutor, id: string, draft: ReportDraft): Promise<void> {
  await executor.run(
    `INSERT INTO report_drafts (id, updated_at, draft) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET updated_at = excluded.updated_at, draft = excluded.draft`,
    [id, new Date().toISOString(), JSON.stringify(draft)],
  );
}

export async function removeReportDraft(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run('DELETE FROM report_drafts WHERE id = ?', [id]);
}
