import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../common/theme';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { SCHEDULE_SCOPES, type Schedule } from '../../hooks/schedule/useSchedule';
import { addWeeks } from '../../services/schedule/scheduleDates';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { OptionSheet } from '../ui/OptionSheet';
import { Row } from '../ui/Row';
import { DaySheet } from './DaySheet';

export function ScheduleToolbar({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const { day, selectDay, scope, setScope } = schedule;
  const daySheet = useDisclosure();
  const scopeSheet = useDisclosure();
  const month = dayjs(day).format('MMM YYYY');

  return (
    <Row gap="xs" justify="space-between" wrap style={styles.toolbar}>
      <Row style={styles.weekControls}>
        <IconButton
          icon="chevron-left"
          label={t('schedule.previousWeek')}
          onPress={() => selectDay(addWeeks(day, -1))}
        />
        <Button
          variant="text"
          label={month}
          accessibilityLabel={`${t('schedule.chooseDay')}, ${month}`}
          onPress={daySheet.open}
        />
        <IconButton
          icon="chevron-right"
          label={t('schedule.nextWeek')}
          onPress={() => selectDay(addWeeks(day, 1))}
        />
      </Row>
      <Button
        variant="text"
        icon={scope === 'mine' ? 'account-outline' : 'account-group-outline'}
        label={t(`schedule.scope.${scope}`)}
        onPress={scopeSheet.open}
      />
      {daySheet.isOpen && <DaySheet day={day} onChange={selectDay} onClose={daySheet.close} />}
      {scopeSheet.isOpen && (
        <OptionSheet
          title={t('schedule.scope.title')}
          options={SCHEDULE_SCOPES}
          value={scope}
          getLabel={(option) => t(`schedule.scope.${option}`)}
          onChange={setScope}
          onClose={scopeSheet.close}
        />
      )}
    </Row>
  );
}

// The buttons' touch areas supply the spacing.
const styles = StyleSheet.create({
  toolbar: { marginVertical: -SPACING.sm },
  weekControls: { gap: 0, marginLeft: -SPACING.md },
});
