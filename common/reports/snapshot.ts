import { z } from 'zod';
import { companySchema } from '../records/company';
import { createTextSchema, MAX_NAME_LENGTH } from '../text';
import { TONES } from '../theme';
import { MAX_REPORT_PHOTO_COUNT, MAX_REPORT_SET_COUNT } from './composition';

/** Above the number of details, notes or table rows that the app writes. */
const MAX_LIST_LENGTH = 20;

/** One set, or a before and an after. */
const MAX_COMPARED_SET_COUNT = 2;

/** Long enough for a label that names every system of a report. */
const textSchema = createTextSchema(20_000);

const toneSchema = z.enum(TONES);

const percentSchema = z.number().min(0).max(100);

const labeledTextSchema = z.object({ label: textSchema, text: textSchema });
export type LabeledText = z.infer<typeof labeledTextSchema>;

const sourcedValueSchema = z.object({ value: textSchema, source: textSchema, isValidated: z.boolean() });
export type SourcedValue = z.infer<typeof sourcedValueSchema>;

/** A value against its healthy range. Each percentage is a position along the bar. */
const rangeBarSchema = sourcedValueSchema.extend({
  label: textSchema,
  status: textSchema,
  tone: toneSchema,
  range: textSchema,
  valuePercent: percentSchema,
  rangeStartPercent: percentSchema,
  rangeEndPercent: percentSchema,
});
export type ReportRangeBar = z.infer<typeof rangeBarSchema>;

const chartSchema = z.object({
  title: textSchema,
  explanation: textSchema,
  bars: z.array(rangeBarSchema).max(MAX_COMPARED_SET_COUNT),
});
export type ReportChart = z.infer<typeof chartSchema>;

const verdictSchema = labeledTextSchema.extend({ title: textSchema, tone: toneSchema });
export type ReportVerdict = z.infer<typeof verdictSchema>;

const tableSchema = z.object({
  columns: z.array(textSchema).max(MAX_COMPARED_SET_COUNT),
  rows: z
    .array(
      z.object({
        label: textSchema,
        cells: z.array(sourcedValueSchema).max(MAX_COMPARED_SET_COUNT),
      }),
    )
    .max(MAX_LIST_LENGTH),
});
export type ReportTable = z.infer<typeof tableSchema>;

const findingSchema = z.object({
  title: textSchema,
  verdicts: z.array(verdictSchema).max(MAX_LIST_LENGTH),
  diagnoses: z
    .array(labeledTextSchema.extend({ title: textSchema }))
    .max(MAX_COMPARED_SET_COUNT)
    .describe('The faults that the technician chose'),
  charts: z.array(chartSchema).max(MAX_LIST_LENGTH),
  table: tableSchema,
});
export type ReportFinding = z.infer<typeof findingSchema>;

/**
 * The complete text of a report, with values and times already formatted, so that no later change of wording,
 * units or time zone can affect it. An empty string is not shown. Parsing drops every other field.
 */
export const reportContentSchema = z.object({
  title: textSchema,
  subject: createTextSchema(MAX_NAME_LENGTH).describe('The name of the site or job'),
  details: z.array(labeledTextSchema).max(MAX_LIST_LENGTH),
  headings: z.object({
    message: textSchema,
    systems: textSchema,
    findings: textSchema,
    recommendations: textSchema,
    photos: textSchema,
    tables: textSchema,
  }),
  message: textSchema,
  systems: z.array(labeledTextSchema).max(MAX_REPORT_SET_COUNT),
  findings: z.array(findingSchema).min(1).max(MAX_REPORT_SET_COUNT),
  recommendations: z.array(labeledTextSchema).max(MAX_REPORT_SET_COUNT),
  photoCaptions: z.array(textSchema).max(MAX_REPORT_PHOTO_COUNT),
  footnotes: z.array(textSchema).max(MAX_LIST_LENGTH),
});
export type ReportContent = z.infer<typeof reportContentSchema>;

const brandingSchema = companySchema.pick({ name: true, logoUrl: true });
export type ReportBranding = z.infer<typeof brandingSchema>;

export const reportSnapshotSchema = z.object({
  content: reportContentSchema,
  branding: brandingSchema.nullable().describe("null only in a solo technician's PDF"),
});
export type ReportSnapshot = z.infer<typeof reportSnapshotSchema>;
