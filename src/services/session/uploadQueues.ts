import type { DeviceAdapters } from '../device/deviceAdapters';
import { createPhotoUploadQueue } from '../photos/photoUploadQueue';
import { createReportUploadQueue } from '../reports/reportUploadQueue';
import type { UploadQueue } from '../sync/uploadQueue';
import type { AccountServices } from './accountServices';

/** In the order in which they send. */
export function createUploadQueues(account: AccountServices, adapters: DeviceAdapters): UploadQueue[] {
  return [createPhotoUploadQueue(account, adapters), createReportUploadQueue(account, adapters)];
}
