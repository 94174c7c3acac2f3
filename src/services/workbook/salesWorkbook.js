import { calculateRemainingStock } from '../../domain/stock';
import { addSettlementSheet } from './settlementSheet';
import { addSheet, appendTable, appendTotalRow, buildColumns } from './sheetTable';

export const WORKBOOK_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Resolves with the bytes of the three-sheet .xlsx file for a result of `getExportData`, in the language of `t`. */
export async function buildSalesWorkbook(exportData, t) {
  // Loaded on first use, because evaluating it would slow every launch. The default entry replaces Promise on Hermes.
  const { Workbook } = require('exceljs/dist/exceljs.bare.min.js');
  const workbook = new Workbook();
  workbook.creator = 'Wanpan';

  const memberNames = new Map(exportData.booth.members.map((member) => [member.id, member.name]));
  const ownerNames = new Map([...memberNames, [null, t('common.shared')]]);
  addSalesSheet(workbook, { ...exportData, ownerNames, t });
  addProductSheet(workbook, { ...exportData, ownerNames, t });
  addSettlementSheet(workbook, { ...exportData, memberNames, t });
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}

function addSalesSheet(workbook, { booth, lines, scope, ownerNames, t }) {
  const nameKey = scope.omittedSaleCount > 0 ? 'salesExport.sheets.latestSales' : 'salesExport.sheets.sales';
  const sheet = addSheet(workbook, t(nameKey, { saleCount: scope.saleCount }));
  const methodLabels = t('methods', { returnObjects: true });
  const statusLabels = t('salesExport.statuses', { returnObjects: true });
  const columns = buildColumns(t, {
    booth: 'text',
    dateTime: 'dateTime',
    saleId: 'text',
    item: 'text',
    unitPrice: 'integer',
    qty: 'integer',
    lineTotal: 'integer',
    method: 'text',
    status: 'text',
    owner: 'text',
    discount: 'integer',
  });
  const records = lines.map((line) => ({
    ...line,
    booth: booth.name,
    dateTime: line.createdAt,
    item: line.nameSnapshot,
    method: methodLabels[line.method],
    status: statusLabels[line.status],
    owner: ownerNames.get(line.ownerMemberIdSnapshot),
    isStruck: line.status === 'voided',
  }));

  appendTable(sheet, { columns, records, hasFilter: true });
}

function addProductSheet(workbook, { totals, ownerNames, t }) {
  const sheet = addSheet(workbook, t('salesExport.sheets.items'));
  const columns = buildColumns(t, {
    item: 'text',
    qty: 'integer',
    revenue: 'integer',
    owner: 'text',
    initialStock: 'integer',
    remainingStock: 'integer',
    note: 'text',
  });
  const records = totals.productTotals.map(({ name, qty, revenue, ownerMemberId, initialStock, deletedAt }) => ({
    item: name,
    qty,
    revenue,
    owner: ownerNames.get(ownerMemberId),
    initialStock,
    remainingStock: calculateRemainingStock({ initialStock, soldQty: qty }),
    note: deletedAt === null ? null : t('stats.deleted'),
  }));

  appendTable(sheet, { columns, records, hasFilter: true });
  appendTotalRow(sheet, {
    columns,
    record: { item: t('settlement.total'), qty: totals.unitCount, revenue: totals.revenue },
  });
}
