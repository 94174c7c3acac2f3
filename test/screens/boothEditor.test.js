import { screen } from '@testing-library/react-native';

import { returnToForeground } from '../support/appState';
import { fillField, flushUpdates, getButton, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { listRows, seedBooth } from '../support/testDatabase';

const LONG_NAME = 'N'.repeat(60);
const MEMBERS = [
  { name: 'Mina', sharePercent: 40 },
  { name: 'Jun', sharePercent: 35 },
  { name: 'Sora', sharePercent: 25 },
];

async function openNewBooth() {
  const app = await renderApp();
  await pressButton('Create');
  await fillField('Booth name', 'Paper Garden');
  return app;
}

async function openStoredBooth(description) {
  const app = await renderApp({ booths: [description] });
  await pressButton('More options for');
  await pressButton('Edit');
  return app;
}

function pickDay(services, label, day) {
  services.datePicker.openDialog.mockResolvedValueOnce(day);
  return pressButton(label);
}

describe('saving', () => {
  test('returns to the list, which shows the new booth', async () => {
    const { services } = await openNewBooth();
    await fillField('Event name', 'Zine Market');
    await pickDay(services, 'Start date', '2027-03-06');
    await pickDay(services, 'End date', '2027-03-07');

    await pressButton('Save');

    expect(getButton('Paper Garden')).toHaveAccessibleName(
      'Paper Garden, In 48 days, Zine Market · Mar 6–7, Today · 0 sales, ₩0',
    );
  });

  test('twice during a slow write creates one booth', async () => {
    const { services, database } = await renderApp({ isPaid: true });
    await pressButton('Create');
    await fillField('Booth name', 'Paper Garden');
    let resumeWrite;
    services.databaseFile.interceptStatement(
      /INSERT INTO booths/,
      () => new Promise((resolve) => (resumeWrite = resolve)),
    );

    await pressButton('Save');
    await pressButton('Save');
    resumeWrite();
    await flushUpdates();

    expect(await listRows(database, 'booths')).toHaveLength(1);
  });

  test('keeps the input after a failed write', async () => {
    const { services } = await openNewBooth();
    services.databaseFile.failStatement(/INSERT INTO booths/);

    await pressButton('Save');

    expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Booth name')).toHaveDisplayValue('Paper Garden');
  });

  test('opens Plan when the booth limit was reached after the form opened', async () => {
    const { database } = await openNewBooth();
    await seedBooth(database);

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
  });

  test('is disabled, with the reason, when a lapse makes the open booth read-only', async () => {
    const { services } = await renderApp({ booths: [{ name: 'Old Booth' }, { name: 'New Booth' }], isPaid: true });
    await pressButton('More options for Old Booth');
    await pressButton('Edit');

    services.plan.configure({ isPaid: false });
    await returnToForeground();

    expect(screen.getByText('Read-only: the free plan has one active booth.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });
});

describe('validation', () => {
  test.each([
    ['Booth name', '   ', 'Enter a booth name.'],
    ['Booth name', 'N'.repeat(41), 'Use 40 characters or fewer.'],
    ['Event name', 'E'.repeat(61), 'Use 60 characters or fewer.'],
    ['Name of member 2', '', 'Enter a name, or remove this member.'],
    ['Name of member 2', 'J'.repeat(21), 'Use 20 characters or fewer.'],
    ['Name of member 2', 'mina', 'Another member already has this name.'],
    ['Share of member 2', '101', 'Enter 100 or less.'],
    ['Share of member 2', '3.5', 'Enter a whole number, 0 or more.'],
  ])('%s of %j is not saved: %s', async (label, text, expectedMessage) => {
    await openStoredBooth({ members: MEMBERS });

    await fillField(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a start date after the end date is not saved', async () => {
    const { services } = await openStoredBooth({ endDate: '2027-01-17' });

    await pickDay(services, 'Start date', '2027-01-18');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('The end date cannot be before the start date.');
  });

  test('an unchanged stored name of 60 characters does not block other changes', async () => {
    const { database } = await openStoredBooth({ name: LONG_NAME });

    await fillField('Event name', 'Zine Market');
    await pressButton('Save');

    expect(await listRows(database, 'booths')).toMatchObject([{ name: LONG_NAME, eventName: 'Zine Market' }]);
  });

  test('an edited stored name of 60 characters must fit the limit', async () => {
    await openStoredBooth({ name: LONG_NAME });

    await fillField('Booth name', LONG_NAME.slice(1));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 40 characters or fewer.');
  });

  test('a duplicate name is resolved by renaming the other member', async () => {
    await openStoredBooth({ members: MEMBERS });
    await fillField('Name of member 2', 'Mina');

    await fillField('Name of member 1', 'Kim Mina');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('closing', () => {
  test('asks first when there are changes', async () => {
    await openNewBooth();

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('does not ask when nothing changed', async () => {
    await openStoredBooth({ members: MEMBERS, isEqualSplit: true });

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Booths' })).toBeOnTheScreen();
  });
});

describe('members', () => {
  test('shares that do not total 100 show their total and a warning', async () => {
    await openStoredBooth({ members: MEMBERS });

    await fillField('Share of member 1', '30');

    expect(screen.getByText('Total 90%')).toBeOnTheScreen();
    expect(screen.getByText('Shared goods are not split until the shares total 100%.')).toBeOnTheScreen();
  });

  test('shares that do not total 100 are saved', async () => {
    const { database } = await openNewBooth();

    await pressButton('Add member');
    await fillField('Name of member 1', 'Mina');
    await fillField('Share of member 1', '60');
    await pressButton('Save');

    expect(await listRows(database, 'members')).toMatchObject([{ name: 'Mina', sharePercent: 60 }]);
  });

  test('Split equally hides the percentages', async () => {
    await openStoredBooth({ members: MEMBERS });

    await pressButton('Split equally');

    expect(screen.getByText('1/3 each')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Share of member 1')).toBeNull();
  });

  test('Split equally is saved despite an invalid share that it hides', async () => {
    const { database } = await openStoredBooth({ members: MEMBERS });
    await fillField('Share of member 1', '33.3');

    await pressButton('Split equally');
    await pressButton('Save');

    expect(await listRows(database, 'booths')).toMatchObject([{ isEqualSplit: 1 }]);
  });

  test('a 51st member is refused with the limit', async () => {
    await openStoredBooth({ members: Array.from({ length: 50 }, (_element, index) => ({ name: `M${index}` })) });

    await pressButton('Add member');

    expect(screen.getByText('A booth can have up to 50 members.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name of member 51')).toBeNull();
  });

  test('removing an owner warns that their items become shared', async () => {
    const products = ['Sticker', 'Zine'].map((name) => ({ name, ownerName: 'Jun' }));
    await openStoredBooth({ members: MEMBERS, products });

    await pressButton('Remove Jun');

    expect(screen.getByText('Their 2 items become shared when you save.')).toBeOnTheScreen();
  });

  test('removing a member without items warns that the settlement changes', async () => {
    await openStoredBooth({ members: MEMBERS });

    await pressButton('Remove Jun');

    expect(screen.getByText('They leave the settlement when you save.')).toBeOnTheScreen();
  });

  test('a confirmed removal leaves the other members as they were', async () => {
    const { database, booths } = await openStoredBooth({ members: MEMBERS });
    const [mina, , sora] = booths[0].members;

    await pressButton('Remove Jun');
    await pressButton('Remove');
    await pressButton('Save');

    expect(await listRows(database, 'members')).toEqual([mina, { ...sora, position: 1 }]);
  });

  test('an unsaved member is removed without a question', async () => {
    await openNewBooth();
    await pressButton('Add member');

    await pressButton('Remove member 1');

    expect(screen.getByText(/^Sharing the table\?/)).toBeOnTheScreen();
  });

  test('a member with sales stays, and the editor says why', async () => {
    await openStoredBooth({
      members: MEMBERS,
      products: [{ name: 'Sticker', ownerName: 'Jun' }],
      sales: [{ lines: [{ productName: 'Sticker' }] }],
    });

    await pressButton('Remove Jun');
    expect(screen.getByText(/^Jun has sales in this booth/)).toBeOnTheScreen();
    await pressButton('OK');

    expect(screen.getByLabelText('Name of member 2')).toHaveDisplayValue('Jun');
  });
});
