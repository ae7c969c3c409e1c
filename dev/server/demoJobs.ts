import dayjs, { type Dayjs } from 'dayjs';
import type { Job } from '../../common/records/job';
import { TEST_LOGINS, type TestLogin } from '../testLogins';
import { DEMO_SITES, type DemoSite } from './demoSites';

interface DemoJob {
  /** Weekdays from today. 0 is today, on a weekend too. */
  day: number;
  time: string;
  site: DemoSite;
  assignee: TestLogin;
  description: string;
}

/** Jobs before this hour of today are done, so the schedule shows both states at any time of day. */
const FIRST_PLANNED_HOUR = 9;
const WEEKEND_DAY_INDEXES = [0, 6];

const { activeSeat: sam, secondTechnician: dana } = TEST_LOGINS;
const { bakery, dentist, library, apartments } = DEMO_SITES;

export const DEMO_JOBS: DemoJob[] = [
  { day: -4, time: '09:00', site: dentist, assignee: sam, description: 'Change filters and clear the drain' },
  { day: -3, time: '11:00', site: apartments, assignee: sam, description: 'Annual maintenance' },
  { day: -2, time: '13:00', site: library, assignee: sam, description: 'Replace the blower belt' },
  { day: -1, time: '07:30', site: bakery, assignee: sam, description: 'Clean the condenser coil' },
  { day: 0, time: '08:00', site: bakery, assignee: sam, description: 'Walk-in cooler running warm' },
  { day: 0, time: '09:00', site: apartments, assignee: dana, description: 'Outdoor coil icing up' },
  { day: 0, time: '10:30', site: dentist, assignee: sam, description: 'No cooling in the front office' },
  { day: 0, time: '14:00', site: library, assignee: sam, description: 'Yearly check, four rooftop circuits' },
  { day: 1, time: '07:30', site: bakery, assignee: dana, description: 'Replace the door gasket' },
  { day: 1, time: '09:30', site: library, assignee: sam, description: 'Economizer damper sticks' },
  { day: 2, time: '15:00', site: apartments, assignee: sam, description: 'Leak search on the line set' },
  { day: 4, time: '08:30', site: dentist, assignee: sam, description: 'Replace the thermostat' },
];

function addWeekdays(start: Dayjs, weekdayCount: number): Dayjs {
  let date = start;
  let remainingCount = Math.abs(weekdayCount);
  while (remainingCount > 0) {
    date = date.add(Math.sign(weekdayCount), 'day');
    if (!WEEKEND_DAY_INDEXES.includes(date.day())) {
      remainingCount -= 1;
    }
  }
  return date;
}

export function scheduleDemoJob({ day, time }: DemoJob, today: Dayjs): Pick<Job, 'scheduledFor' | 'status'> {
  const start = dayjs(`${addWeekdays(today, day).format('YYYY-MM-DD')}T${time}`);
  return {
    scheduledFor: start.toISOString(),
    status: start.isBefore(today.hour(FIRST_PLANNED_HOUR)) ? 'done' : 'planned',
  };
}
