import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { getLocalDay } from '../../services/history/dateRange';
import { exportCsv } from '../../services/history/exportCsv';
import type { HistoryFilter } from '../../services/history/listReadingSets';
import { useUnitFormatter } from '../app/useUnitFormatter';
import { useExclusiveMutation, type ExclusiveMutation } from '../forms/useExclusiveMutation';

/** Exports the sets that match a filter, and opens the share sheet with the file. */
export function useCsvExport(): ExclusiveMutation<HistoryFilter, void> {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { database } = useAccount();
  const formatter = useUnitFormatter();

  return useExclusiveMutation(async (filter) => {
    const csvText = await exportCsv(database, filter, t, formatter);
    await shareSheet.shareCsv(`sightglass-history-${getLocalDay(new Date())}.csv`, csvText);
  });
}
