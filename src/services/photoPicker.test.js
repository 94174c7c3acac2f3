import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { encodeOpaqueJpeg } from './jpegEncoder';
import { photoPicker } from './photoPicker';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('./jpegEncoder');

const OPTIONS = { maxDimension: 480, jpegQuality: 80, isCroppedToSquare: false };

function mockPickedImage({ width, height }) {
  const deletedUris = [];
  const image = { width, height, saveAsync: async () => ({ uri: 'file:///cache/resized.png' }), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: jest.fn().mockResolvedValue(image), release: jest.fn() };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/picked.heic' }] });
  ImageManipulator.manipulate.mockReturnValue(context);
  File.mockImplementation((uri) => ({ uri, bytes: async () => new Uint8Array(), delete: () => deletedUris.push(uri) }));
  return { context, deletedUris };
}

test('resolves with null when the camera is cancelled', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto('camera', OPTIONS)).toBeNull();
});

test.each([
  { width: 4_000, height: 3_000, expectedSize: { width: 480 } },
  { width: 1_170, height: 2_532, expectedSize: { height: 480 } },
])('limits the longer side of a $width × $height image', async ({ width, height, expectedSize }) => {
  const { context } = mockPickedImage({ width, height });

  await photoPicker.pickPhoto('library', OPTIONS);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small image', async () => {
  const { context } = mockPickedImage({ width: 200, height: 200 });

  await photoPicker.pickPhoto('library', OPTIONS);

  expect(context.resize).not.toHaveBeenCalled();
});

test('converts the photo that was pending when Android destroyed the activity', async () => {
  mockPickedImage({ width: 200, height: 200 });
  getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/pending.jpg' }] });
  encodeOpaqueJpeg.mockReturnValue(new Uint8Array([0xff, 0xd8]));

  expect(await photoPicker.getPendingPhoto(OPTIONS)).toEqual(new Uint8Array([0xff, 0xd8]));
});

test('resolves with null when no photo is pending', async () => {
  getPendingResultAsync.mockResolvedValue(null);

  expect(await photoPicker.getPendingPhoto(OPTIONS)).toBeNull();
});

test('deletes both cache files', async () => {
  const { deletedUris } = mockPickedImage({ width: 200, height: 200 });

  await photoPicker.pickPhoto('library', OPTIONS);

  expect(deletedUris).toEqual(['file:///cache/picked.heic', 'file:///cache/resized.png']);
});

test('deletes the cache file of an image that cannot be decoded', async () => {
  const { context, deletedUris } = mockPickedImage({ width: 200, height: 200 });
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(photoPicker.pickPhoto('library', OPTIONS)).rejects.toThrow('Could not load the image');

  expect(deletedUris).toEqual(['file:///cache/picked.heic']);
});
