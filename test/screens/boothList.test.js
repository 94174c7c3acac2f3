import { screen, within } from '@testing-library/react-native';

import { advanceTime, getButton, pressButton, pressElement } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

const STICKER_LINES = [{ productName: 'Sticker' }];
const BOOTH_WITH_SALES = {
  name: 'Moonlight Cats',
  eventName: 'Winter Fair',
  startDate: '2027-01-16',
  endDate: '2027-01-18',
  products: [{ name: 'Sticker', price: 3_000 }],
  sales: [
    { createdAt: Date.parse('2027-01-16T12:00:00+09:00'), lines: STICKER_LINES },
    { lines: STICKER_LINES },
    { lines: STICKER_LINES },
    { status: 'voided', lines: STICKER_LINES },
  ],
};

function listCardNames() {
  return screen.getAllByText(/^Booth [A-Z]$/).map((element) => element.props.children);
}

describe('a card', () => {
  test('shows the event, the event day and the completed sales of today', async () => {
    await renderApp({ booths: [BOOTH_WITH_SALES] });

    expect(getButton('Moonlight Cats')).toHaveAccessibleName(
      'Moonlight Cats, Day 2, Winter Fair · Jan 16–18, Today · 2 sales, ₩6,000',
    );
  });

  test('starts a new day at midnight while the app is open', async () => {
    jest.setSystemTime(new Date('2027-01-17T23:59:30+09:00'));
    await renderApp({ booths: [BOOTH_WITH_SALES] });

    await advanceTime(31_000);

    expect(getButton('Moonlight Cats')).toHaveAccessibleName(
      'Moonlight Cats, Day 3, Winter Fair · Jan 16–18, Today · 0 sales, ₩0',
    );
  });

  test('counts the members whose avatars do not fit', async () => {
    const members = ['A', 'B', 'C', 'D', 'E', 'F'].map((name) => ({ name }));
    await renderApp({ booths: [{ name: 'Moonlight Cats', members }] });

    expect(within(getButton('Moonlight Cats')).getByText('+3', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('marks an extra booth of the free plan as read-only', async () => {
    await renderApp({ booths: [{ name: 'Booth A' }, { name: 'Booth B' }] });

    expect(getButton('Booth A')).toHaveAccessibleName('Booth A, Read-only, Today · 0 sales, ₩0');
  });

  test('opens the booth hub', async () => {
    await renderApp({ booths: [{ name: 'Moonlight Cats' }] });

    await pressButton('Moonlight Cats');

    expect(screen.getByRole('tab', { name: 'POS' })).toBeSelected();
  });

  test('ignores the second tap of a double tap, which reaches it after the list is reordered', async () => {
    await renderApp({ booths: [{ name: 'Booth A' }, { name: 'Booth B' }], isPaid: true });
    const otherCard = getButton('Booth B');

    await pressButton('Booth A');
    await pressElement(otherCard);

    expect(screen.getByRole('heading', { name: 'Booth A' })).toBeOnTheScreen();
  });

  test('of an archived booth shows the totals of all days', async () => {
    await renderApp({ booths: [{ ...BOOTH_WITH_SALES, archived: true }] });

    await pressButton('Archived');

    expect(getButton('Moonlight Cats')).toHaveAccessibleName(
      'Moonlight Cats, Winter Fair · Jan 16–18, All days · 3 sales, ₩9,000',
    );
  });
});

test('lists the last selected booth before the newest ones, also after a restart', async () => {
  const booths = [{ name: 'Booth A' }, { name: 'Booth B' }, { name: 'Booth C' }];
  const { services } = await renderApp({ booths, isPaid: true });

  await pressButton('Booth A');
  await restartApp(services);

  expect(listCardNames()).toEqual(['Booth A', 'Booth C', 'Booth B']);
});

test.each([
  [false, 'Free plan'],
  [true, 'Pro plan'],
])('names the current plan in the header when isPaid is %s', async (isPaid, expectedName) => {
  await renderApp({ isPaid });

  expect(getButton(expectedName)).toBeOnTheScreen();
});

test.each([
  ['Free plan', 'Plan'],
  ['Settings', 'Settings'],
  ['Restore a backup', /^Restore/],
])('%s opens its screen', async (buttonName, expectedTitle) => {
  await renderApp();

  await pressButton(buttonName);

  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(expectedTitle);
});

test('shows the booths on Retry after a failed load', async () => {
  const { services } = await renderApp({ booths: [{ name: 'Booth A', archived: true }] });
  services.databaseFile.failStatement(/archived_count/, 'disk I/O error');
  await pressButton('Archived');

  await pressButton('Retry');

  expect(listCardNames()).toEqual(['Booth A']);
});
