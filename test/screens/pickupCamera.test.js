import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, fillField, flushUpdates, getButton, pressButton } from '../support/interactions';
import { photographCodes, renderPickupCamera, typeCode } from '../support/pickups';
import { createTestCamera } from '../support/testCamera';
import { listRows } from '../support/testDatabase';

const EARLIER_TODAY = Date.parse('2027-01-17T13:58:00+09:00');

function delayDecode(camera, code, delayMs) {
  camera.decodePhoto.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, delayMs, [{ data: code }])));
}

describe('a photographed code', () => {
  test('is saved as pending, and its details open with Hand over', async () => {
    const { camera, database } = await renderPickupCamera();

    await photographCodes(camera, ['ORDER-1']);

    expect(await listRows(database, 'pickup_scans')).toMatchObject([{ rawCode: 'ORDER-1', status: 'pending' }]);
    expect(getButton('Hand over')).toBeEnabled();
  });

  test('is in the list after Hand over', async () => {
    const { camera } = await renderPickupCamera();
    await photographCodes(camera, ['ORDER-1']);

    await pressButton('Hand over');

    expect(getButton('ORDER-1, Handed over, 2:41 PM')).toBeOnTheScreen();
  });

  test('gives a haptic', async () => {
    const { camera, services } = await renderPickupCamera();

    await photographCodes(camera, ['ORDER-1']);

    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('is stored from raw when the result has the Android shape', async () => {
    const { camera, database } = await renderPickupCamera();
    camera.decodePhoto.mockResolvedValue([{ type: 256, data: 'Mina', raw: 'MECARD:N:Mina;NOTE:A-12;;' }]);

    await pressButton('Take photo');

    expect(await listRows(database, 'pickup_scans')).toMatchObject([{ rawCode: 'MECARD:N:Mina;NOTE:A-12;;' }]);
  });

  test('is chosen by the user when the photo has several', async () => {
    const { camera, database } = await renderPickupCamera();
    await photographCodes(camera, ['ORDER-1', 'ORDER-2']);

    await pressButton('ORDER-2');

    expect(await listRows(database, 'pickup_scans')).toMatchObject([{ rawCode: 'ORDER-2' }]);
  });

  test('is refused past 8,000 characters', async () => {
    const { camera } = await renderPickupCamera();

    await photographCodes(camera, ['A'.repeat(8_001)]);

    expect(screen.getByText('A pickup code can have at most 8,000 characters.')).toBeOnTheScreen();
  });

  test('is dropped when the camera closes before it is decoded', async () => {
    const { camera } = await renderPickupCamera();
    delayDecode(camera, 'ORDER-1', 1_000);
    await pressButton('Take photo');

    await pressButton('Close');
    await advanceTime(1_000);

    expect(screen.getByText('No pickups yet')).toBeOnTheScreen();
  });
});

describe('the controls', () => {
  test('keep the shutter disabled until the camera is ready', async () => {
    const camera = createTestCamera();
    camera.startPreview.mockImplementation(() => {});

    await renderPickupCamera({ camera });

    expect(getButton('Take photo')).toBeDisabled();
  });

  test('take one photo for a double tap on the shutter', async () => {
    const { camera } = await renderPickupCamera();
    delayDecode(camera, 'X', 100);
    const shutter = getButton('Take photo');

    fireEvent.press(shutter);
    fireEvent.press(shutter);
    await advanceTime(100);

    expect(camera.takePicture).toHaveBeenCalledTimes(1);
  });

  test('turn the torch on', async () => {
    await renderPickupCamera();

    await pressButton('Torch');

    expect(screen.getByTestId('camera-view')).toHaveProp('enableTorch', true);
  });
});

describe('a photo without a code', () => {
  test.each([
    ['is empty', () => Promise.resolve([])],
    ['is rejected', () => Promise.reject(new Error('Unreadable image'))],
    ['times out', () => new Promise(() => {})],
  ])('asks for a retake when the decode %s', async (_outcome, decodePhoto) => {
    console.warn.mockImplementation(() => {});
    const { camera } = await renderPickupCamera();
    camera.decodePhoto.mockImplementation(decodePhoto);

    await pressButton('Take photo');
    await advanceTime(8_000);

    expect(screen.getByText('No QR found, retake')).toBeOnTheScreen();
  });

  test('can be retaken', async () => {
    const { camera, database } = await renderPickupCamera();
    await photographCodes(camera, []);

    await photographCodes(camera, ['ORDER-1']);

    expect(await listRows(database, 'pickup_scans')).toMatchObject([{ rawCode: 'ORDER-1' }]);
  });
});

describe('a duplicate', () => {
  test.each([
    ['handed', 'This order was handed over at 1:58 PM.'],
    ['pending', 'This order was scanned at 1:58 PM and is still pending.'],
  ])('shows the status and time of a %s record', async (status, expectedMessage) => {
    const { camera } = await renderPickupCamera({ pickups: [{ rawCode: 'X', status, scannedAt: EARLIER_TODAY }] });

    await photographCodes(camera, ['X']);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('opens the existing record without changing it', async () => {
    const { camera, database, pickups } = await renderPickupCamera({
      pickups: [{ rawCode: 'X', scannedAt: EARLIER_TODAY, note: 'Blue bag' }],
    });
    await photographCodes(camera, ['X']);

    await pressButton('Open record');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Blue bag');
    expect(await listRows(database, 'pickup_scans')).toEqual(pickups);
  });

  test('leaves two records after X twice within 100 ms, then Y, then X', async () => {
    const { camera, database } = await renderPickupCamera();
    delayDecode(camera, 'X', 100);
    await pressButton('Take photo');
    await advanceTime(50);
    await pressButton('Take photo');
    await advanceTime(50);

    for (const code of ['Y', 'X']) {
      await pressButton('Keep pending');
      await pressButton('Photograph QR');
      await photographCodes(camera, [code]);
    }

    expect(await listRows(database, 'pickup_scans')).toMatchObject([{ rawCode: 'X' }, { rawCode: 'Y' }]);
  });

  test('returns to the camera with Scan another', async () => {
    const { camera } = await renderPickupCamera({ pickups: [{ rawCode: 'X' }] });
    await photographCodes(camera, ['X']);

    await pressButton('Scan another');

    expect(getButton('Take photo')).toBeEnabled();
  });
});

describe('a typed code', () => {
  test('is a duplicate of the same code from a photo', async () => {
    await renderPickupCamera({ pickups: [{ rawCode: 'ORDER-12' }] });

    await typeCode(' ORDER-１２ ');

    expect(screen.getByText('Already scanned')).toBeOnTheScreen();
  });

  test('is saved by the return key', async () => {
    await renderPickupCamera();
    await pressButton('Type a code');
    await fillField('Pickup code', 'ORDER-12');

    fireEvent(screen.getByLabelText('Pickup code'), 'submitEditing');
    await flushUpdates();
    await pressButton('Keep pending');

    expect(getButton('ORDER-12, Pending')).toBeOnTheScreen();
  });

  test('is not its own duplicate when the return key and Save are pressed together', async () => {
    await renderPickupCamera();
    await pressButton('Type a code');
    await fillField('Pickup code', 'ORDER-12');

    fireEvent(screen.getByLabelText('Pickup code'), 'submitEditing');
    await pressButton('Save');

    expect(getButton('Hand over')).toBeOnTheScreen();
  });

  test('cannot be blank', async () => {
    await renderPickupCamera();

    await typeCode('  ');

    expect(screen.getByText('Enter a code.')).toBeOnTheScreen();
  });

  test('stays in its field after a failed save', async () => {
    const { services } = await renderPickupCamera();
    services.databaseFile.failStatement(/INSERT INTO pickup_scans/);

    await typeCode('ORDER-12');

    expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pickup code')).toHaveDisplayValue('ORDER-12');
  });

  test('is not discarded without a question', async () => {
    await renderPickupCamera();
    await pressButton('Type a code');
    await fillField('Pickup code', 'ORDER-12');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
