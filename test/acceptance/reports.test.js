import { screen } from '@testing-library/react-native';

import { waitForExport } from '../support/exportWorkbook';
import { pressButton } from '../support/interactions';
import { readWorkbook } from '../support/readWorkbook';
import { renderBoothHub } from '../support/renderApp';

const BOOTH = {
  products: [
    { name: 'Sticker', price: 3_000 },
    { name: 'Acrylic stand', price: 12_000 },
    { name: 'Zine', price: 9_000 },
  ],
  sales: [
    { lines: [{ productName: 'Sticker', qty: 2 }, { productName: 'Acrylic stand' }] },
    { lines: [{ productName: 'Zine' }] },
  ],
};

test('acceptance check 7: the combined revenue of two checked items is the sum of their rows', async () => {
  await renderBoothHub(BOOTH, { tab: 'Stats' });

  await pressButton('Sum selected');
  await pressButton('Sticker, 2 sold, ₩6,000');
  await pressButton('Zine, 1 sold, ₩9,000');

  expect(screen.getByRole('status')).toHaveTextContent('2 items selected · 3 pcs₩15,000');
});

test('acceptance check 10: a booth with a 60-character name shares three sheets under a 30-character name', async () => {
  const { services } = await renderBoothHub(
    { ...BOOTH, name: 'ABCDEFGHIJ'.repeat(6) },
    { tab: 'Records', isPaid: true },
  );

  await pressButton('Export');
  await waitForExport();

  const [{ fileName, bytes }] = services.files.sharedFiles;
  expect(fileName).toBe('ABCDEFGHIJABCDEFGHIJABCDEFGHIJ_2027-01-17.xlsx');
  expect(Object.keys(await readWorkbook(bytes))).toEqual(['Sales', 'Item totals', 'Settlement']);
});
