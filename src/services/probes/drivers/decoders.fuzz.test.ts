import fc from 'fast-check';
import { sampleSchema } from '../../../../common/measurement/reading';
import { INPUT_LIMITS } from '../../../../common/measurement/slots';
import { isInRange } from '../../../../common/range';
import { completeAdvertisement } from '../../../../dev/probes/fakeProbe';
import { PROPERTY_OPTIONS } from '../../../../tests/support/propertyOptions';
import { startProbeManager } from '../../../../tests/support/startProbeManager';
import { CHANNEL_QUANTITIES } from '../channels';
import { parseHex } from './bytes';
import { decodeElitechLiveData } from './elitech';
import { decodeElitechFrame } from './elitechFrames';
import { decodeFlukeTemperatureC } from './fluke';
import { createFrameAssembler } from './frameAssembler';
import { detectProbe } from './probeDrivers';
import { decodeSensorPushValue } from './sensorPush';
import { decodeDeviceString } from './standardGatt';
import { decodeTestoUpdate } from './testo';
import { decodeTestoFrame } from './testoFrames';
import { decodeThermoWorksSettings, decodeThermoWorksTemperatureC } from './thermoWorks';
import { decodePresentationFormat, decodeTransducerPressureKPa } from './transducersDirect';

jest.useFakeTimers();

/** A valid prefix takes the random bytes past a decoder's first check. */
function generateBytes(prefixHex = '', lengths = { maxLength: 32 }) {
  return fc
    .uint8Array({ ...lengths, size: 'max' })
    .map((bytes) => Uint8Array.of(...parseHex(prefixHex), ...bytes));
}

const detectManufacturerData = (manufacturerData) => detectProbe(completeAdvertisement({ manufacturerData }));

it.each([
  ['Testo frame', decodeTestoFrame, '10801700000006e1'],
  ['Testo property name', decodeTestoUpdate, ''],
  ['Testo value', decodeTestoUpdate, '0b00000054656d7065726174757265'],
  ['Elitech frame', decodeElitechFrame, 'aa5500'],
  ['Elitech live data', decodeElitechLiveData, ''],
  ['Transducers Direct format', decodePresentationFormat, ''],
  ['Transducers Direct pressure', (bytes) => decodeTransducerPressureKPa(bytes, -1), ''],
  ['ThermoWorks temperature', decodeThermoWorksTemperatureC, ''],
  ['ThermoWorks settings', decodeThermoWorksSettings, ''],
  ['Fluke', decodeFlukeTemperatureC, ''],
  ['SensorPush', decodeSensorPushValue, ''],
  ['device string', decodeDeviceString, ''],
  ['advertisement', detectManufacturerData, ''],
])('the %s decoder throws on no input', (_name, decode, prefixHex) => {
  const property = fc.property(generateBytes(prefixHex), (bytes) => {
    expect(() => decode(bytes)).not.toThrow();
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  ['JL3PC', generateBytes('46504246')],
  ['JL3RH', generateBytes('46504248')],
  ['SM480V', generateBytes('46504254')],
  ['RuuviTag', generateBytes('990405', { minLength: 22, maxLength: 24 })],
])('a random %s advertisement gives only valid samples within the input limits', async (_name, packets) => {
  const property = fc.asyncProperty(packets, async (manufacturerData) => {
    const probe = { deviceId: 'random', createAdvertisement: () => ({ manufacturerData }) };
    const { getProbe, getSample } = await startProbeManager(probe);
    jest.clearAllTimers();

    return (getProbe()?.channels ?? []).every(({ kind }, channelIndex) => {
      const sample = getSample(channelIndex);
      return !sample || isInRange(sampleSchema.parse(sample).valueSI, INPUT_LIMITS[CHANNEL_QUANTITIES[kind]]);
    });
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

describe.each([
  ['Testo', decodeTestoFrame, '10801b00000005b10f0000004c696e6554656d7065726174757265cb4d9e4101003595'],
  ['Elitech', decodeElitechFrame, 'aa5500210003000004000001f400ebff0c0000000100000005000000508e530d0a'],
])('the %s byte stream', (_brand, decodeFrame, frameHex) => {
  const frame = parseHex(frameHex);
  const offsets = fc.nat(frame.length - 1);
  const assembleFrames = (chunks) => chunks.flatMap(createFrameAssembler(decodeFrame));

  function expectOneFrame(chunkLists) {
    const property = fc.property(chunkLists, (chunks) => {
      expect(assembleFrames(chunks)).toEqual([decodeFrame(frame)]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  }

  it('reassembles a frame that is split at any offset', () => {
    expectOneFrame(offsets.map((offset) => [frame.slice(0, offset), frame.slice(offset)]));
  });

  it('recovers on the frame after random bytes', () => {
    expectOneFrame(generateBytes('', { maxLength: 600 }).map((noise) => [noise, frame]));
  });

  it('recovers on the frame after a truncated one', () => {
    expectOneFrame(offsets.map((length) => [frame.slice(0, length), frame]));
  });

  it('skips a frame with one corrupt byte', () => {
    const corruptFrames = fc
      .tuple(offsets, fc.integer({ min: 1, max: 0xff }))
      .map(([offset, mask]) => frame.map((byte, index) => (index === offset ? byte ^ mask : byte)));

    expectOneFrame(corruptFrames.map((corruptFrame) => [corruptFrame, frame]));
  });
});
