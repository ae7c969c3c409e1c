import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { getLocalDay } from '../../services/history/dateRange';
import {
  countOtherJobs,
  listDaysWithJobs,
  listJobs,
  type ScheduleEntry,
} from '../../services/schedule/listJobs';
import { getWeek } from '../../services/schedule/scheduleDates';
import { useNowMs } from '../device/useNowMs';

const TODAY_REFRESH_INTERVAL_MS = 60_000;

export const SCHEDULE_SCOPES = ['mine', 'crew'] as const;
export type ScheduleScope = (typeof SCHEDULE_SCOPES)[number];

export interface Schedule {
  /** YYYY-MM-DD */
  day: string;
  today: string;
  selectDay: (day: string) => void;
  scope: ScheduleScope;
  setScope: (scope: ScheduleScope) => void;
  entries: UseQueryResult<ScheduleEntry[]>;
  /** The number of the day's jobs that are not assigned to the user. */
  otherJobCount: number;
  daysWithJobs: string[];
}

/** The selected day with its jobs. While today is selected, the selection follows the date past midnight. */
export function useSchedule(): Schedule {
  const { database, userId } = useAccount();
  const today = getLocalDay(useNowMs(TODAY_REFRESH_INTERVAL_MS));
  const [otherDay, setOtherDay] = useState<string | null>(null);
  const [scope, setScope] = useState<ScheduleScope>('mine');
  const day = otherDay ?? today;
  const week = getWeek(day);
  const assignee = scope === 'mine' ? userId : null;

  const entries = useQuery({
    queryKey: ['job', 'site', { day, assignee }],
    queryFn: () => listJobs(database, day, assignee),
    placeholderData: keepPreviousData,
  });
  const { data: otherJobCount = 0 } = useQuery({
    queryKey: ['job', 'otherCount', day],
    queryFn: () => countOtherJobs(database, day, userId),
  });
  const { data: daysWithJobs = [] } = useQuery({
    queryKey: ['job', { week, assignee }],
    queryFn: () => listDaysWithJobs(database, week, assignee),
  });

  return {
    day,
    today,
    selectDay: (selectedDay) => setOtherDay(selectedDay === today ? null : selectedDay),
    scope,
    setScope,
    entries,
    otherJobCount,
    daysWithJobs,
  };
}
