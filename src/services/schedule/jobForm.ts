import type { z } from 'zod';
import { jobSchema } from '../../../common/records/job';
import { getLocalDay } from '../history/dateRange';
import { getDefaultStartTime } from './scheduleDates';

/** The status is not a form field, so saving an edit cannot undo a completion that synced in the meantime. */
export const jobFormSchema = jobSchema
  .pick({ equipmentId: true, scheduledFor: true, assignee: true, description: true })
  .extend({ siteId: jobSchema.shape.siteId.nullable().pipe(jobSchema.shape.siteId) });

/** `siteId` is null until a site is chosen. */
export type JobValues = z.input<typeof jobFormSchema>;
export type ValidJobValues = z.output<typeof jobFormSchema>;

export interface NewJobOptions {
  siteId?: string;
  /** YYYY-MM-DD. The default is today. */
  day?: string;
}

export function createJobValues({ siteId, day }: NewJobOptions, assignee: string): JobValues {
  return {
    siteId: siteId ?? null,
    equipmentId: null,
    scheduledFor: getDefaultStartTime(day ?? getLocalDay(new Date())),
    assignee,
    description: '',
  };
}
