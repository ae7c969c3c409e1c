import { createStore } from 'zustand/vanilla';
import { createEventSource } from '../../../tests/support/createTestAdapters';
import { ApiRequestError } from '../api/apiFailure';
import { startSyncScheduler, SYNC_INTERVAL_MS } from './syncScheduler';

const OFFLINE_ERROR = new ApiRequestError({ code: 'unreachable', message: '' });

/** Starts a scheduler whose every sync ends at once with `error`. */
function startScheduler(error = null) {
  const state = createStore(() => ({ isSyncing: false, error: null }));
  const syncTimesMs = [];
  async function trySync() {
    syncTimesMs.push(Date.now());
    state.setState({ isSyncing: true });
    state.setState({ isSyncing: false, error });
  }
  const triggers = {
    appLifecycle: createEventSource(),
    connectivity: createEventSource(),
    saves: createEventSource(),
  };
  const stop = startSyncScheduler(
    { state, trySync },
    { ...triggers, subscribeToSaves: triggers.saves.subscribe },
  );
  const listDelaysMs = () => syncTimesMs.slice(1).map((timeMs, index) => timeMs - syncTimesMs[index]);
  return { triggers, stop, listDelaysMs };
}

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers().restoreAllMocks();
});

it.each(['saves', 'connectivity', 'appLifecycle'])('syncs at once on an event of %s', (trigger) => {
  const { triggers, listDelaysMs } = startScheduler();

  triggers[trigger].emit(true);

  expect(listDelaysMs()).toEqual([0]);
});

it('syncs on a timer without any event', () => {
  const { listDelaysMs } = startScheduler();

  jest.advanceTimersToNextTimer(2);

  expect(listDelaysMs()).toEqual([SYNC_INTERVAL_MS, SYNC_INTERVAL_MS]);
});

it('doubles the delay after each failure', () => {
  const { listDelaysMs } = startScheduler(OFFLINE_ERROR);

  jest.advanceTimersToNextTimer(4);

  expect(listDelaysMs()).toEqual([2000, 4000, 8000, 16_000]);
});

it('still retries every five minutes after 2,000 failures', () => {
  const { listDelaysMs } = startScheduler(OFFLINE_ERROR);

  jest.advanceTimersToNextTimer(2000);

  expect(listDelaysMs()[1999]).toBe(300_000);
});

it('shortens a delay by up to half at random', () => {
  Math.random.mockReturnValue(0);
  const { listDelaysMs } = startScheduler(OFFLINE_ERROR);

  jest.advanceTimersToNextTimer();

  expect(listDelaysMs()).toEqual([1000]);
});

it('restarts the backoff when connectivity returns', () => {
  const { triggers, listDelaysMs } = startScheduler(OFFLINE_ERROR);
  jest.advanceTimersToNextTimer(10);

  triggers.connectivity.emit(true);
  jest.advanceTimersToNextTimer();

  expect(listDelaysMs().at(-1)).toBe(2000);
});

it('waits as long as a rate limit asks', () => {
  const { listDelaysMs } = startScheduler(
    new ApiRequestError({ code: 'rate_limited', message: '', retryAfterSeconds: 40 }),
  );

  jest.advanceTimersToNextTimer();

  expect(listDelaysMs()).toEqual([40_000]);
});

it('leaves no timer after it stops', () => {
  startScheduler().stop();

  expect(jest.getTimerCount()).toBe(0);
});
