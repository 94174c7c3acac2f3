import { screen } from '@testing-library/react-native';

import { returnToForeground } from '../support/appState';
import { advanceTime, getButton, pressButton } from '../support/interactions';
import { renderPickupCamera, typeCode } from '../support/pickups';
import { CAMERA_PERMISSIONS, createTestCamera } from '../support/testCamera';
import { listRows } from '../support/testDatabase';

/** A camera in the state `access`, whose permission dialog is never answered. */
function createCameraWithAccess(access) {
  const camera = createTestCamera();
  camera.requestPermission.mockReturnValue(new Promise(() => {}));
  if (access === 'unavailable') {
    camera.startPreview.mockImplementationOnce(({ onMountError }) => onMountError({ message: 'No camera' }));
  } else {
    camera.getPermission.mockResolvedValue(CAMERA_PERMISSIONS[access]);
  }
  return camera;
}

describe.each([
  ['undetermined', 'Read pickup QRs with the camera'],
  ['denied', 'Camera access needed'],
  ['blocked', 'Camera access is off'],
  ['unavailable', 'No camera available'],
])('when the camera is %s', (access, expectedTitle) => {
  test('the screen says so', async () => {
    await renderPickupCamera({ camera: createCameraWithAccess(access) });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a code can be typed', async () => {
    const { database } = await renderPickupCamera({ camera: createCameraWithAccess(access) });

    await typeCode('ORDER-1');

    expect(await listRows(database, 'pickup_scans')).toMatchObject([{ rawCode: 'ORDER-1', status: 'pending' }]);
  });
});

test('asks for the permission on the first visit', async () => {
  const camera = createCameraWithAccess('undetermined');
  camera.requestPermission.mockResolvedValue(CAMERA_PERMISSIONS.granted);

  await renderPickupCamera({ camera });

  expect(getButton('Take photo')).toBeEnabled();
});

test('asks on the next visit after a dismissed dialog, which Android reports as blocked', async () => {
  const camera = createCameraWithAccess('blocked');
  camera.requestPermission.mockResolvedValue(CAMERA_PERMISSIONS.granted);

  await renderPickupCamera({ camera });

  expect(getButton('Take photo')).toBeEnabled();
});

test('does not ask again by itself after a denial', async () => {
  const { camera } = await renderPickupCamera({ camera: createCameraWithAccess('denied') });

  expect(camera.requestPermission).not.toHaveBeenCalled();
});

test('asks again with Allow camera', async () => {
  const { camera } = await renderPickupCamera({ camera: createCameraWithAccess('denied') });
  camera.requestPermission.mockResolvedValue(CAMERA_PERMISSIONS.granted);

  await pressButton('Allow camera');

  expect(getButton('Take photo')).toBeEnabled();
});

test.each(['denied', 'blocked'])('links to the system settings when the permission is %s', async (access) => {
  const { services } = await renderPickupCamera({ camera: createCameraWithAccess(access) });

  await pressButton('Open Settings');

  expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('reads the permission again on return from the system settings', async () => {
  const { camera } = await renderPickupCamera({ camera: createCameraWithAccess('blocked') });
  camera.getPermission.mockResolvedValue(CAMERA_PERMISSIONS.granted);

  await returnToForeground();

  expect(getButton('Take photo')).toBeEnabled();
});

test('treats a camera that is not ready after 10 seconds as unavailable', async () => {
  const camera = createTestCamera();
  camera.startPreview.mockImplementation(() => {});
  await renderPickupCamera({ camera });

  await advanceTime(10_000);

  expect(screen.getByText('No camera available')).toBeOnTheScreen();
});

test('starts an unavailable camera again with Retry', async () => {
  await renderPickupCamera({ camera: createCameraWithAccess('unavailable') });

  await pressButton('Retry');

  expect(getButton('Take photo')).toBeEnabled();
});
