import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';
import { SPACING } from '../../../common/theme';
import type { Schedule } from '../../hooks/useSchedule';
import { listDays } from '../../services/history/dateRange';
import { FIRST_WEEKDAY, getWeek } from '../../services/schedule/scheduleDates';
import { WeekDay } from './WeekDay';

const CALENDAR_THEME = { calendarBackground: 'transparent' };

/** The seven days of the selected week. A swipe changes the week. */
export function WeekStrip({ schedule }: { schedule: Schedule }): ReactElement {
  const { day, today, daysWithJobs, selectDay } = schedule;
  const { width } = useWindowDimensions();
  const markedDates = Object.fromEntries(
    listDays(getWeek(day)).map((weekDay) => [
      weekDay,
      { selected: weekDay === day, today: weekDay === today, marked: daysWithJobs.includes(weekDay) },
    ]),
  );

  return (
    <CalendarProvider date={day} onDateChanged={selectDay} style={styles.provider}>
      <WeekCalendar
        // The calendar does not lay out its pages again when its width changes.
        key={width}
        calendarWidth={width}
        theme={CALENDAR_THEME}
        dayComponent={WeekDay}
        firstDay={FIRST_WEEKDAY}
        markedDates={markedDates}
        allowShadow={false}
        hideDayNames
        style={styles.week}
      />
    </CalendarProvider>
  );
}

const styles = StyleSheet.create({
  provider: { flex: undefined, marginHorizontal: -SPACING.lg },
  week: { marginTop: 0, marginBottom: 0 },
});
