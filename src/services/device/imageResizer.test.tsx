import { Image } from 'expo-image';
import { imageResizer } from './imageResizer';

const mockDeleteFile = jest.fn();

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => {
  const renderedImage = { saveAsync: async () => ({ uri: 'file:///cache/output.jpg' }), release() {} };
  const context = { renderAsync: async () => renderedImage, release() {} };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn((uri) => ({ bytes: async () => Uint8Array.of(1), delete: () => mockDeleteFile(uri) })),
}));

beforeEach(() => {
  mockDeleteFile.mockReset();
  Image.loadAsync.mockResolvedValue({ release() {} });
});

it('returns null for a file that cannot be decoded', async () => {
  Image.loadAsync.mockRejectedValue(new Error('Failed to load an image'));

  expect(await imageResizer.resizeToJpeg('file:///cache/source.jpg', 2048)).toBeNull();
});

it('deletes a source in the cache directory', async () => {
  await imageResizer.resizeToJpeg('file:///cache/source.jpg', 2048);

  expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/source.jpg');
});

it('never deletes a source outside the cache directory', async () => {
  await imageResizer.resizeToJpeg('content://media/images/1', 2048);

  expect(mockDeleteFile).not.toHaveBeenCalledWith('content://media/images/1');
});

it('returns the JPEG although the cleanup fails', async () => {
  Image.clearDiskCache.mockRejectedValueOnce(new Error('EIO'));

  expect(await imageResizer.resizeToJpeg('file:///cache/source.jpg', 2048)).toEqual(Uint8Array.of(1));
});
