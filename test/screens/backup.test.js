import { screen } from '@testing-library/react-native';

import { createBackup } from '../../src/services/backups';
import { getButton, pressButton } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import { listRows, openTestDatabase, seedBooth } from '../support/testDatabase';
import { buildPickedFile, createTestServices } from '../support/testServices';

const STICKER_SALE = { lines: [{ productName: 'Sticker' }] };
const BOOTH = {
  id: '7d444840-9dc0-41d1-b245-5ffdce74fad2',
  name: 'Paper Garden',
  products: [{ name: 'Sticker', price: 3_000 }],
  sales: [STICKER_SALE, STICKER_SALE],
};

async function createBackupBytes(booth) {
  const database = await openTestDatabase();
  await seedBooth(database, booth);
  return (await createBackup({ database, photoStore: createTestServices().photoStore })).bytes;
}

async function renderRestorePreview(bytes, appOptions) {
  const app = await renderApp(appOptions);
  app.services.files.pickFile.mockResolvedValue(buildPickedFile('backup.zip', bytes));
  await pressButton('Settings');
  await pressButton('Restore');
  await pressButton('Choose file');
  return app;
}

describe('Back up', () => {
  test('shares one dated file on the free plan', async () => {
    const { services } = await renderApp({ booths: [BOOTH] });
    await pressButton('Settings');

    await pressButton('Back up');

    expect(services.files.sharedFiles).toMatchObject([{ fileName: 'wanpan-backup_2027-01-17.zip' }]);
  });

  test('shows its date after a restart', async () => {
    const { services } = await renderApp({ booths: [BOOTH] });
    await pressButton('Settings');
    await pressButton('Back up');

    await restartApp(services);
    await pressButton('Settings');

    expect(screen.getByText('Last backup: Jan 17, 2027, 2:41 PM')).toBeOnTheScreen();
  });

  test.each(['writeOutboxFile', 'shareFile'])('records no date after %s failed', async (methodName) => {
    const { services } = await renderApp({ booths: [BOOTH] });
    services.files[methodName].mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Settings');

    await pressButton('Back up');

    expect(screen.getByText('Could not make the backup')).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('shows a message instead of sharing a file without booths', async () => {
    const { services } = await renderApp();
    await pressButton('Settings');

    await pressButton('Back up');

    expect(screen.getByText(/^This phone has no booths yet/)).toBeOnTheScreen();
    expect(services.files.sharedFiles).toEqual([]);
  });
});

describe('Restore', () => {
  test('previews the file before it saves anything', async () => {
    const { database } = await renderRestorePreview(await createBackupBytes(BOOTH));

    expect(screen.getByText('1 item · 2 sales')).toBeOnTheScreen();
    expect(await listRows(database, 'booths')).toEqual([]);
  });

  test('returns to the booth list with the restored total', async () => {
    await renderRestorePreview(await createBackupBytes(BOOTH));

    await pressButton('Restore 1 booth');

    expect(screen.getByText('₩6,000')).toBeOnTheScreen();
  });

  test('says when a booth arrives archived', async () => {
    await renderRestorePreview(await createBackupBytes(BOOTH), { booths: [{ name: 'Moonlight Cats' }] });

    await pressButton('Restore 1 booth');

    expect(screen.getByText('1 archived: the free plan has one active booth.')).toBeOnTheScreen();
  });

  test('shows both sale counts of a booth that is already there', async () => {
    await renderRestorePreview(await createBackupBytes(BOOTH), { booths: [{ ...BOOTH, sales: [STICKER_SALE] }] });

    expect(screen.getAllByText(/^(On this phone|In the backup|\d sales?)$/).map((text) => text.props.children)).toEqual(
      ['On this phone', '1 sale', 'In the backup', '2 sales'],
    );
  });

  test('has nothing to add the second time', async () => {
    await renderRestorePreview(await createBackupBytes(BOOTH));
    await pressButton('Restore 1 booth');
    await pressButton('Settings');
    await pressButton('Restore');

    await pressButton('Choose file');

    expect(getButton('Nothing to add')).toBeDisabled();
  });

  test('adds a copy beside the booth that the backup was made from', async () => {
    const { database } = await renderRestorePreview(await createBackupBytes(BOOTH));
    await pressButton('Restore 1 booth');
    for (const name of ['Settings', 'Restore', 'Choose file', 'Restore as a copy']) await pressButton(name);

    await pressButton('Restore 1 booth');

    const [original, copy] = await listRows(database, 'booths');
    expect([original.name, copy.name]).toEqual(['Paper Garden', 'Paper Garden (restored)']);
    expect((await listRows(database, 'sales')).map((sale) => sale.boothId)).toEqual([
      original.id,
      original.id,
      copy.id,
      copy.id,
    ]);
  });

  test('names the cause for a truncated file', async () => {
    const bytes = await createBackupBytes(BOOTH);

    await renderRestorePreview(bytes.slice(0, 400));

    expect(screen.getByText(/^This backup is incomplete or damaged/)).toBeOnTheScreen();
  });

  test('says that nothing was restored on a full disk', async () => {
    const { services } = await renderRestorePreview(await createBackupBytes(BOOTH));
    services.databaseFile.failStatement(/INSERT INTO sale_lines/);

    await pressButton('Restore 1 booth');

    expect(screen.getByText(/^Nothing was restored. Your phone is out of storage/)).toBeOnTheScreen();
  });
});
