import { addQuickAmount, appendDigits, deleteLastDigit } from './amountEntry';

const MAX_AMOUNT = 10_000_000;
const QUICK_ENTRY = { amount: 10_000, isTyped: false };
const TYPED_ENTRY = { amount: 25, isTyped: true };

test('the first quick amount replaces the default', () => {
  expect(addQuickAmount(null, 10_000, MAX_AMOUNT).amount).toBe(10_000);
});

test('further quick amounts add up', () => {
  expect(addQuickAmount(QUICK_ENTRY, 10_000, MAX_AMOUNT).amount).toBe(20_000);
});

test('quick amounts stop at maxAmount', () => {
  expect(addQuickAmount(QUICK_ENTRY, 10_000, 15_000).amount).toBe(15_000);
});

test('the first key replaces the default', () => {
  expect(appendDigits(null, '7', MAX_AMOUNT).amount).toBe(7);
});

test('a key replaces a quick amount', () => {
  expect(appendDigits(QUICK_ENTRY, '7', MAX_AMOUNT).amount).toBe(7);
});

test('keys append to a typed amount', () => {
  expect(appendDigits(TYPED_ENTRY, '000', MAX_AMOUNT).amount).toBe(25_000);
});

test('keys stop at maxAmount', () => {
  expect(appendDigits({ amount: 25_000, isTyped: true }, '000', MAX_AMOUNT).amount).toBe(10_000_000);
});

test('deleting shortens a typed amount', () => {
  expect(deleteLastDigit(TYPED_ENTRY).amount).toBe(2);
});

test('deleting clears a quick amount', () => {
  expect(deleteLastDigit(QUICK_ENTRY).amount).toBe(0);
});
