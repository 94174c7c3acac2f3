import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { listRows } from '../support/testDatabase';

test('acceptance check 1: a fresh install shows "No booths yet" and has no data', async () => {
  const { database } = await renderApp();

  expect(screen.getByText('No booths yet')).toBeOnTheScreen();
  for (const table of ['booths', 'members', 'products', 'sales', 'sale_lines', 'pickup_scans']) {
    expect(await listRows(database, table)).toEqual([]);
  }
});

test('acceptance check 11: creating a second booth on the free plan opens the Plan screen', async () => {
  await renderApp({ booths: [{ name: 'Moonlight Cats' }] });

  await pressButton('Create');

  expect(screen.getByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
  expect(screen.getByText('The free plan has one active booth.')).toBeOnTheScreen();
});
