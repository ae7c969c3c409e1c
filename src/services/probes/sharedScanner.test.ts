import { createSharedScanner } from './sharedScanner';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startScanner() {
  const startScan = jest.fn(() => jest.fn());
  const scanner = createSharedScanner({ startScan }, jest.fn());
  scanner.setEnabled(true);
  jest.advanceTimersByTime(0);
  return { scanner, startScan };
}

it("stays within Android's five scan starts in 30 s when it is toggled every second", () => {
  const { scanner, startScan } = startScanner();

  for (let second = 0; second < 30; second += 1) {
    scanner.setEnabled(false);
    scanner.setEnabled(true);
    jest.advanceTimersByTime(1000);
  }

  expect(startScan).toHaveBeenCalledTimes(5);
});

it('restarts a long scan before Android throttles it', () => {
  const { startScan } = startScanner();

  jest.advanceTimersByTime(5 * 60_000);

  expect(startScan).toHaveBeenCalledTimes(2);
});

it('restarts a failed scan', () => {
  const { startScan } = startScanner();
  const [listener] = startScan.mock.lastCall;

  listener.onFailure();
  jest.advanceTimersByTime(7000);

  expect(startScan).toHaveBeenCalledTimes(2);
});
