import { FULL_SHARE_PERCENT } from '../constants/limits';
import { groupBy, sumBy } from '../utils/collections';

/**
 * Gives each member the revenue of their own products and a share of the pool, which is all other revenue.
 * `ownerTotals` lists `{ ownerMemberId, revenue }`, with a null `ownerMemberId` for the pool.
 * `memberShares` has the order of `members`. Its totals and `undistributed` add up to `revenue`.
 */
export function calculateSettlement({ members, ownerTotals, isEqualSplit = false }) {
  const totalsByOwnerId = groupBy(ownerTotals, (ownerTotal) => ownerTotal.ownerMemberId);
  const ownRevenues = members.map((member) => sumRevenue(totalsByOwnerId.get(member.id) ?? []));
  const revenue = sumRevenue(ownerTotals);
  const poolRevenue = revenue - sumBy(ownRevenues, (ownRevenue) => ownRevenue);
  const { shares, remainder } = splitAmount(poolRevenue, { members, isEqualSplit });

  return {
    memberShares: members.map((member, index) => ({
      memberId: member.id,
      ownRevenue: ownRevenues[index],
      poolShare: shares[index],
      total: ownRevenues[index] + shares[index],
    })),
    revenue,
    poolRevenue,
    undistributed: remainder,
    sharePercentTotal: sumSharePercents(members),
    isSplitValid: isSplitValid({ members, isEqualSplit }),
  };
}

/**
 * Returns the `shares` of `amount` in the order of `members`, each floored to the won, and the `remainder`.
 * With an invalid split every share is 0.
 */
export function splitAmount(amount, { members, isEqualSplit }) {
  const isValid = isSplitValid({ members, isEqualSplit });
  const shares = members.map(({ sharePercent }) => {
    if (!isValid) return 0;
    return isEqualSplit
      ? floorFraction(amount, 1, members.length)
      : floorFraction(amount, sharePercent, FULL_SHARE_PERCENT);
  });
  return { shares, remainder: amount - sumBy(shares, (share) => share) };
}

function isSplitValid({ members, isEqualSplit }) {
  return members.length > 0 && (isEqualSplit || sumSharePercents(members) === FULL_SHARE_PERCENT);
}

// BigInt keeps the product exact at any size, and throws on a fractional amount.
function floorFraction(amount, numerator, denominator) {
  return Number((BigInt(amount) * BigInt(numerator)) / BigInt(denominator));
}

function sumSharePercents(members) {
  return sumBy(members, (member) => member.sharePercent);
}

function sumRevenue(ownerTotals) {
  return sumBy(ownerTotals, (ownerTotal) => ownerTotal.revenue);
}
