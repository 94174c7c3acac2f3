import { screen } from '@testing-library/react-native';

import { fillField, getButton, pressButton } from '../support/interactions';
import { renderBoothHub } from '../support/renderApp';
import { listRows } from '../support/testDatabase';

const HANDED_PICKUP = {
  rawCode: 'ORDER-1',
  status: 'handed',
  scannedAt: Date.parse('2027-01-17T11:20:00+09:00'),
  handedAt: Date.parse('2027-01-17T13:58:00+09:00'),
};

async function renderDetails(pickup = { rawCode: 'ORDER-1' }) {
  const app = await renderBoothHub({ pickups: [pickup] }, { tab: 'Pickups' });
  await pressButton('Details of');
  return app;
}

test('a tap on a handed row opens its details with both times', async () => {
  await renderBoothHub({ pickups: [HANDED_PICKUP] }, { tab: 'Pickups' });

  await pressButton('ORDER-1');

  expect(screen.getByText('1:58 PM · Scanned 11:20 AM')).toBeOnTheScreen();
});

test('shows the whole code as selectable text', async () => {
  await renderDetails({ rawCode: 'https://forms.example.com/pickup/A7K2-0419' });

  expect(screen.getByText('https://forms.example.com/pickup/A7K2-0419')).toHaveProp('selectable', true);
});

describe('Mark as pending', () => {
  test('clears the hand-over time', async () => {
    const { database } = await renderDetails(HANDED_PICKUP);

    await pressButton('Mark as pending');

    expect(await listRows(database, 'pickup_scans')).toMatchObject([{ status: 'pending', handedAt: null }]);
  });

  test('is undone with the original hand-over time', async () => {
    const { database } = await renderDetails(HANDED_PICKUP);
    await pressButton('Mark as pending');

    await pressButton('Undo');

    expect(await listRows(database, 'pickup_scans')).toMatchObject([HANDED_PICKUP]);
  });
});

describe('a note', () => {
  test('is saved normalized, without a change of status', async () => {
    await renderDetails();
    await fillField('Note', ' Back at 4\nblue bag ');

    await pressButton('Save note');

    expect(getButton('ORDER-1, Pending, 2:41 PM · Back at 4 blue bag')).toBeOnTheScreen();
  });

  test('is saved by Hand over', async () => {
    const { database } = await renderDetails();
    await fillField('Note', 'Via a friend');

    await pressButton('Hand over');

    expect(await listRows(database, 'pickup_scans')).toMatchObject([{ status: 'handed', note: 'Via a friend' }]);
  });

  test('outlasts the Undo of the hand-over that saved it', async () => {
    const { database } = await renderDetails();
    await fillField('Note', 'Via a friend');
    await pressButton('Hand over');

    await pressButton('Undo');

    expect(await listRows(database, 'pickup_scans')).toMatchObject([{ status: 'pending', note: 'Via a friend' }]);
  });

  test('is refused past 200 characters, and nothing is saved', async () => {
    const { database, pickups } = await renderDetails();
    await fillField('Note', '가'.repeat(201));

    await pressButton('Hand over');

    expect(screen.getByText('Use 200 characters or fewer.')).toBeOnTheScreen();
    expect(await listRows(database, 'pickup_scans')).toEqual(pickups);
  });

  test('is not discarded without a question', async () => {
    await renderDetails();
    await fillField('Note', 'Via a friend');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Via a friend');
  });

  test.each(['Save note', 'Hand over'])('stays in its field when %s fails', async (buttonName) => {
    const { services } = await renderDetails();
    await fillField('Note', 'Via a friend');
    services.databaseFile.failStatement(/UPDATE pickup_scans/);

    await pressButton(buttonName);

    expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Via a friend');
  });
});

describe('View order', () => {
  test('opens an uppercase link with a lowercase scheme and host', async () => {
    const { services } = await renderDetails({ rawCode: 'HTTPS://EXAMPLE.COM/A' });

    await pressButton('View order');

    expect(services.links.openInAppBrowser).toHaveBeenCalledWith('https://example.com/A');
  });

  test.each(['javascript:alert(1)', 'intent://x', 'ORDER:123'])('is not offered for %s', async (rawCode) => {
    await renderDetails({ rawCode });

    expect(getButton('Hand over')).toBeOnTheScreen();
    expect(screen.queryByText('View order')).toBeNull();
  });

  test('says when no app can open the link', async () => {
    const { services } = await renderDetails({ rawCode: 'https://example.com/a' });
    services.links.openInAppBrowser.mockRejectedValue(new Error('No matching activity'));

    await pressButton('View order');

    expect(screen.getByText('Could not open the order')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('removes the pickup after a confirmation', async () => {
    await renderDetails();
    await pressButton('Delete');

    await pressButton('Delete');

    expect(screen.getByText('No pickups yet')).toBeOnTheScreen();
  });

  test('keeps the pickup when cancelled', async () => {
    const { database, pickups } = await renderDetails();
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(await listRows(database, 'pickup_scans')).toEqual(pickups);
  });
});
