import { screen } from '@testing-library/react-native';

import { fillField, flushUpdates, getButton, pressButton } from '../support/interactions';
import { renderBoothHub, restartApp } from '../support/renderApp';
import { listRows } from '../support/testDatabase';

const PHOTO_BYTES = new Uint8Array([0xff, 0xd8, 1]);
const PLAIN_STICKER = { name: 'Sticker' };
const PICTURED_STICKER = { name: 'Sticker', photoName: 'stored.jpg' };

async function renderStickerEditor(products) {
  const app = await renderBoothHub({ products }, { tab: 'Setup' });
  if (products[0].photoName) await app.services.photoStore.writePhoto(products[0].photoName, PHOTO_BYTES);
  await pressButton('Sticker');
  return app;
}

async function choosePhotoOption(optionName) {
  await pressButton(/^(Add|Change) photo/);
  await pressButton(optionName);
}

function pickLibraryPhoto(services, bytes = PHOTO_BYTES) {
  services.photoPicker.pickPhoto.mockResolvedValueOnce(bytes);
  return choosePhotoOption('Choose from library');
}

function listPhotoFiles(services) {
  return [...services.photoStore.bytesByPhotoName.keys()];
}

describe('picking', () => {
  test('stores a picked photo under a relative name', async () => {
    const { services, database } = await renderStickerEditor([PLAIN_STICKER]);

    await pickLibraryPhoto(services);
    await pressButton('Save');

    const [{ photoName }] = await listRows(database, 'products');
    expect(photoName).toMatch(/^[\da-f-]{36}\.jpg$/);
    expect(await services.photoStore.readPhoto(photoName)).toEqual(PHOTO_BYTES);
  });

  test('takes a photo with the camera', async () => {
    const { services } = await renderStickerEditor([PLAIN_STICKER]);

    await choosePhotoOption('Take a photo');

    expect(services.photoPicker.pickPhoto).toHaveBeenCalledWith(
      'camera',
      expect.objectContaining({ maxDimension: 480 }),
    );
  });

  test('explains a denied camera and links to the system settings', async () => {
    const { services } = await renderStickerEditor([PLAIN_STICKER]);
    services.photoPicker.requestCameraPermission.mockResolvedValue(false);

    await choosePhotoOption('Take a photo');
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    await pressButton('Open Settings');

    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('keeps the photo when the picker is cancelled', async () => {
    const { services, database } = await renderStickerEditor([PICTURED_STICKER]);

    await pickLibraryPhoto(services, null);
    await pressButton('Save');

    expect(await listRows(database, 'products')).toMatchObject([{ photoName: 'stored.jpg' }]);
  });

  test('does not reopen the editor on a restart after the picker has closed', async () => {
    const { services } = await renderStickerEditor([PLAIN_STICKER]);
    await pickLibraryPhoto(services);

    await restartApp(services);

    expect(screen.queryByText('Edit item')).toBeNull();
  });

  test('reports a photo that cannot be written', async () => {
    const { services } = await renderStickerEditor([PLAIN_STICKER]);
    services.photoStore.writePhoto.mockRejectedValueOnce(new Error('No space left on device'));

    await pickLibraryPhoto(services);

    expect(screen.getByText('Could not add the photo')).toBeVisible();
    expect(getButton('Add photo')).toBeEnabled();
  });
});

describe('a restart while the picker is open', () => {
  async function restartWhilePicking(pendingBytes) {
    const app = await renderStickerEditor([PLAIN_STICKER]);
    await fillField('Name', 'Big sticker');
    await pickLibraryPhoto(app.services, new Promise(() => {}));
    app.services.photoPicker.getPendingPhoto.mockResolvedValueOnce(pendingBytes);
    await restartApp(app.services);
    return app;
  }

  test('keeps the picked photo', async () => {
    const { services, database } = await restartWhilePicking(PHOTO_BYTES);

    await pressButton('Save');

    const [{ photoName }] = await listRows(database, 'products');
    expect(await services.photoStore.readPhoto(photoName)).toEqual(PHOTO_BYTES);
  });

  test('keeps the typed input', async () => {
    await restartWhilePicking(null);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Big sticker');
  });

  test('still asks before discarding the input', async () => {
    await restartWhilePicking(null);

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('returns to Setup after Save', async () => {
    await restartWhilePicking(null);

    await pressButton('Save');

    expect(screen.getByRole('tab', { name: 'Setup' })).toBeSelected();
  });

  test('reopens the editor only once', async () => {
    const { services } = await restartWhilePicking(null);

    await restartApp(services);

    expect(screen.queryByText('Edit item')).toBeNull();
  });
});

describe('photo files', () => {
  test('deletes a stored photo once its removal is saved', async () => {
    const { services } = await renderStickerEditor([PICTURED_STICKER]);

    await choosePhotoOption('Remove');
    await pressButton('Save');

    expect(listPhotoFiles(services)).toEqual([]);
  });

  test('keeps only the stored photo when a replacement is discarded', async () => {
    const { services } = await renderStickerEditor([PICTURED_STICKER]);

    await pickLibraryPhoto(services);
    await pressButton('Close');
    await pressButton('Discard');

    expect(listPhotoFiles(services)).toEqual(['stored.jpg']);
  });

  test('keeps only the last of two picked photos', async () => {
    const { services, database } = await renderStickerEditor([PICTURED_STICKER]);

    await pickLibraryPhoto(services);
    await pickLibraryPhoto(services);
    await pressButton('Save');

    const [{ photoName }] = await listRows(database, 'products');
    expect(listPhotoFiles(services)).toEqual([photoName]);
  });

  test('writes no file for a photo that arrives after the editor has closed', async () => {
    const { services } = await renderStickerEditor([PLAIN_STICKER]);
    let resolvePick;
    await pickLibraryPhoto(services, new Promise((resolve) => (resolvePick = resolve)));

    await pressButton('Close');
    resolvePick(PHOTO_BYTES);
    await flushUpdates();

    expect(listPhotoFiles(services)).toEqual([]);
  });

  test('keeps the photo of an item saved with "Save and add another"', async () => {
    const { services, database } = await renderBoothHub({}, { tab: 'Setup' });
    await pressButton('Add item');
    await fillField('Name', 'Sticker');
    await fillField('Price', '3000');
    await pickLibraryPhoto(services);

    await pressButton('Save and add another');
    await pressButton('Close');

    const [{ photoName }] = await listRows(database, 'products');
    expect(listPhotoFiles(services)).toEqual([photoName]);
  });

  test('deletes the photo of a deleted item', async () => {
    const { services } = await renderStickerEditor([PICTURED_STICKER]);

    await pressButton('Delete item');
    await pressButton('Delete');

    expect(listPhotoFiles(services)).toEqual([]);
  });

  test('keeps a photo that another item still shows', async () => {
    const { services } = await renderStickerEditor([PICTURED_STICKER, { name: 'Zine', photoName: 'stored.jpg' }]);

    await pressButton('Delete item');
    await pressButton('Delete');

    expect(listPhotoFiles(services)).toEqual(['stored.jpg']);
  });
});
