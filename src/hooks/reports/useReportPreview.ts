import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ReportComposition } from '../../../common/reports/composition';
import type { ReportBranding } from '../../../common/reports/snapshot';
import { useAccount } from '../../contexts/AccountContext';
import { createReportPreview, type ReportPreview } from '../../services/reports/reportPreview';
import { useCrew } from '../account/useCrew';
import { useUnitFormatter } from '../app/useUnitFormatter';
import { useRecord } from '../records/useRecord';

export function useReportPreview(composition: ReportComposition): UseQueryResult<ReportPreview | null> {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const { database } = useAccount();

  return useQuery({
    queryKey: [
      'reading_set',
      'photo',
      'site',
      'equipment',
      'member',
      'reportPreview',
      composition,
      formatter.units,
    ],
    queryFn: () => createReportPreview(database, { t, formatter }, composition),
  });
}

/** null without an active seat. */
export function useReportBranding(): ReportBranding | null {
  const member = useCrew()?.member;
  const { data: company } = useRecord('company', member?.companyId ?? null);

  return member?.seatActive ? { name: member.companyName, logoUrl: company?.logoUrl ?? null } : null;
}
