import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../support/interactions';
import { renderBoothHub, TABLET_VIEWPORT } from '../support/renderApp';
import { listRows } from '../support/testDatabase';

const QR_BYTES = new Uint8Array([0xff, 0xd8, 2]);

async function renderTransferDetails(description = {}) {
  const app = await renderBoothHub(
    { products: [{ name: 'Sticker' }], ...description },
    { tab: 'Setup', viewport: TABLET_VIEWPORT },
  );
  await pressButton('Bank transfer details');
  return app;
}

async function pickQrImage(services) {
  services.photoPicker.pickPhoto.mockResolvedValueOnce(QR_BYTES);
  await pressButton('Add QR image');
  await pressButton('Choose from library');
}

test('stores the trimmed account details', async () => {
  const { database } = await renderTransferDetails();

  await fillField('Bank', ' 달빛은행 ');
  await fillField('Account number', '0012-34-5678\n');
  await fillField('Account holder', '김미나');
  await pressButton('Save');

  expect(await listRows(database, 'booths')).toMatchObject([
    { bankName: '달빛은행', accountNumber: '0012-34-5678', accountHolder: '김미나' },
  ]);
});

test('clears a stored account number', async () => {
  const { database } = await renderTransferDetails({ bankName: 'Moonlight Bank', accountNumber: '0012-34-5678' });

  await fillField('Account number', '');
  await pressButton('Save');

  expect(await listRows(database, 'booths')).toMatchObject([{ bankName: 'Moonlight Bank', accountNumber: '' }]);
});

test('refuses an account number of 31 characters', async () => {
  await renderTransferDetails();

  await fillField('Account number', '1'.repeat(31));
  await pressButton('Save');

  expect(screen.getByText('Use 30 characters or fewer.')).toBeVisible();
});

test('picks the QR image large and uncropped', async () => {
  const { services } = await renderTransferDetails();

  await pickQrImage(services);

  expect(services.photoPicker.pickPhoto).toHaveBeenCalledWith(
    'library',
    expect.objectContaining({ maxDimension: 1_600, isCroppedToSquare: false }),
  );
});

test('stores the QR image with the booth', async () => {
  const { services, database } = await renderTransferDetails();

  await pickQrImage(services);
  await pressButton('Save');

  const [{ transferQrPhotoName }] = await listRows(database, 'booths');
  expect(await services.photoStore.readPhoto(transferQrPhotoName)).toEqual(QR_BYTES);
});

test('deletes a discarded QR image', async () => {
  const { services } = await renderTransferDetails();

  await pickQrImage(services);
  await pressButton('Close');
  await pressButton('Discard');

  expect(services.photoStore.bytesByPhotoName.size).toBe(0);
});

test('keeps the input after a failed save', async () => {
  const { services } = await renderTransferDetails();
  await fillField('Bank', 'Moonlight Bank');
  services.databaseFile.failStatement(/UPDATE booths/);

  await pressButton('Save');

  expect(screen.getByText('Nothing was saved')).toBeVisible();
  expect(screen.getByLabelText('Bank')).toHaveDisplayValue('Moonlight Bank');
});
