import { z } from 'zod';
import { companySchema, type Company } from './company';
import { equipmentSchema, type Equipment } from './equipment';
import { jobSchema, type Job } from './job';
import { memberSchema, type Member } from './member';
import { photoSchema, type Photo } from './photo';
import { readingSetSchema, type ReadingSet } from './readingSet';
import { reportSchema, type Report } from './report';
import { siteSchema, type Site } from './site';

/** The entities that the app writes through the Outbox, parents before children. */
export const pushEntitySchema = z.enum(['site', 'equipment', 'job', 'reading_set']);
export type PushEntity = z.infer<typeof pushEntitySchema>;

/** The entities that a pull returns. */
export type Entity = PushEntity | 'photo' | 'report' | 'member' | 'company';

export interface RecordByEntity {
  site: Site;
  equipment: Equipment;
  job: Job;
  reading_set: ReadingSet;
  photo: Photo;
  report: Report;
  member: Member;
  company: Company;
}

export const RECORD_SCHEMAS: { [TEntity in Entity]: z.ZodType<RecordByEntity[TEntity]> } = {
  site: siteSchema,
  equipment: equipmentSchema,
  job: jobSchema,
  reading_set: readingSetSchema,
  photo: photoSchema,
  report: reportSchema,
  member: memberSchema,
  company: companySchema,
};
