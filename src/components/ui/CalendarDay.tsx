import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { CORNER_RADIUS } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { formatDate } from '../../services/i18n/formatDates';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date: DateData) => void;
}

/** Replaces the calendar's own day, whose 32 pt target is too small for a gloved hand. */
export function CalendarDay({ date, state, marking, onPress }: CalendarDayProps): ReactElement | null {
  const { colors } = useTheme();
  const isSelected = marking?.selected === true;
  const unselectedColor = state === 'today' ? 'primary' : 'text';

  if (!date) {
    return null;
  }
  return (
    <Touchable
      aria-label={formatDate(date.dateString)}
      aria-selected={isSelected}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[styles.day, isSelected && { backgroundColor: colors.primary }]}
    >
      <Text
        weight={state === 'today' ? 'bold' : 'regular'}
        color={isSelected ? 'onPrimary' : unselectedColor}
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin takes over the calendar's fixed gap between weeks.
  day: {
    width: '96%',
    minWidth: 0,
    marginVertical: -6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
});
