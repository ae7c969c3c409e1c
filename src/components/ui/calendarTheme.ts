import type { CalendarProps } from 'react-native-calendars';
import { FONT_SIZES, type Colors } from '../../../common/theme';
import { FONT_FAMILIES } from './Text';

/** The app's theme in the form that react-native-calendars takes. */
export function createCalendarTheme(colors: Colors): CalendarProps['theme'] {
  return {
    calendarBackground: colors.surface,
    arrowColor: colors.primary,
    monthTextColor: colors.text,
    textSectionTitleColor: colors.textSecondary,
    textDayHeaderFontFamily: FONT_FAMILIES.semibold,
    textDayHeaderFontSize: FONT_SIZES.caption,
    textMonthFontFamily: FONT_FAMILIES.bold,
    textMonthFontSize: FONT_SIZES.subtitle,
    textMonthFontWeight: 'normal',
  };
}
