import { fireEvent, screen } from '@testing-library/react-native';

import { AppError } from '../../src/utils/AppError';
import { waitForExport } from '../support/exportWorkbook';
import { flushUpdates, getButton, pressButton } from '../support/interactions';
import { readWorkbook } from '../support/readWorkbook';
import { renderBoothHub } from '../support/renderApp';

const SALE = { lines: [{ productName: 'Sticker' }] };

async function renderRecords(description) {
  const booth = { products: [{ name: 'Sticker' }], sales: [SALE], ...description };
  const { services } = await renderBoothHub(booth, { tab: 'Records' });
  return services;
}

async function runExport(buttonName = 'Export') {
  await pressButton(buttonName);
  await waitForExport();
}

test.each([
  ['[서코] 1/9: A-12', '서코 19 A-12_2027-01-17.xlsx'],
  ['///', 'booth_2027-01-17.xlsx'],
  [`${'가'.repeat(29)}🐱🐶`, `${'가'.repeat(29)}🐱_2027-01-17.xlsx`],
])('exports the booth %s as %s, with its whole name inside', async (name, expectedFileName) => {
  const { files } = await renderRecords({ name });

  await runExport();

  const [{ fileName, bytes }] = files.sharedFiles;
  expect(fileName).toBe(expectedFileName);
  expect((await readWorkbook(bytes)).Sales[1][0]).toBe(name);
});

test('exports every day while Records shows one', async () => {
  const { files } = await renderRecords({
    sales: [{ ...SALE, createdAt: Date.parse('2027-01-16T12:00+09:00') }, SALE],
  });
  await pressButton('Today');

  await runExport();

  expect((await readWorkbook(files.sharedFiles[0].bytes)).Sales).toHaveLength(3);
});

test('shows the busy state before it reads the sale lines', async () => {
  const { databaseFile } = await renderRecords();
  let wasBusy = false;
  databaseFile.interceptStatement(/line_total/, () => {
    wasBusy = screen.queryByRole('button', { name: 'Exporting', busy: true }) !== null;
  });

  await runExport();

  expect(wasBusy).toBe(true);
});

test('shares one spreadsheet after a double tap', async () => {
  const { files } = await renderRecords();
  const button = getButton('Export');

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
  await waitForExport();

  expect(files.sharedFiles.map((file) => file.mimeType)).toEqual([
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ]);
});

test('is ready again while the share sheet has not settled', async () => {
  const { files } = await renderRecords();
  files.shareFile.mockReturnValue(new Promise(() => {}));

  await runExport();

  expect(getButton('Export')).toBeEnabled();
});

test('says that a booth without sales has nothing to export', async () => {
  const { files } = await renderRecords({ sales: [] });

  await runExport();

  expect(screen.getByText('No sales to export')).toBeOnTheScreen();
  expect(files.sharedFiles).toEqual([]);
});

test.each(['writeOutboxFile', 'shareFile'])('Retry shares the file after %s failed', async (methodName) => {
  const { files } = await renderRecords();
  files[methodName].mockRejectedValueOnce(new Error('No space left on device'));
  await runExport();
  expect(screen.getByText('Could not export')).toBeOnTheScreen();

  await runExport('Retry');

  expect(files.sharedFiles).toHaveLength(1);
});

test('states the line limit without offering Retry', async () => {
  const { databaseFile } = await renderRecords();
  const details = { lineCount: 100_100, maxLineCount: 100_000 };
  const limitError = new AppError('export_too_large', 'lineCount must be at most 100000, got 100100', { details });
  databaseFile.interceptStatement(/line_count/, () => Promise.reject(limitError));

  await runExport();

  expect(screen.getByText(/^An export holds up to 100,000 rows, and this booth has 100,100\./)).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

describe('on the free plan with 42 sales', () => {
  let files;

  beforeEach(async () => {
    ({ files } = await renderRecords({ sales: Array(42).fill(SALE) }));
    await runExport();
  });

  test('says how many sales are left out before it shares anything', () => {
    expect(screen.getByText('12 earlier sales will be left out')).toBeOnTheScreen();
    expect(files.sharedFiles).toEqual([]);
  });

  test('exports the latest 30 after the notice', async () => {
    await runExport('Export latest 30');

    expect((await readWorkbook(files.sharedFiles[0].bytes))['Sales (latest 30)']).toHaveLength(31);
  });

  test('links to Plan', async () => {
    await runExport('Get all with Wanpan Pro');

    expect(getButton('Restore')).toBeOnTheScreen();
  });

  test('shares nothing when the notice is dismissed', async () => {
    await runExport('Close');

    expect(files.sharedFiles).toEqual([]);
  });
});
