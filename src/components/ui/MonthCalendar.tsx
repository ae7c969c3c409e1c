import type { ReactElement } from 'react';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { useTheme } from '../../contexts/ThemeContext';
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
      firstDay={1}
      hideExtraDays
      renderArrow={(direction) => <Icon name={`chevron-${direction}`} size={28} color="primary" />}
      {...calendarProps}
    />
  );
}
