import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalDay } from '../../services/history/dateRange';
import { Button } from '../ui/Button';
import { MonthCalendar } from '../ui/MonthCalendar';
import { Sheet } from '../ui/Sheet';

interface DaySheetProps {
  day: string;
  onChange: (day: string) => void;
  onClose: () => void;
}

/** Chooses one day, then closes. */
export function DaySheet({ day, onChange, onClose }: DaySheetProps): ReactElement {
  const { t } = useTranslation();

  function selectDay(selectedDay: string): void {
    onClose();
    onChange(selectedDay);
  }

  return (
    <Sheet title={t('schedule.chooseDay')} onClose={onClose}>
      <MonthCalendar
        current={day}
        markedDates={{ [day]: { selected: true } }}
        onDayPress={({ dateString }) => selectDay(dateString)}
      />
      <Button
        variant="secondary"
        label={t('common.today')}
        onPress={() => selectDay(getLocalDay(new Date()))}
      />
    </Sheet>
  );
}
