import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Report } from '../../../common/records/report';
import { useAccount } from '../../contexts/AccountContext';
import {
  findReportEntry,
  listUnsentEntries,
  type FrozenReportEntry,
  type ReportEntry,
} from '../../services/reports/reportEntries';
import type { ReportDocument } from '../../services/reports/reportPdf';
import { fetchSentDocument } from '../../services/reports/reportRequests';
import { getSentReportStatus, listSentReports, REPORT_PAGE_SIZE } from '../../services/reports/sentReports';
import type { CrewServices } from '../../services/session/crewServices';

const DELIVERY_POLL_INTERVAL_MS = 3000;

/** Drafts and queued reports, then the sent reports page by page. */
export function useReportEntries(siteId: string | undefined): UseInfiniteQueryResult<ReportEntry[]> {
  const { database } = useAccount();

  return useInfiniteQuery({
    queryKey: ['report', 'list', siteId],
    queryFn: async ({ pageParam }) => ({
      unsentEntries: pageParam ? [] : await listUnsentEntries(database, siteId),
      reports: await listSentReports(database, siteId, pageParam),
    }),
    initialPageParam: undefined as Report | undefined,
    getNextPageParam: ({ reports }) => reports[REPORT_PAGE_SIZE - 1],
    select: ({ pages }) =>
      pages.flatMap(({ unsentEntries, reports }) => [
        ...unsentEntries,
        ...reports.map((report) => ({ type: 'sent' as const, id: report.id, report })),
      ]),
  });
}

export function useReportEntry(reportId: string): UseQueryResult<FrozenReportEntry | null> {
  const { database } = useAccount();

  return useQuery({
    queryKey: ['report', 'entry', reportId],
    queryFn: () => findReportEntry(database, reportId),
  });
}

/** The key has no entity name, because a snapshot never changes. */
export function useSentDocument({ api }: CrewServices, report: Report): UseQueryResult<ReportDocument> {
  return useQuery({ queryKey: ['sentDocument', report.id], queryFn: () => fetchSentDocument(api, report) });
}

/** Syncs often while the server is delivering the email of the report on screen. */
export function useDeliveryPolling({ sync }: CrewServices, report: Report): void {
  const isPolling = useIsFocused() && getSentReportStatus(report) === 'queued';

  useEffect(() => {
    const timer = isPolling ? setInterval(() => void sync.trySync(), DELIVERY_POLL_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [isPolling, sync]);
}
