import { parseConfig, serverConfigSchema } from '../config';

it('requires a media directory by default', () => {
  expect(() => parseConfig(serverConfigSchema, {})).toThrow('MEDIA_DIRECTORY: is not set');
});

it.each(['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'])(
  'requires %s for an S3 store',
  (name) => {
    expect(() => parseConfig(serverConfigSchema, { MEDIA_STORE: 's3' })).toThrow(`${name}: is not set`);
  },
);

it('names the supported stores', () => {
  expect(() => parseConfig(serverConfigSchema, { MEDIA_STORE: 'ftp' })).toThrow(
    'MEDIA_STORE: must be directory or s3',
  );
});
