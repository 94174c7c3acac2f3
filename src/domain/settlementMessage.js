import { indexById } from '../utils/collections';
import { formatWon } from '../utils/money';

/** Returns `report`, a result of `getSettlementReport`, as plain text for a group chat. Empty sections are omitted. */
export function buildSettlementMessage(t, { booth, report }) {
  const membersById = indexById(report.members);
  const getMemberName = (memberId) => membersById.get(memberId).name;
  const context = { t, report, getMemberName };

  const headerLines = [
    [booth.name, booth.eventName].filter(Boolean).join(' · '),
    formatLine(t('settlement.revenue'), report.settlement.revenue),
  ];
  const sections = [
    { title: t('settlement.title'), lines: listMemberLines(context) },
    { title: t('expenses.title'), lines: listExpenseLines(context) },
    { title: t('payouts.holdersTitle'), lines: listHolderLines(context) },
    { title: t('payouts.title'), lines: listPayoutLines(context) },
  ].filter((section) => section.lines.length > 0);

  const paragraphs = [headerLines, ...sections.map(({ title, lines }) => [`[${title}]`, ...lines])];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}

function listMemberLines({ t, report, getMemberName }) {
  if (report.members.length === 0) return [];
  const { memberShares, undistributed, isSplitValid, sharePercentTotal } = report.settlement;

  const lines = memberShares.map(({ memberId, ownRevenue, poolShare, total }) =>
    formatLine(getMemberName(memberId), total, poolShare > 0 && t('settlement.breakdown', { ownRevenue, poolShare })),
  );
  if (undistributed > 0) lines.push(formatLine(t('settlement.undistributed'), undistributed));
  if (!isSplitValid) lines.push(t('settlement.invalidShares', { sharePercentTotal }));
  return lines;
}

function listExpenseLines({ t, report, getMemberName }) {
  return report.expenses.map(({ label, amount, payerMemberId }) =>
    formatLine(label, amount, t('expenses.paidByMember', { name: getMemberName(payerMemberId) })),
  );
}

function listHolderLines({ t, report, getMemberName }) {
  if (report.payoutBlocker) return [];
  return report.holders.map(({ method, revenue, holderMemberId }) =>
    formatLine(t(`methods.${method}`), revenue, getMemberName(holderMemberId)),
  );
}

function listPayoutLines({ t, report, getMemberName }) {
  if (report.payoutBlocker) return [];
  if (report.payouts.length === 0) return [t('payouts.none')];
  return report.payouts.map(({ payerId, payeeId, amount }) =>
    formatLine(`${getMemberName(payerId)} → ${getMemberName(payeeId)}`, amount),
  );
}

function formatLine(label, amount, detail) {
  const line = `${label} ${formatWon(amount)}`;
  return detail ? `${line} (${detail})` : line;
}
