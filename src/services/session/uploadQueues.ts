import type { DeviceAdapters } from '../device/deviceAdapters';
import { createPhotoUploadQueue } from '../photos/photoUploadQueue';
import { createReportUploadQueue } from '../reports/reportUploadQueue';
import type { UploadQueue } from '../sync/uploadQueue';
import type { AccountServices } from './accountServices';

/** In the order in which they send. */
const QUEUE_FACTORIES: ((account: AccountServices, adapters: DeviceAdapters) => UploadQueue)[] = [
  createPhotoUploadQueue,
  createReportUploadQueue,
];

export function createUploadQueues(account: AccountServices, adapters: DeviceAdapters): UploadQueue[] {
  return QUEUE_FACTORIES.map((createQueue) => createQueue(account, adapters));
}
