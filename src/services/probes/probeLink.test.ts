import {
  createFakeFieldpieceClamp,
  createFakeFieldpiecePsychrometer,
} from '../../../dev/probes/fakeBroadcastProbes';
import { createFakeTesto } from '../../../dev/probes/fakeTesto';
import { loadProbeManager, startProbeManager } from '../../../tests/support/startProbeManager';
import { CONNECTION_TIMEOUT_MS } from './linkTiming';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const testo = createFakeTesto('549i', () => 815);

it('passes from scanning through connecting to live', async () => {
  const { manager, getProbe } = await loadProbeManager([testo]);
  const linkStates = new Set();
  manager.acquireLinks('nearby');
  manager.state.subscribe(() => linkStates.add(getProbe().linkState));

  await jest.advanceTimersByTimeAsync(2000);

  expect([...linkStates]).toEqual(['idle', 'scanning', 'connecting', 'live']);
});

describe.each([
  ['connected', testo],
  ['broadcast', createFakeFieldpieceClamp('red', () => 35)],
])('a %s probe', (_linkType, probe) => {
  async function powerOffProbe(durationMs) {
    const context = await startProbeManager(probe);
    const lastSample = context.getSample();
    context.transport.setProbePower(probe, false);
    await jest.advanceTimersByTimeAsync(durationMs);
    return { ...context, lastSample };
  }

  it.each([
    [4500, 'live'],
    [5000, 'retrying'],
    [119_000, 'retrying'],
    [120_000, 'lost'],
  ])('that has been silent for %i ms is %s', async (durationMs, linkState) => {
    const { getProbe } = await powerOffProbe(durationMs);

    expect(getProbe().linkState).toBe(linkState);
  });

  it('keeps its last value, flagged stale, when it is lost', async () => {
    const { getSample, lastSample } = await powerOffProbe(130_000);

    expect(getSample()).toEqual({ ...lastSample, isStale: true });
  });

  it('recovers within 2 s of returning after ten minutes', async () => {
    const { transport, getSample } = await powerOffProbe(600_000);

    transport.setProbePower(probe, true);
    await jest.advanceTimersByTimeAsync(2000);

    expect(getSample().isStale).toBe(false);
  });

  it('is stale as soon as the app enters the background, where no timer runs', async () => {
    const { manager, getSample } = await startProbeManager(probe);

    manager.setForeground(false);

    expect(getSample().isStale).toBe(true);
  });

  it('resumes in the foreground', async () => {
    const { manager, getSample } = await startProbeManager(probe);
    manager.setForeground(false);
    jest.setSystemTime(Date.now() + 600_000);

    manager.setForeground(true);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getSample().isStale).toBe(false);
  });

  it('resumes when Bluetooth is switched back on', async () => {
    const { transport, getSample } = await startProbeManager(probe);
    transport.state.setState({ status: 'off' });
    await jest.advanceTimersByTimeAsync(20_000);

    transport.state.setState({ status: 'ready' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(getSample().isStale).toBe(false);
  });
});

it('waits 1, 2, 4, 8, 16 and then 30 s between connection attempts', async () => {
  const { transport } = await startProbeManager(testo);
  const disconnectTimeMs = Date.now();
  transport.disconnectProbe(testo);
  transport.setProbePower(testo, false);

  await jest.advanceTimersByTimeAsync(200_000);

  const retryTimesMs = transport.activity.connectTimesMs.slice(1);
  const failureTimesMs = [disconnectTimeMs, ...retryTimesMs.map((timeMs) => timeMs + CONNECTION_TIMEOUT_MS)];
  const delaysSeconds = retryTimesMs.map((timeMs, index) => (timeMs - failureTimesMs[index]) / 1000);
  expect(delaysSeconds).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

it('marks only the silent channel stale while its probe keeps sending', async () => {
  const readHumidity = jest.fn(() => 50);
  const { getSample } = await startProbeManager(createFakeFieldpiecePsychrometer(() => 25, readHumidity));

  readHumidity.mockReturnValue(null);
  await jest.advanceTimersByTimeAsync(500);

  expect([getSample(0).isStale, getSample(1).isStale]).toEqual([false, true]);
});

it.each([14_001, NaN, Infinity])(
  'keeps the last value as stale when the pressure reads %d kPa',
  async (pressureKPa) => {
    const readPressure = jest.fn(() => 815);
    const { getSample } = await startProbeManager(createFakeTesto('549i', readPressure));

    readPressure.mockReturnValue(pressureKPa);
    await jest.advanceTimersByTimeAsync(500);

    expect(getSample()).toMatchObject({ valueSI: 815, isStale: true });
  },
);
