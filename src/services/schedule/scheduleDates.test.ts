/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import { getLocalDay, listDays } from '../history/dateRange';
import { addWeeks, combineDayAndTime, getDefaultStartTime, getWeek } from './scheduleDates';

describe.each(['America/Los_Angeles', 'UTC', 'Pacific/Kiritimati'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each(['2027-01-04', '2027-01-10'])('puts %s in the week from Monday to Sunday', (day) => {
    expect(getWeek(day)).toEqual({ firstDay: '2027-01-04', lastDay: '2027-01-10' });
  });
});

it('gives an evening job the local day and not the UTC day', () => {
  setTimeZone('America/Los_Angeles');

  expect(getLocalDay('2027-01-09T03:00:00.000Z')).toBe('2027-01-08');
});

it('keeps the clock time of a job that moves across a daylight saving change', () => {
  setTimeZone('America/New_York');

  expect(combineDayAndTime('2027-03-15', '2027-03-12T14:00:00.000Z')).toBe('2027-03-15T13:00:00.000Z');
});

it('moves a time that the spring change skips to the next hour of that day', () => {
  setTimeZone('America/New_York');

  expect(combineDayAndTime('2027-03-14', '2027-03-13T02:30')).toBe('2027-03-14T07:30:00.000Z');
});

it('advances a week across the autumn change', () => {
  setTimeZone('America/New_York');

  expect(addWeeks('2027-11-01', 1)).toBe('2027-11-08');
});

it('lists seven days for a week whose Sunday has no midnight', () => {
  setTimeZone('America/Santiago');

  expect(listDays(getWeek('2027-09-05'))).toHaveLength(7);
});

describe('the default start time', () => {
  beforeEach(() => setTimeZone('UTC'));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['the next full hour today', '09:41', '2027-01-08', '10:00'],
    ['still today late in the evening', '23:30', '2027-01-08', '23:00'],
    ['8:00 on another day', '09:41', '2027-01-11', '08:00'],
  ])('is %s', (_description, currentTime, day, expectedTime) => {
    jest.useFakeTimers({ now: new Date(`2027-01-08T${currentTime}Z`) });

    expect(getDefaultStartTime(day)).toBe(`${day}T${expectedTime}:00.000Z`);
  });
});
