import type { ReportComposition } from '../../common/reports/composition';
import type { ReportContent } from '../../common/reports/snapshot';

export function buildComposition(overrides: Partial<ReportComposition> = {}): ReportComposition {
  return {
    readingSetIds: [],
    photoIds: [],
    message: '',
    recommendation: '',
    comparesSets: null,
    ...overrides,
  };
}

/** Content that has one of each part, with `text` in every text field. */
export function buildUniformContent(text = 'Text'): ReportContent {
  const entry = { label: text, text };
  const value = { value: text, source: text, isValidated: true };
  const positions = { valuePercent: 50, rangeStartPercent: 30, rangeEndPercent: 70 };
  const bar = { ...value, ...positions, label: text, status: text, range: text, tone: 'success' as const };
  return {
    title: text,
    subject: text,
    details: [entry],
    headings: {
      message: text,
      systems: text,
      findings: text,
      recommendations: text,
      photos: text,
      tables: text,
    },
    message: text,
    systems: [entry],
    findings: [
      {
        title: text,
        verdicts: [{ ...entry, title: text, tone: 'success' }],
        diagnoses: [{ ...entry, title: text }],
        charts: [{ title: text, explanation: text, bars: [bar] }],
        table: { columns: [text], rows: [{ label: text, cells: [value] }] },
      },
    ],
    recommendations: [entry],
    photoCaptions: [text],
    footnotes: [text],
  };
}
