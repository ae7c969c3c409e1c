import { convertFahrenheitToCelsius, KPA_PER_PSI } from '../../../../common/units/units';
import { completeAdvertisement } from '../../../../dev/probes/fakeProbe';
import { parseHex } from './bytes';
import { fieldpieceDriver } from './fieldpiece';

// Captured by dwise03-bit/wise2-core. The manifold displayed 52.6 psig and 79.6 °F.
const MANIFOLD_PACKET = '46504254220545570e0200001c03d08a8f00350c0000d08a58021101aa';
const RED_CLAMP_PACKET = '46504246220587920420220505290310f30300070b';
const BLUE_CLAMP_PACKET = '46504246220587911420220505300310f30300060e';

const buildAdvertisement = (hex) => completeAdvertisement({ manufacturerData: parseHex(hex) });
const decodeValues = (hex) => fieldpieceDriver.decodeAdvertisement(buildAdvertisement(hex)).values;

it('decodes the values that the manifold displayed', () => {
  expect(decodeValues(MANIFOLD_PACKET)).toMatchObject({
    suctionPressure: 52.6 * KPA_PER_PSI,
    suctionTemperature: convertFahrenheitToCelsius(79.6),
  });
});

it('gives no value for an unplugged clamp', () => {
  expect(decodeValues(MANIFOLD_PACKET).liquidTemperature).toBeNull();
});

it('gives no value for a negative pressure, whose encoding is unknown', () => {
  expect(decodeValues(MANIFOLD_PACKET.replace('0e02', '9cff')).suctionPressure).toBeNull();
});

it.each([
  ['red', 'liquid_line', RED_CLAMP_PACKET],
  ['blue', 'suction_line', BLUE_CLAMP_PACKET],
])('reads a switch set to %s as %s', (_position, slot, packet) => {
  expect(fieldpieceDriver.identifyProbe(buildAdvertisement(packet)).channels[0].hardwareSlot).toBe(slot);
});

it('does not identify the JL3PR, whose layout is unproven', () => {
  const packet = RED_CLAMP_PACKET.replace('4246', '4247');

  expect(fieldpieceDriver.identifyProbe(buildAdvertisement(packet))).toBeUndefined();
});
