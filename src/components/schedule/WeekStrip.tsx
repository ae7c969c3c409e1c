import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';
import { SPACING } from '../../../common/theme';
import type { Schedule } from '../../hooks/schedule/useSchedule';
import { listDays } from '../../services/history/dateRange';
import { FIRST_WEEKDAY, getWeek } from '../../services/schedule/scheduleDates';
import { WeekDay } from './WeekDay';

const CALENDAR_THEME = { calendarBackground: 'transparent' };
const STRIP_HEIGHT = 64;

/** The calendar fixes its page width, and a range of 50 weeks each way, when it mounts. */
function getCalendarKey(day: string, width: number): string {
  const halfYearIndex = Math.floor(dayjs(day).month() / 6);
  return `${dayjs(day).year()}/${halfYearIndex}/${width}`;
}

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
    <View style={styles.strip}>
      <CalendarProvider key={getCalendarKey(day, width)} date={day} onDateChanged={selectDay}>
        <WeekCalendar
          calendarHeight={STRIP_HEIGHT}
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
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT, marginHorizontal: -SPACING.lg },
  week: { height: STRIP_HEIGHT, marginTop: 0, marginBottom: 0 },
});
