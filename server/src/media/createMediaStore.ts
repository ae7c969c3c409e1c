import { createDirectoryMediaStore } from './directoryMediaStore';
import type { MediaConfig } from './mediaConfig';
import type { MediaStore } from './mediaStore';
import { createS3Client, createS3MediaStore } from './s3MediaStore';

export function createMediaStore(config: MediaConfig): MediaStore {
  return config.MEDIA_STORE === 's3'
    ? createS3MediaStore(createS3Client(config), config.S3_BUCKET)
    : createDirectoryMediaStore(config.MEDIA_DIRECTORY);
}
