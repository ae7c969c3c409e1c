import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import type { DateRange } from '../../services/history/dateRange';
import { formatDateRange } from '../../services/i18n/formatDates';
import { Chip } from '../ui/Chip';
import { DateRangeSheet } from './DateRangeSheet';

interface DateFilterChipProps {
  dateRange: DateRange | undefined;
  onChange: (dateRange: DateRange | undefined) => void;
}

export function DateFilterChip({ dateRange, onChange }: DateFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const label = dateRange
    ? formatDateRange(dateRange.firstDay, dateRange.lastDay)
    : t('history.dates.anyDate');

  return (
    <>
      <Chip icon="calendar-range" label={label} isSelected={dateRange !== undefined} onPress={sheet.open} />
      {sheet.isOpen && <DateRangeSheet dateRange={dateRange} onChange={onChange} onClose={sheet.close} />}
    </>
  );
}
