import type { ReactElement } from 'react';
import type { Schedule } from '../../hooks/schedule/useSchedule';
import { QueryContent } from '../ui/QueryContent';
import { JobList } from './JobList';
import { ScheduleToolbar } from './ScheduleToolbar';
import { WeekStrip } from './WeekStrip';

export function ScheduleView({ schedule }: { schedule: Schedule }): ReactElement {
  return (
    <>
      <ScheduleToolbar schedule={schedule} />
      <WeekStrip schedule={schedule} />
      <QueryContent query={schedule.entries}>
        {(entries) => <JobList entries={entries} schedule={schedule} />}
      </QueryContent>
    </>
  );
}
