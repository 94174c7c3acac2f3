import { sumBy } from '../utils/collections';

/**
 * Lists the `{ payerId, payeeId, amount }` that bring every balance to 0, in the order of `balances` by payer, then
 * by payee. `balance` is positive for a member who is owed money. Each payout clears at least one member and the last
 * clears two, so there is at most one fewer payout than members.
 */
export function calculatePayouts(balances) {
  assertBalanced(balances);

  const accounts = balances.map(({ memberId, balance }, index) => ({ memberId, balance, index }));
  const transfers = [];
  while (accounts.some((account) => account.balance !== 0)) {
    const { payer, payee } = selectAccountPair(accounts);
    const amount = Math.min(-payer.balance, payee.balance);
    payer.balance += amount;
    payee.balance -= amount;
    transfers.push({ payer, payee, amount });
  }

  return transfers
    .sort((first, second) => first.payer.index - second.payer.index || first.payee.index - second.payee.index)
    .map(({ payer, payee, amount }) => ({ payerId: payer.memberId, payeeId: payee.memberId, amount }));
}

// Prefers opposite balances, which one payout clears together. Otherwise the largest debt goes to the largest credit.
function selectAccountPair(accounts) {
  const ascendingAccounts = [...accounts].sort((first, second) => first.balance - second.balance);
  for (const payer of ascendingAccounts.filter((account) => account.balance < 0)) {
    const payee = accounts.find((account) => account.balance === -payer.balance);
    if (payee) return { payer, payee };
  }
  return { payer: ascendingAccounts[0], payee: ascendingAccounts.at(-1) };
}

function assertBalanced(balances) {
  for (const { memberId, balance } of balances) {
    if (!Number.isSafeInteger(balance)) {
      throw new RangeError(`balance of member ${memberId} must be a safe integer, got ${balance}`);
    }
  }
  const balanceSum = sumBy(balances, ({ balance }) => balance);
  if (balanceSum !== 0) throw new RangeError(`balances must sum to 0, got ${balanceSum}`);
}
