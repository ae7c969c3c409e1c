import { createHash } from 'node:crypto';
import type { DeviceAdapters } from '../../src/services/device/deviceAdapters';
import { createFakeCamera } from './fakeCamera';
import { createFakeDocumentFiles } from './fakeDocumentFiles';
import { nodeImageResizer } from './nodeImageResizer';
import { NAMEPLATE_IMAGE } from './sampleImages';

type PhotoAdapters = Pick<
  DeviceAdapters,
  'calculateSha256' | 'camera' | 'documentFiles' | 'imageResizer' | 'photoLibrary'
>;

/** The stand-ins that photos need in tests and benchmarks. The library holds one picture. */
export function createNodePhotoAdapters(): PhotoAdapters {
  return {
    calculateSha256: (bytes) => Promise.resolve(createHash('sha256').update(bytes).digest('hex')),
    camera: createFakeCamera(() => null),
    documentFiles: createFakeDocumentFiles(),
    imageResizer: nodeImageResizer,
    photoLibrary: { pickImages: () => Promise.resolve([NAMEPLATE_IMAGE]) },
  };
}
