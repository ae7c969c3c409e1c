import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { getLocalDay } from '../../services/history/dateRange';
import { formatDay, formatTime } from '../../services/i18n/formatDates';
import { combineDayAndTime } from '../../services/schedule/scheduleDates';
import { ListRow } from '../ui/ListRow';
import { DaySheet } from './DaySheet';

interface StartTimeRowsProps {
  scheduledFor: string;
  onChange: (scheduledFor: string) => void;
}

export function StartTimeRows({ scheduledFor, onChange }: StartTimeRowsProps): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const daySheet = useDisclosure();
  const timePicker = useDisclosure();
  const day = getLocalDay(scheduledFor);

  function openTimePicker(): void {
    Keyboard.dismiss();
    timePicker.open();
  }

  return (
    <>
      <ListRow title={t('schedule.form.date')} value={formatDay(t, scheduledFor)} onPress={daySheet.open} />
      {daySheet.isOpen && (
        <DaySheet
          day={day}
          onChange={(selectedDay) => onChange(combineDayAndTime(selectedDay, scheduledFor))}
          onClose={daySheet.close}
        />
      )}
      <ListRow
        title={t('schedule.form.time')}
        value={formatTime(scheduledFor)}
        aria-expanded={timePicker.isOpen}
        onPress={timePicker.isOpen ? timePicker.close : openTimePicker}
      />
      {timePicker.isOpen && (
        <TimePicker
          time={new Date(scheduledFor)}
          onChange={(time) => onChange(combineDayAndTime(day, time))}
          onClose={timePicker.close}
        />
      )}
    </>
  );
}
