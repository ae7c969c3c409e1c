import type { ReactElement } from 'react';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { useTheme } from '../../contexts/ThemeContext';
import { FIRST_WEEKDAY } from '../../services/schedule/scheduleDates';
import { CalendarDay } from './CalendarDay';
import { createCalendarTheme } from './calendarTheme';
import { Icon } from './Icon';

/** A month grid. A day is highlighted when its entry in `markedDates` is `selected`. */
export function MonthCalendar(calendarProps: CalendarProps): ReactElement {
  const { colors, isDark } = useTheme();

  return (
    <Calendar
      // The calendar reads its theme only when it mounts.
      key={String(isDark)}
      theme={createCalendarTheme(colors)}
      dayComponent={CalendarDay}
      firstDay={FIRST_WEEKDAY}
      hideExtraDays
      renderArrow={(direction) => <Icon name={`chevron-${direction}`} size={28} color="primary" />}
      {...calendarProps}
    />
  );
}
