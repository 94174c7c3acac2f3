import { addSheet, appendNote, appendTable, appendTitle, appendTotalRow, buildColumns } from './sheetTable';

/** Adds the tables of `report`, a result of `getSettlementReport`, one below the other. */
export function addSettlementSheet(workbook, context) {
  const { report, t } = context;
  const sheet = addSheet(workbook, t('salesExport.sheets.settlement'));

  appendMemberShares(sheet, context);
  appendMethodTotals(sheet, context);
  if (report.expenses.length > 0) appendExpenses(sheet, context);
  if (report.balances.length > 0) appendBalances(sheet, context);
  if (report.payoutBlocker !== 'too_few_members') appendPayouts(sheet, context);
}

function appendMemberShares(sheet, { report: { members, isEqualSplit, settlement }, t }) {
  const { memberShares, revenue, poolRevenue, undistributed, isSplitValid, sharePercentTotal } = settlement;
  const columns = buildColumns(t, {
    member: 'text',
    sharePercent: 'integer',
    ownRevenue: 'integer',
    poolShare: 'integer',
    total: 'integer',
  });
  const memberRecords = members.map((member, index) => ({
    ...memberShares[index],
    member: member.name,
    sharePercent: isEqualSplit ? null : member.sharePercent,
  }));
  const undistributedRecord = {
    member: t('settlement.undistributed'),
    poolShare: undistributed,
    total: undistributed,
  };

  appendTable(sheet, { columns, records: [...memberRecords, undistributedRecord], hasFilter: true });
  appendTotalRow(sheet, {
    columns,
    record: {
      member: t('settlement.total'),
      ownRevenue: revenue - poolRevenue,
      poolShare: poolRevenue,
      total: revenue,
    },
  });
  if (members.length === 0) appendNote(sheet, t('salesExport.notes.noMembers'));
  else if (!isSplitValid) appendNote(sheet, t('settlement.invalidShares', { sharePercentTotal }));
  else if (isEqualSplit) appendNote(sheet, t('salesExport.notes.equalSplit'));
}

function appendMethodTotals(sheet, { totals, report, memberNames, t }) {
  const columns = buildColumns(t, { method: 'text', holder: 'text', revenue: 'integer', saleCount: 'integer' });
  const holderIds = new Map(report.holders.map((holder) => [holder.method, holder.holderMemberId]));
  const records = totals.methodTotals.map(({ method, revenue, saleCount }) => ({
    method: t(`methods.${method}`),
    holder: memberNames.get(holderIds.get(method)),
    revenue,
    saleCount,
  }));

  appendTitle(sheet, t('salesExport.methodsTitle'));
  appendTable(sheet, { columns, records });
}

function appendExpenses(sheet, { report, memberNames, t }) {
  const columns = buildColumns(t, { expense: 'text', paidBy: 'text', amount: 'integer' });
  const records = report.expenses.map(({ label, payerMemberId, amount }) => ({
    expense: label,
    paidBy: memberNames.get(payerMemberId),
    amount,
  }));

  appendTitle(sheet, t('expenses.title'));
  appendTable(sheet, { columns, records });
  appendTotalRow(sheet, { columns, record: { expense: t('settlement.total'), amount: report.expenseTotal } });
}

function appendBalances(sheet, { report, memberNames, t }) {
  const columns = buildColumns(t, {
    member: 'text',
    earned: 'integer',
    held: 'integer',
    expensesPaid: 'integer',
    expenseShare: 'integer',
    undistributedKept: 'integer',
    balance: 'integer',
  });
  const records = report.balances.map((balance) => ({ ...balance, member: memberNames.get(balance.memberId) }));

  appendTitle(sheet, t('balances.title'));
  appendTable(sheet, { columns, records });
  appendNote(sheet, t('salesExport.notes.balanceFormula'));
  appendNote(sheet, t('salesExport.notes.balanceSign'));
}

function appendPayouts(sheet, { report: { payouts, payoutBlocker }, memberNames, t }) {
  const columns = buildColumns(t, { payer: 'text', payee: 'text', amount: 'integer' });
  const records = payouts.map(({ payerId, payeeId, amount }) => ({
    payer: memberNames.get(payerId),
    payee: memberNames.get(payeeId),
    amount,
  }));

  appendTitle(sheet, t('payouts.title'));
  if (payoutBlocker === 'invalid_shares') appendNote(sheet, t('payouts.invalidShares'));
  else if (payoutBlocker === 'missing_holders') appendNote(sheet, t('salesExport.notes.missingHolders'));
  else if (records.length === 0) appendNote(sheet, t('payouts.none'));
  else appendTable(sheet, { columns, records });
}
