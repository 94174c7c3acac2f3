import { readdirSync, readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { MIGRATIONS } from '../../src/db/migrations';
import { createDiskDatabaseFile } from '../support/diskDatabaseFile';
import { getButton, pressButton } from '../support/interactions';
import { launchApp } from '../support/renderApp';
import { openTestDatabase, seedBooth } from '../support/testDatabase';
import { createTestServices } from '../support/testServices';

const PAGE_SIZE = 4_096;
const KEPT_FILE_NAME = 'wanpan-damaged_2027-01-17_144100.db';

let databaseFile;
let services;

beforeEach(async () => {
  databaseFile = createDiskDatabaseFile();
  services = createTestServices({ databaseFile });
  const database = await openTestDatabase(databaseFile);
  await seedBooth(database, { name: 'Moonlight Cats' });
  await database.closeConnection();
});

afterEach(() => databaseFile.removeDirectory());

function readDatabase(fileName = 'wanpan.db') {
  return readFileSync(path.join(databaseFile.directory, fileName));
}

function writeGarbage() {
  writeFileSync(databaseFile.filePath, 'This is not SQLite. '.repeat(500));
}

function truncateToHalf() {
  truncateSync(databaseFile.filePath, statSync(databaseFile.filePath).size / 2);
}

function overwriteSecondPage() {
  writeFileSync(databaseFile.filePath, readDatabase().fill(0xff, PAGE_SIZE, 2 * PAGE_SIZE));
}

async function raiseSchemaVersion() {
  const handle = await databaseFile.open();
  await handle.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await handle.closeAsync();
}

function listButtonLabels() {
  return screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
}

describe.each([
  ['a garbage file', writeGarbage, 'Your data file is damaged'],
  ['a truncated file', truncateToHalf, 'Your data file is damaged'],
  ['an overwritten page', overwriteSecondPage, 'Your data file is damaged'],
  ['a newer schema', raiseSchemaVersion, 'Update Wanpan'],
])('launching with %s', (_fault, applyFault, expectedTitle) => {
  test('names the cause', async () => {
    await applyFault();

    await launchApp(services);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('changes no byte, also after Retry', async () => {
    await applyFault();
    const expectedBytes = readDatabase();

    await launchApp(services);
    await pressButton('Retry');

    expect(readDatabase().equals(expectedBytes)).toBe(true);
  });

  test('opens on Retry once the file is sound', async () => {
    const soundBytes = readDatabase();
    await applyFault();
    await launchApp(services);

    writeFileSync(databaseFile.filePath, soundBytes);
    await pressButton('Retry');

    expect(getButton('Moonlight Cats')).toBeOnTheScreen();
  });
});

test('a newer schema offers nothing but Retry', async () => {
  await raiseSchemaVersion();

  await launchApp(services);

  expect(listButtonLabels()).toEqual(['Retry']);
});

describe('a migration that fails halfway', () => {
  const RENAME_BOOTHS = "UPDATE booths SET name = 'Migrated';";
  const INVALID_STATEMENT = 'DROP TABLE missing_table;';
  const FILL_DISK = 'PRAGMA max_page_count = 1; CREATE TABLE extra (id TEXT);';

  afterEach(() => MIGRATIONS.pop());

  test('says that the data could not be opened', async () => {
    MIGRATIONS.push(RENAME_BOOTHS + INVALID_STATEMENT);

    await launchApp(services);

    expect(screen.getByText('Could not open your data')).toBeOnTheScreen();
  });

  test.each([
    ['an invalid statement', INVALID_STATEMENT],
    ['a full disk', FILL_DISK],
  ])('changes no byte after %s', async (_cause, failingScript) => {
    MIGRATIONS.push(RENAME_BOOTHS + failingScript);
    const expectedBytes = readDatabase();

    await launchApp(services);

    expect(readDatabase().equals(expectedBytes)).toBe(true);
  });

  test('asks only for storage and a Retry when the disk is full', async () => {
    MIGRATIONS.push(RENAME_BOOTHS + FILL_DISK);

    await launchApp(services);

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    expect(listButtonLabels()).toEqual(['Retry']);
  });
});

describe('a damaged file', () => {
  let damagedBytes;

  beforeEach(async () => {
    writeGarbage();
    damagedBytes = readDatabase();
    await launchApp(services);
  });

  async function startNewDatabase() {
    await pressButton('Start with new data');
    await pressButton('Start new');
  }

  test('is shared byte for byte', async () => {
    await pressButton('Share data file');

    expect(services.files.sharedFiles).toMatchObject([{ fileName: KEPT_FILE_NAME, bytes: damagedBytes }]);
  });

  test('can be shared again when the share sheet never settles', async () => {
    services.files.shareFile.mockReturnValue(new Promise(() => {}));

    await pressButton('Share data file');

    expect(getButton('Share data file')).toBeEnabled();
  });

  test.each(['writeOutboxFile', 'shareFile'])('gives a message when %s fails', async (methodName) => {
    services.files[methodName].mockRejectedValue(new Error('Native failure'));

    await pressButton('Share data file');

    expect(screen.getByText('Could not share the file')).toBeOnTheScreen();
  });

  test('gives way to an empty database after a confirmation', async () => {
    await startNewDatabase();

    expect(screen.getByText('No booths yet')).toBeOnTheScreen();
  });

  test('is kept under another name beside the new database', async () => {
    await startNewDatabase();

    expect(readDatabase(KEPT_FILE_NAME).equals(damagedBytes)).toBe(true);
  });

  test('stays in place when the confirmation is cancelled', async () => {
    await pressButton('Start with new data');

    await pressButton('Cancel');

    expect(readdirSync(databaseFile.directory)).toEqual(['wanpan.db']);
  });

  test('gives a message when it cannot be renamed', async () => {
    databaseFile.renameTo.mockRejectedValue(new Error('Native failure'));

    await startNewDatabase();

    expect(screen.getByText('Could not start with new data')).toBeOnTheScreen();
  });
});
