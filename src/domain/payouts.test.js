import { calculatePayouts } from './payouts';

function buildBalances(balancesByMemberId) {
  return Object.entries(balancesByMemberId).map(([memberId, balance]) => ({ memberId, balance }));
}

test('lists payouts in the order of the members', () => {
  expect(calculatePayouts(buildBalances({ a: -450_000, b: 1_000_000, c: -550_000 }))).toEqual([
    { payerId: 'a', payeeId: 'b', amount: 450_000 },
    { payerId: 'c', payeeId: 'b', amount: 550_000 },
  ]);
});

test('divides one debt among several payees', () => {
  expect(calculatePayouts(buildBalances({ a: -700, b: 200, c: 500 }))).toEqual([
    { payerId: 'a', payeeId: 'b', amount: 200 },
    { payerId: 'a', payeeId: 'c', amount: 500 },
  ]);
});

test('pairs opposite balances to save a payout', () => {
  expect(calculatePayouts(buildBalances({ a: -500, b: -400, c: 400, d: 300, e: 200 }))).toEqual([
    { payerId: 'a', payeeId: 'd', amount: 300 },
    { payerId: 'a', payeeId: 'e', amount: 200 },
    { payerId: 'b', payeeId: 'c', amount: 400 },
  ]);
});

test('lists no payout when every balance is 0', () => {
  expect(calculatePayouts(buildBalances({ a: 0, b: 0 }))).toEqual([]);
});

test('leaves its input unchanged', () => {
  const balances = buildBalances({ a: 100, b: -100 });

  calculatePayouts(balances);

  expect(balances).toEqual(buildBalances({ a: 100, b: -100 }));
});

test('throws unless the balances sum to 0', () => {
  expect(() => calculatePayouts(buildBalances({ a: -100, b: 101 }))).toThrow('balances must sum to 0, got 1');
});

test('throws on a fractional balance', () => {
  expect(() => calculatePayouts(buildBalances({ a: 0.5, b: -0.5 }))).toThrow('must be a safe integer, got 0.5');
});
