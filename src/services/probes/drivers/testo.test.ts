import { completeAdvertisement } from '../../../../dev/probes/fakeProbe';
import { parseHex } from './bytes';
import { createFrameAssembler } from './frameAssembler';
import { decodeTestoUpdate, testoDriver } from './testo';
import { decodeTestoFrame } from './testoFrames';

// Captured from a 549i and a 115i by joeschmoe687/TekSupport.
const PRESSURE_CHUNKS = [
  '108020000000089514000000446966666572656e',
  '7469616c507265737375726590e2f148000084c0',
];
const LINE_TEMPERATURE_FRAME = '10801b00000005b10f0000004c696e6554656d7065726174757265cb4d9e4101003595';

function decodeValues(chunksHex) {
  const frames = chunksHex.map(parseHex).flatMap(createFrameAssembler(decodeTestoFrame));
  return frames.map(({ payload }) => decodeTestoUpdate(payload).values);
}

it('converts a pressure that is split over two notifications from Pa to kPa', () => {
  expect(decodeValues(PRESSURE_CHUNKS)).toEqual([{ pressure: 495.3805 }]);
});

it('accepts a payload CRC of 0000', () => {
  // Captured from a 405i by jaxer/ha-testo-405i.
  const chunks = ['10801700000006e1', '0b00000054656d7065726174757265746eca410100', '0000'];

  expect(decodeValues(chunks)).toEqual([{ airTemperature: expect.closeTo(25.3) }]);
});

it('decodes both of two frames in one notification', () => {
  expect(decodeValues([LINE_TEMPERATURE_FRAME + LINE_TEMPERATURE_FRAME])).toHaveLength(2);
});

it('does not identify a Testo model whose units are unknown', () => {
  expect(
    testoDriver.identifyProbe(completeAdvertisement({ localName: 'T510i SN:49291139' })),
  ).toBeUndefined();
});
