import { createTestCamera } from '../../test/support/testCamera';
import { captureQrCodes } from './qrCapture';

const PHOTO_URI = 'file:///cache/Camera/photo.jpg';

let camera;

beforeEach(() => {
  camera = createTestCamera();
  console.warn.mockImplementation(() => {});
});

async function runCapture() {
  const pendingCodes = captureQrCodes(camera, { takePictureAsync: camera.takePicture });
  await jest.runAllTimersAsync();
  return pendingCodes;
}

test('resolves with the codes in the photo', async () => {
  camera.decodePhoto.mockResolvedValue([{ data: 'X' }, { data: 'Y' }]);

  expect(await runCapture()).toEqual(['X', 'Y']);
});

test('deletes the photo only after decoding it', async () => {
  camera.decodePhoto.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 1_000, [])));
  captureQrCodes(camera, { takePictureAsync: camera.takePicture });

  await jest.advanceTimersByTimeAsync(999);
  expect(camera.deletePhoto).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(camera.deletePhoto).toHaveBeenCalledWith(PHOTO_URI);
});

describe.each([
  ['rejects', () => Promise.reject(new Error('Native failure'))],
  ['never settles', () => new Promise(() => {})],
])('a native call that %s', (_behavior, failCall) => {
  test.each(['takePicture', 'decodePhoto'])('gives no codes when it is %s', async (methodName) => {
    camera[methodName].mockImplementation(failCall);

    expect(await runCapture()).toEqual([]);
  });

  test('leaves no photo behind', async () => {
    camera.decodePhoto.mockImplementation(failCall);

    await runCapture();

    expect(camera.deletePhoto).toHaveBeenCalledWith(PHOTO_URI);
  });
});

test('gives no codes when the native view is gone and there is no photo', async () => {
  camera.takePicture.mockResolvedValue(undefined);

  expect(await runCapture()).toEqual([]);
});

test('deletes a photo that arrives after the timeout', async () => {
  camera.takePicture.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 60_000, { uri: PHOTO_URI })));

  await runCapture();

  expect(camera.deletePhoto).toHaveBeenCalledWith(PHOTO_URI);
});

test('keeps the codes when the photo cannot be deleted', async () => {
  camera.decodePhoto.mockResolvedValue([{ data: 'X' }]);
  camera.deletePhoto.mockRejectedValue(new Error('Native failure'));

  expect(await runCapture()).toEqual(['X']);
});
