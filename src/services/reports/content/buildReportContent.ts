import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { ReadingSet } from '../../../../common/records/readingSet';
import {
  reportContentSchema,
  type LabeledText,
  type ReportContent,
} from '../../../../common/reports/snapshot';
import { formatDate } from '../../i18n/formatDates';
import type { ReportSources } from '../reportSources';
import { buildFindings } from './buildFindings';
import { buildRecommendations } from './buildRecommendations';
import { mergeEntries } from './mergeEntries';
import type { ReportLocale } from './reportLocale';
import { getReportSubject, listReportSystems } from './reportSystems';

function formatVisitDates(t: TFunction, readingSets: ReadingSet[]): string {
  const [first = '', ...laterDates] = new Set(readingSets.map(({ createdAt }) => formatDate(createdAt)));
  const last = laterDates.at(-1);
  return last ? t('reportContent.details.dateRange', { first, last }) : first;
}

function buildDetails(t: TFunction, { site, readingSets, authorNames }: ReportSources): LabeledText[] {
  const details = [
    { label: t('reportContent.details.address'), text: site?.address ?? '' },
    { label: t('reportContent.details.date'), text: formatVisitDates(t, readingSets) },
    { label: t('reportContent.details.technician'), text: authorNames.join(', ') },
  ];
  return details.filter(({ text }) => text !== '');
}

function buildFootnotes(t: TFunction, readingSets: ReadingSet[]): string[] {
  const hasAssumedTarget = readingSets.some(({ evaluation }) => evaluation.subcooling?.isTargetAssumed);
  const hasRefrigeration = readingSets.some(({ systemType }) => systemType === 'refrigeration');
  const utcOffsets = new Set(readingSets.map(({ createdAt }) => dayjs(createdAt).format('[UTC]Z')));
  return [
    t('reportContent.footnotes.sources'),
    ...(hasAssumedTarget ? [t('reportContent.footnotes.assumedRange')] : []),
    ...(hasRefrigeration ? [t('reportContent.footnotes.refrigeration')] : []),
    t('reportContent.footnotes.timeZone', { offsets: [...utcOffsets].join(', ') }),
  ];
}

/** Writes the customer's text. It reads neither a set's notes nor the app's fault ranking. */
export function buildReportContent(locale: ReportLocale, sources: ReportSources): ReportContent {
  const { t } = locale;
  const { composition, readingSets, photos } = sources;
  const subject = getReportSubject(sources);
  const systems = listReportSystems(t, sources, subject);

  return reportContentSchema.parse({
    title: t('reportContent.title'),
    subject,
    details: buildDetails(t, sources),
    headings: t('reportContent.headings', { returnObjects: true }),
    message: composition.message,
    systems: mergeEntries(systems.map(({ title, description }) => ({ label: title, text: description }))),
    findings: systems.flatMap((system) => buildFindings(locale, system)),
    recommendations: composition.recommendation
      ? [{ label: '', text: composition.recommendation }]
      : buildRecommendations(t, systems),
    photoCaptions: photos.map(({ takenAt }, index) =>
      t('reportContent.photoCaption', { number: index + 1, date: formatDate(takenAt) }),
    ),
    footnotes: buildFootnotes(t, readingSets),
  } satisfies ReportContent);
}
