import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { fillField, getButton, pressButton, pressElement } from '../support/interactions';
import { renderReadOnlySettlement, renderSettlement } from '../support/renderSettlement';
import { listRows } from '../support/testDatabase';

const MEMBERS = [{ name: 'Mina' }, { name: 'Jun' }];
const BOOTH_FEE = { label: 'Booth fee', amount: 150_000, payerName: 'Jun' };

async function renderExpenseList(description) {
  const app = await renderSettlement({ members: MEMBERS, isEqualSplit: true, ...description });
  await pressButton('Expenses');
  return app;
}

async function enterExpense({ amount = '8,000원' } = {}) {
  await pressButton('Add expense');
  await fillField('What for', ' Taxi ');
  await fillField('Amount', amount);
  await pressButton('Mina');
}

test('lists a new expense with its payer', async () => {
  await renderExpenseList();

  await enterExpense();
  await pressButton('Save');

  expect(getButton('Taxi, Paid by Mina, ₩8,000')).toBeOnTheScreen();
});

test('shows the total of the expenses back on the settlement', async () => {
  await renderExpenseList({ expenses: [BOOTH_FEE] });
  await enterExpense();
  await pressButton('Save');

  await pressButton('Back');

  expect(getButton('Expenses')).toHaveTextContent(/₩158,000/);
});

test('shows the revenue after expenses', async () => {
  await renderExpenseList({
    products: [{ name: 'Zine', price: 9_000 }],
    sales: [{ lines: [{ productName: 'Zine' }] }],
    expenses: [BOOTH_FEE],
  });

  expect(screen.getByText('−₩141,000')).toBeOnTheScreen();
});

test('saves once on a double tap', async () => {
  const { database } = await renderExpenseList();
  await enterExpense();
  const saveButton = getButton('Save');

  fireEvent.press(saveButton);
  await pressElement(saveButton);

  expect(await listRows(database, 'expenses')).toMatchObject([{ label: 'Taxi', amount: 8_000 }]);
});

test('names each missing field', async () => {
  await renderExpenseList();
  await pressButton('Add expense');

  await pressButton('Save');

  expect(screen.getByText('Enter what it was for, or pick one below.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the amount.')).toBeOnTheScreen();
  expect(screen.getByText('Choose who paid.')).toBeOnTheScreen();
});

test('dismisses the keyboard when only the payer is missing', async () => {
  await renderExpenseList();
  await pressButton('Add expense');
  await pressButton('Booth fee');
  await fillField('Amount', '150000');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Save');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test.each([
  ['0', 'Enter 1 or more.'],
  ['100000001', 'Enter 100,000,000 or less.'],
])('refuses an amount of %s', async (amount, expectedMessage) => {
  await renderExpenseList();

  await enterExpense({ amount });
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('preselects the only member as the payer', async () => {
  await renderExpenseList({ members: [{ name: 'Mina' }] });

  await pressButton('Add expense');

  expect(getButton('Mina')).toBeChecked();
});

test('keeps the input when saving fails', async () => {
  const { services } = await renderExpenseList();
  await enterExpense();
  services.databaseFile.failStatement(/INSERT INTO expenses/);

  await pressButton('Save');

  expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('8,000원');
});

test('asks before discarding input', async () => {
  await renderExpenseList();
  await enterExpense();

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('edits the amount and the payer of an expense', async () => {
  await renderExpenseList({ expenses: [BOOTH_FEE] });

  await pressButton('Booth fee');
  await fillField('Amount', '120000');
  await pressButton('Mina');
  await pressButton('Save');

  expect(getButton('Booth fee')).toHaveAccessibleName('Booth fee, Paid by Mina, ₩120,000');
});

test('deletes an expense after a confirmation', async () => {
  await renderExpenseList({ expenses: [BOOTH_FEE] });
  await pressButton('Booth fee');
  await pressButton('Delete');
  expect(screen.getByText('Delete this expense?')).toBeOnTheScreen();

  await pressButton('Delete');

  expect(screen.getByText('No expenses yet')).toBeOnTheScreen();
});

test('sends a booth without members to the booth editor', async () => {
  await renderExpenseList({ members: [] });

  await pressButton('Add members');

  expect(screen.getByText('Edit booth')).toBeOnTheScreen();
});

test('lists the expenses of a read-only booth without a way to change them', async () => {
  await renderReadOnlySettlement({ members: MEMBERS, expenses: [BOOTH_FEE] });

  await pressButton('Expenses');

  expect(screen.getByText('Booth fee')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Booth fee|Add expense/ })).toBeNull();
});
