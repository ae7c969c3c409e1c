import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { companySchema } from '../../../common/records/company';
import type { Entity } from '../../../common/records/entities';
import { equipmentSchema } from '../../../common/records/equipment';
import { jobSchema } from '../../../common/records/job';
import { memberSchema } from '../../../common/records/member';
import { photoSchema } from '../../../common/records/photo';
import { readingSetSchema } from '../../../common/records/readingSet';
import { reportSchema } from '../../../common/records/report';
import { siteSchema } from '../../../common/records/site';
import { companies, members } from '../companies/tables';
import { photos } from '../photos/tables';
import { equipment, jobs, readingSets, sites } from '../records/tables';
import { reports } from '../reports/tables';
import type { RecordColumns } from './recordColumns';

export interface SyncedTable {
  table: PgTable & RecordColumns;
  /** The fields of the record schema. Any other column of the table stays on the server. */
  fields: { name: string; column: PgColumn }[];
}

/** Compiles only if `table` has a column for every field of `schema`. */
function defineSyncedTable<TField extends string>(
  schema: { keyof: () => { options: TField[] } },
  table: PgTable & RecordColumns & Record<NoInfer<TField>, PgColumn>,
): SyncedTable {
  return { table, fields: schema.keyof().options.map((name) => ({ name, column: table[name] })) };
}

/** Pull returns every table listed here. Push writes those whose entity is a PushEntity. */
export const SYNCED_TABLES = {
  company: defineSyncedTable(companySchema, companies),
  member: defineSyncedTable(memberSchema, members),
  site: defineSyncedTable(siteSchema, sites),
  equipment: defineSyncedTable(equipmentSchema, equipment),
  job: defineSyncedTable(jobSchema, jobs),
  reading_set: defineSyncedTable(readingSetSchema, readingSets),
  photo: defineSyncedTable(photoSchema, photos),
  report: defineSyncedTable(reportSchema, reports),
} satisfies Record<Entity, SyncedTable>;
