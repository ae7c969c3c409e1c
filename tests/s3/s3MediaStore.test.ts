import { randomUUID } from 'node:crypto';
import {
  CreateBucketCommand,
  DeleteBucketCommand,
  DeleteObjectCommand,
  ListObjectsV2Command,
} from '@aws-sdk/client-s3';
import { parseConfig } from '../../server/src/config';
import { createMediaStore } from '../../server/src/media/createMediaStore';
import { s3ConfigSchema } from '../../server/src/media/mediaConfig';
import { createS3Client } from '../../server/src/media/s3MediaStore';
import { testMediaStoreContract } from '../support/server/mediaStoreContract';

// The environment supplies S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY. The bucket is temporary.
const bucket = `sightglass-test-${randomUUID()}`;
const config = parseConfig(s3ConfigSchema, { ...process.env, MEDIA_STORE: 's3', S3_BUCKET: bucket });
const client = createS3Client(config);

beforeAll(() => client.send(new CreateBucketCommand({ Bucket: bucket })));

afterAll(async () => {
  const { Contents = [] } = await client.send(new ListObjectsV2Command({ Bucket: bucket }));
  await Promise.all(Contents.map(({ Key }) => client.send(new DeleteObjectCommand({ Bucket: bucket, Key }))));
  await client.send(new DeleteBucketCommand({ Bucket: bucket }));
});

testMediaStoreContract(() => createMediaStore(config));

it('does not report a missing bucket as a missing file', async () => {
  const store = createMediaStore({ ...config, S3_BUCKET: `${bucket}-absent` });

  await expect(store.read('image.jpg')).rejects.toMatchObject({ name: 'NoSuchBucket' });
});
