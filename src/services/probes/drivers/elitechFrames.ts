import calculateCrc from 'crc/calculators/crc16modbus';
import { createDataView, hasPrefix } from './bytes';

/** Start marker, frame length u16, device type u16, address u16, function u8. All fields are big-endian. */
const HEADER_LENGTH = 9;
/** CRC u16 of every preceding byte, end marker. */
const TRAILER_LENGTH = 4;
const START_MARKER = [0xaa, 0x55];
const END_MARKER = [0x0d, 0x0a];

export const ELITECH_FUNCTIONS = { writeRegister: 1, writeRegisters: 3, liveData: 4, version: 7 };

export interface ElitechFrame {
  byteLength: number;
  functionCode: number;
  payload: Uint8Array;
}

export function encodeElitechFrame(
  deviceType: number,
  functionCode: number,
  payload: Uint8Array,
): Uint8Array {
  const crcOffset = HEADER_LENGTH + payload.length;
  const frame = new Uint8Array(crcOffset + TRAILER_LENGTH);
  const view = createDataView(frame);
  frame.set(START_MARKER);
  view.setUint16(2, frame.length);
  view.setUint16(4, deviceType);
  view.setUint8(8, functionCode);
  frame.set(payload, HEADER_LENGTH);
  view.setUint16(crcOffset, calculateCrc(frame.subarray(0, crcOffset)));
  frame.set(END_MARKER, frame.length - END_MARKER.length);
  return frame;
}

export function decodeElitechFrame(bytes: Uint8Array): ElitechFrame | undefined {
  if (bytes.length < HEADER_LENGTH || !hasPrefix(bytes, START_MARKER)) {
    return undefined;
  }
  const view = createDataView(bytes);
  const byteLength = view.getUint16(2);
  const crcOffset = byteLength - TRAILER_LENGTH;
  const isValid =
    crcOffset >= HEADER_LENGTH &&
    hasPrefix(bytes.subarray(byteLength - END_MARKER.length), END_MARKER) &&
    view.getUint16(crcOffset) === calculateCrc(bytes.subarray(0, crcOffset));
  return isValid
    ? { byteLength, functionCode: view.getUint8(8), payload: bytes.subarray(HEADER_LENGTH, crcOffset) }
    : undefined;
}
