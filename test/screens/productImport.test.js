import { screen, waitFor } from '@testing-library/react-native';

import { MAX_IMPORT_BYTES } from '../../src/constants/limits';
import { buildProductRows, buildWorkbook } from '../support/buildWorkbook';
import { fillField, getButton, openTab, pressButton } from '../support/interactions';
import { renderBoothHub } from '../support/renderApp';
import { listRows } from '../support/testDatabase';
import { buildPickedFile } from '../support/testServices';

const BOOTH = { members: [{ name: 'Mina', sharePercent: 100 }], products: [{ name: 'Zine' }] };

let workbookFile;

// exceljs needs real timers, which are still in place here.
beforeAll(async () => {
  const bytes = await buildWorkbook(buildProductRows(150), ({ workbook }) => {
    workbook.addWorksheet('Day 2').addRows(buildProductRows(3));
  });
  workbookFile = buildPickedFile('goods.xlsx', bytes);
});

async function openImport() {
  const app = await renderBoothHub(BOOTH, { tab: 'Setup' });
  await pressButton('Import');
  return app;
}

async function chooseFile(services, file) {
  services.files.pickFile.mockResolvedValue(file);
  await pressButton('Choose file');
  await waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull(), { timeout: 30_000 });
}

async function previewPastedText(text) {
  const app = await openImport();
  await pressButton('Paste rows');
  await fillField('Pasted rows', text);
  await pressButton('Preview');
  return app;
}

async function listProductNames(database) {
  return (await listRows(database, 'products')).map((product) => product.name);
}

describe('from a file', () => {
  test('150 items reach the POS in four taps', async () => {
    const { services, database } = await renderBoothHub();

    await openTab('Setup');
    await pressButton('Import');
    await chooseFile(services, workbookFile);
    await pressButton('Add 150 items');

    expect(screen.getByRole('tab', { name: 'POS' })).toBeSelected();
    expect(getButton('Item 1, ₩1,000')).toBeVisible();
    expect(await listRows(database, 'products')).toHaveLength(150);
  });

  test('a second import also lands on the POS', async () => {
    const { services } = await previewPastedText('Pin\t500');
    await pressButton('Add 1 item');
    await openTab('Setup');
    await pressButton('Import');
    await chooseFile(services, workbookFile);

    await pressButton('Add 150 items');

    expect(screen.getByRole('tab', { name: 'POS' })).toBeSelected();
  });

  test('previews another sheet', async () => {
    const { services } = await openImport();
    await chooseFile(services, workbookFile);

    await pressButton('Day 2');

    expect(getButton('Add 3 items')).toBeEnabled();
  });

  test.each([
    [/^This is not an Excel workbook/, buildPickedFile('goods.pdf', Buffer.from('%PDF-1.7'))],
    [/^This is larger than 20 MB/, { name: 'goods.xlsx', size: MAX_IMPORT_BYTES + 1 }],
    [
      /^The file could not be opened/,
      { name: 'goods.xlsx', size: 1, readBytes: () => Promise.reject(new Error('EIO')) },
    ],
  ])('explains a refused file with %s', async (expectedMessage, file) => {
    const { services } = await openImport();

    await chooseFile(services, file);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('shows no error when the picker is cancelled', async () => {
    const { services } = await openImport();

    await chooseFile(services, null);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the preview', () => {
  test('saves nothing by itself', async () => {
    const { database } = await previewPastedText('Pin\t500');

    expect(await listProductNames(database)).toEqual(['Zine']);
  });

  test('saves every column of a row', async () => {
    const { database, members } = await previewPastedText('Pin\t3,000원\t40\tmina\tMetal');

    await pressButton('Add 1 item');

    expect((await listRows(database, 'products'))[1]).toMatchObject({
      name: 'Pin',
      price: 3_000,
      initialStock: 40,
      ownerMemberId: members[0].id,
      category: 'Metal',
    });
  });

  test('names a bad row with its number and cause', async () => {
    await previewPastedText('Name\tPrice\n\nPin\tsoon');

    expect(screen.getByText('Row 3')).toBeVisible();
    expect(screen.getByText('The price “soon” must be in whole won, such as 3,000.')).toBeVisible();
  });

  test('says that comma-separated rows need a header', async () => {
    await previewPastedText('Sticker,3,000');

    expect(screen.getByText(/^Comma-separated rows need a header/)).toBeVisible();
  });

  test('shows an existing name unchecked', async () => {
    await previewPastedText('zine\t9000');

    expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent(/Row 1 · Already in this booth/);
  });

  test('adds an existing name once it is checked', async () => {
    const { database } = await previewPastedText('zine\t9000');

    await pressButton('zine');
    await pressButton('Add 1 item');

    expect(await listProductNames(database)).toEqual(['Zine', 'zine']);
  });

  test('shows a row without an owner as shared', async () => {
    await previewPastedText('Pin\t500\t40');

    expect(screen.getByText('Stock 40 · Shared')).toBeVisible();
  });

  test('cannot add while an owner is unknown', async () => {
    await previewPastedText('Pin\t500\t\tMinah');

    expect(getButton('Add 1 item')).toBeDisabled();
  });

  test('gives the items of an unknown owner to the chosen member', async () => {
    const { database, members } = await previewPastedText('Pin\t500\t\tMinah');

    await pressButton(/^Choose$/);
    await pressButton('Mina');
    await pressButton('Add 1 item');

    expect((await listRows(database, 'products'))[1].ownerMemberId).toBe(members[0].id);
  });

  test('says how many items still fit in the booth', async () => {
    const lines = buildProductRows(2_000).map((row) => row.join('\t'));

    await previewPastedText(lines.join('\n'));

    expect(screen.getByRole('alert')).toHaveTextContent(/This one has room for 1,999 more/);
  });

  test('keeps the pasted text for a correction', async () => {
    await previewPastedText('Pin\tsoon');

    await pressButton('Go back and fix');

    expect(screen.getByLabelText('Pasted rows')).toHaveDisplayValue('Pin\tsoon');
  });

  test('asks before it is left', async () => {
    await previewPastedText('Pin\t500');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('reports a full disk and adds nothing', async () => {
    const { services, database } = await previewPastedText('Pin\t500\nTote\t15000');
    services.databaseFile.failStatement(/COMMIT/);

    await pressButton('Add 2 items');

    expect(screen.getByText('Your phone is out of storage. Free up some space and try again.')).toBeVisible();
    expect(await listProductNames(database)).toEqual(['Zine']);
  });
});
