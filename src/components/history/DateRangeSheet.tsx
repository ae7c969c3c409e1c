import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecentDays, listDays, selectRangeDay, type DateRange } from '../../services/history/dateRange';
import { Chip } from '../ui/Chip';
import { MonthCalendar } from '../ui/MonthCalendar';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { StatusLine } from '../ui/StatusLine';

const PRESET_DAY_COUNTS = [1, 7, 30];

interface DateRangeSheetProps {
  dateRange: DateRange | undefined;
  onChange: (dateRange: DateRange | undefined) => void;
  onClose: () => void;
}

export function DateRangeSheet({ dateRange, onChange, onClose }: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const selectedDays = dateRange ? listDays(dateRange) : [];

  function selectPreset(presetRange: DateRange | undefined): void {
    onChange(presetRange);
    onClose();
  }

  return (
    <Sheet
      title={t('history.dates.title')}
      action={{ label: t('common.done'), onPress: onClose }}
      onClose={onClose}
    >
      <Row wrap>
        <Chip label={t('history.dates.all')} onPress={() => selectPreset(undefined)} />
        {PRESET_DAY_COUNTS.map((count) => (
          <Chip
            key={count}
            label={t('history.dates.recentDays', { count })}
            onPress={() => selectPreset(getRecentDays(count))}
          />
        ))}
      </Row>
      <StatusLine text={t('history.dates.hint')} />
      <MonthCalendar
        current={dateRange?.lastDay}
        markedDates={Object.fromEntries(selectedDays.map((day) => [day, { selected: true }]))}
        onDayPress={({ dateString }) => onChange(selectRangeDay(dateRange, dateString))}
      />
    </Sheet>
  );
}
