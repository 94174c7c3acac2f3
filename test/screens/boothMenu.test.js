import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, flushUpdates, getButton, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { listRows } from '../support/testDatabase';

const ACTIVE_BOOTH = { name: 'Moonlight Cats' };
const ARCHIVED_BOOTH = { name: 'Paper Garden', archived: true };
const PLAN_LIMIT_NOTICE = 'The free plan has one active booth.';

async function chooseFromMenu(boothName, optionLabel) {
  await pressButton(`More options for ${boothName}`);
  await pressButton(optionLabel);
}

async function deleteBoothByName(boothName, typedName = boothName) {
  await chooseFromMenu(boothName, 'Delete');
  await fillField('Type the booth name to confirm', typedName);
  await pressButton('Delete booth');
}

test('a long-press on a card offers Edit, Archive and Delete', async () => {
  await renderApp({ booths: [ACTIVE_BOOTH] });

  fireEvent(getButton('Moonlight Cats'), 'longPress');
  await flushUpdates();

  for (const label of ['Edit', 'Archive', 'Delete']) expect(getButton(label)).toBeOnTheScreen();
});

test('the menu of a read-only booth has no editing options', async () => {
  await renderApp({ booths: [{ name: 'Old Booth' }, ACTIVE_BOOTH] });

  await pressButton('More options for Old Booth');

  expect(getButton('Archive')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Bank transfer details)$/ })).toBeNull();
});

test('Bank transfer details opens with the account of the booth', async () => {
  await renderApp({ booths: [{ ...ACTIVE_BOOTH, accountNumber: '12-345' }] });

  await chooseFromMenu('Moonlight Cats', 'Bank transfer details');

  expect(screen.getByDisplayValue('12-345')).toBeOnTheScreen();
});

describe('Archive', () => {
  test('moves the only booth behind the Archived row', async () => {
    await renderApp({ booths: [ACTIVE_BOOTH] });

    await chooseFromMenu('Moonlight Cats', 'Archive');

    expect(screen.getByText('No active booths')).toBeOnTheScreen();
    expect(getButton('Archived')).toHaveTextContent(/Archived1/);
  });

  test('is reversed by Unarchive', async () => {
    await renderApp({ booths: [ARCHIVED_BOOTH] });
    await pressButton('Archived');

    await chooseFromMenu('Paper Garden', 'Unarchive');
    await pressButton('View active booths');

    expect(getButton('Paper Garden')).toHaveAccessibleName('Paper Garden, Today · 0 sales, ₩0');
  });

  test('Unarchive opens Plan, without an error, when the free plan has an active booth', async () => {
    await renderApp({ booths: [ACTIVE_BOOTH, ARCHIVED_BOOTH] });
    await pressButton('Archived');

    await chooseFromMenu('Paper Garden', 'Unarchive');

    expect(screen.getByText(PLAN_LIMIT_NOTICE)).toBeOnTheScreen();
    expect(screen.queryByText('Nothing was saved')).toBeNull();
  });
});

describe('Delete', () => {
  test('is disabled while the typed name differs', async () => {
    await renderApp({ booths: [ACTIVE_BOOTH] });
    await chooseFromMenu('Moonlight Cats', 'Delete');

    await fillField('Type the booth name to confirm', 'Moonlight Cat');

    expect(getButton('Delete booth')).toBeDisabled();
  });

  test('accepts the name with outer spaces and decomposed Hangul', async () => {
    await renderApp({ booths: [{ name: '달빛 고양이' }] });

    await deleteBoothByName('달빛 고양이', ' 달빛 고양이 '.normalize('NFD'));

    expect(screen.getByText('No booths yet')).toBeOnTheScreen();
  });

  test('removes only the photo files that no other booth uses', async () => {
    const sharedProduct = { name: 'Sticker', photoName: 'shared.jpg' };
    const booths = [
      { ...ACTIVE_BOOTH, products: [sharedProduct, { name: 'Zine', photoName: 'own.jpg' }] },
      { ...ARCHIVED_BOOTH, products: [sharedProduct] },
    ];
    const { services } = await renderApp({ booths });

    await deleteBoothByName('Moonlight Cats');

    expect(services.photoStore.deletePhoto.mock.calls).toEqual([['own.jpg']]);
  });

  test('keeps the booth and reports a failed write', async () => {
    const { services } = await renderApp({ booths: [ACTIVE_BOOTH] });
    services.databaseFile.failStatement(/DELETE FROM booths/);

    await deleteBoothByName('Moonlight Cats');

    expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
    expect(getButton('Moonlight Cats')).toBeOnTheScreen();
  });
});

describe('Copy for next event', () => {
  test('keeps both booths active on the paid plan and opens the editor of the copy', async () => {
    const { database } = await renderApp({ booths: [{ ...ACTIVE_BOOTH, eventName: 'Winter Fair' }], isPaid: true });

    await chooseFromMenu('Moonlight Cats', 'Copy for next event');
    await pressButton('Copy booth');
    await fillField('Event name', 'Spring Market');
    await pressButton('Save');

    expect(await listRows(database, 'booths')).toMatchObject([
      { eventName: 'Winter Fair', archived: 0 },
      { eventName: 'Spring Market', archived: 0 },
    ]);
  });

  test('offers to archive the original on the free plan', async () => {
    const { database } = await renderApp({ booths: [ACTIVE_BOOTH] });

    await chooseFromMenu('Moonlight Cats', 'Copy for next event');
    await pressButton('Archive original and copy');

    expect(await listRows(database, 'booths')).toMatchObject([{ archived: 1 }, { archived: 0 }]);
  });

  test('offers Plan for keeping both on the free plan', async () => {
    await renderApp({ booths: [ACTIVE_BOOTH] });

    await chooseFromMenu('Moonlight Cats', 'Copy for next event');
    await pressButton('Keep both with Pro');

    expect(screen.getByText(PLAN_LIMIT_NOTICE)).toBeOnTheScreen();
  });

  test('opens Plan when archiving the original would not make room', async () => {
    await renderApp({ booths: [{ name: 'Old Booth' }, ACTIVE_BOOTH] });

    await chooseFromMenu('Old Booth', 'Copy for next event');

    expect(screen.getByText(PLAN_LIMIT_NOTICE)).toBeOnTheScreen();
  });

  test('of an archived booth ends on the list of active booths', async () => {
    await renderApp({ booths: [ARCHIVED_BOOTH] });
    await pressButton('Archived');

    await chooseFromMenu('Paper Garden', 'Copy for next event');
    await pressButton('Copy booth');
    await pressButton('Save');

    expect(getButton('Paper Garden')).toHaveAccessibleName('Paper Garden, Today · 0 sales, ₩0');
  });
});
