// The calculators take a Uint8Array. The package's other entry points need Node's Buffer.
import calculateCrc from 'crc/calculators/crc16modbus';
import { createDataView, decodeText, LITTLE_ENDIAN } from './bytes';

/** Command u8, sequence u8, body length u32, header CRC u16. The body is the payload and its CRC, or empty. */
const HEADER_LENGTH = 8;
const CRC_LENGTH = 2;
const STRING_PREFIX_LENGTH = 4;

export const TESTO_COMMANDS = { readProperty: 0x04, reply: 0x07, measurement: 0x10, subscribe: 0x11 };

export interface TestoFrame {
  byteLength: number;
  command: number;
  sequence: number;
  payload: Uint8Array;
}

function hasValidCrc(block: Uint8Array): boolean {
  const crcOffset = block.length - CRC_LENGTH;
  return (
    crcOffset >= 0 &&
    createDataView(block).getUint16(crcOffset, LITTLE_ENDIAN) === calculateCrc(block.subarray(0, crcOffset))
  );
}

export function decodeTestoFrame(bytes: Uint8Array): TestoFrame | undefined {
  if (bytes.length < HEADER_LENGTH || !hasValidCrc(bytes.subarray(0, HEADER_LENGTH))) {
    return undefined;
  }
  const view = createDataView(bytes);
  const byteLength = HEADER_LENGTH + view.getUint32(2, LITTLE_ENDIAN);
  const body = bytes.subarray(HEADER_LENGTH, byteLength);
  if (bytes.length < byteLength || (body.length > 0 && !hasValidCrc(body))) {
    return undefined;
  }
  const payload = body.subarray(0, -CRC_LENGTH);
  return { byteLength, command: view.getUint8(0), sequence: view.getUint8(1), payload };
}

/** Reads the string at the start of `payload`: a u32 length and ASCII bytes. */
export function decodeTestoString(payload: Uint8Array): { text: string; remainder: Uint8Array } | undefined {
  if (payload.length < STRING_PREFIX_LENGTH) {
    return undefined;
  }
  const endOffset = STRING_PREFIX_LENGTH + createDataView(payload).getUint32(0, LITTLE_ENDIAN);
  if (payload.length < endOffset) {
    return undefined;
  }
  const text = decodeText(payload.subarray(STRING_PREFIX_LENGTH, endOffset));
  return { text, remainder: payload.subarray(endOffset) };
}

/** A measurement payload is a property name and an f32. */
export function decodeTestoMeasurement(payload: Uint8Array): { property: string; value: number } | undefined {
  const name = decodeTestoString(payload);
  if (!name || name.remainder.length < Float32Array.BYTES_PER_ELEMENT) {
    return undefined;
  }
  return { property: name.text, value: createDataView(name.remainder).getFloat32(0, LITTLE_ENDIAN) };
}
