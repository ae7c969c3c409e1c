import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { CORNER_RADIUS } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { formatDay } from '../../services/i18n/formatDates';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DOT_SIZE = 5;

interface WeekDayProps {
  date?: DateData;
  marking?: { selected?: boolean; marked?: boolean; today?: boolean };
  onPress?: (date: DateData) => void;
}

export function WeekDay({ date, marking, onPress }: WeekDayProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { selected: isSelected = false, marked: hasJobs = false, today: isToday = false } = marking ?? {};

  if (!date) {
    return null;
  }
  const day = formatDay(t, date.dateString);
  return (
    <Touchable
      aria-label={hasJobs ? t('schedule.dayWithJobs', { day }) : day}
      aria-selected={isSelected}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        isToday && { backgroundColor: colors.primaryContainer },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <Text size="caption" color={isSelected ? 'onPrimary' : 'textSecondary'} maxFontSizeMultiplier={1.2}>
        {dayjs(date.dateString).format('ddd')}
      </Text>
      <Text
        size="subtitle"
        weight="bold"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {date.day}
      </Text>
      <View
        style={[styles.dot, hasJobs && { backgroundColor: isSelected ? colors.onPrimary : colors.primary }]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
