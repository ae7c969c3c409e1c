/** Exceeds every supported frame, and bounds the receive buffer. */
const MAX_FRAME_LENGTH = 256;

/**
 * Reassembles frames from notifications that split or merge them. `decodeFrame` returns the complete,
 * checksummed frame at the start of its input, or undefined. The returned function takes one notification and
 * returns the frames that it completes. Bytes before a valid frame are dropped, so a damaged frame never
 * delays the next one.
 */
export function createFrameAssembler<Frame extends { byteLength: number }>(
  decodeFrame: (bytes: Uint8Array) => Frame | undefined,
): (chunk: Uint8Array) => Frame[] {
  let pendingBytes = new Uint8Array();

  return (chunk) => {
    const bytes = new Uint8Array(pendingBytes.length + chunk.length);
    bytes.set(pendingBytes);
    bytes.set(chunk, pendingBytes.length);

    const frames: Frame[] = [];
    let consumedLength = 0;
    let offset = 0;
    while (offset < bytes.length) {
      const frame = decodeFrame(bytes.subarray(offset));
      offset += frame?.byteLength ?? 1;
      if (frame) {
        frames.push(frame);
        consumedLength = offset;
      }
    }
    pendingBytes = bytes.subarray(consumedLength).slice(-MAX_FRAME_LENGTH);
    return frames;
  };
}
