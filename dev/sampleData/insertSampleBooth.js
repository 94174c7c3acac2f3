import { sumBy } from '../../src/utils/collections';
import { getDefaultProductColor } from '../../src/utils/colors';

/**
 * Inserts a booth from a short description, for scenarios, tests and benchmarks. Every field has a default, any column
 * can be given, and rows refer to members and products by name:
 *
 *   { name: 'A',
 *     members: [{ name: 'Mina', sharePercent: 100 }],
 *     products: [{ name: 'Sticker', price: 3_000, ownerName: 'Mina' }],
 *     offers: [{ kind: 'multi_buy', productNames: ['Sticker'], tiers: [{ qty: 3, price: 8_000 }] }],
 *     sales: [{ method: 'transfer', lines: [{ productName: 'Sticker', qty: 2 }] }],
 *     pickups: [{ rawCode: 'X' }],
 *     expenses: [{ label: 'Booth fee', amount: 50_000, payerName: 'Mina' }],
 *     holderNames: { cash: 'Mina' },
 *     cashCounts: [{ day: '2027-01-17', cashFloat: 50_000, countedTotal: 50_000 }] }
 *
 * Resolves with `{ boothId, members, products, offers, sales, pickups, expenses }`, the rows as inserted.
 */
export async function insertSampleBooth(connection, description) {
  const {
    members = [],
    products = [],
    offers = [],
    sales = [],
    pickups = [],
    expenses = [],
    holderNames = {},
    cashCounts = [],
    ...boothColumns
  } = description;
  const now = Date.now();
  const booth = { id: connection.createId(), name: 'Moonlight Cats', createdAt: now, ...boothColumns };
  const boothId = booth.id;
  const createKeys = () => ({ id: connection.createId(), boothId });

  const memberRows = members.map((member, position) => ({ ...createKeys(), sharePercent: 0, position, ...member }));
  const getMemberId = (name) => (name ? memberRows.find((member) => member.name === name).id : null);

  const offerRows = offers.map(({ kind, name = 'Set', price = null }) => ({
    ...createKeys(),
    name,
    kind,
    price,
    createdAt: now,
  }));
  const tierRows = offers.flatMap(({ tiers = [] }, index) =>
    tiers.map((tier) => ({ offerId: offerRows[index].id, ...tier })),
  );
  const getOfferId = (name) => offerRows.find((_row, index) => offers[index].productNames.includes(name))?.id ?? null;

  const productRows = products.map(({ ownerName, ...product }, position) => ({
    ...createKeys(),
    price: 1_000,
    color: getDefaultProductColor(position),
    ownerMemberId: getMemberId(ownerName),
    initialStock: null,
    active: true,
    position,
    category: null,
    photoName: null,
    offerId: getOfferId(product.name),
    deletedAt: null,
    ...product,
  }));
  const { saleRows, lineRows } = buildSaleRows(connection, { boothId, sales, productRows, now });

  const pickupRows = pickups.map(({ status = 'pending', scannedAt = now, ...pickup }) => ({
    ...createKeys(),
    scannedAt,
    status,
    handedAt: status === 'handed' ? scannedAt : null,
    note: '',
    ...pickup,
  }));
  const expenseRows = expenses.map(({ payerName, ...expense }) => ({
    ...createKeys(),
    payerMemberId: getMemberId(payerName),
    createdAt: now,
    ...expense,
  }));
  const holderRows = Object.entries(holderNames).map(([method, name]) => ({
    boothId,
    method,
    holderMemberId: getMemberId(name),
  }));
  const cashCountRows = cashCounts.map((cashCount) => ({
    boothId,
    countedTotal: null,
    denominationCounts: null,
    ...cashCount,
  }));

  await connection.insertRows('booths', [booth]);
  await connection.insertRows('members', memberRows);
  await connection.insertRows('offers', offerRows);
  await connection.insertRows('offer_tiers', tierRows);
  await connection.insertRows('products', productRows);
  await connection.insertRows('sales', saleRows);
  await connection.insertRows('sale_lines', lineRows);
  await connection.insertRows('pickup_scans', pickupRows);
  await connection.insertRows('expenses', expenseRows);
  await connection.insertRows('money_holders', holderRows);
  await connection.insertRows('cash_counts', cashCountRows);

  return {
    boothId,
    members: memberRows,
    products: productRows,
    offers: offerRows,
    sales: saleRows,
    pickups: pickupRows,
    expenses: expenseRows,
  };
}

// Sales without `createdAt` are one second apart, in list order, and end just before `now`.
function buildSaleRows(connection, { boothId, sales, productRows, now }) {
  const productsByName = new Map(productRows.map((product) => [product.name, product]));
  const lineRows = [];

  const saleRows = sales.map((sale, index) => {
    const { id = connection.createId(), method = 'cash', status = 'completed' } = sale;
    const createdAt = sale.createdAt ?? now - (sales.length - index) * 1_000;
    const lines = sale.lines.map(({ productName, ...line }, position) => {
      const product = productsByName.get(productName);
      return {
        id: connection.createId(),
        saleId: id,
        productId: product.id,
        nameSnapshot: product.name,
        unitPrice: product.price,
        qty: 1,
        discount: 0,
        ownerMemberIdSnapshot: product.ownerMemberId,
        position,
        ...line,
      };
    });
    lineRows.push(...lines);

    const total = sumBy(lines, (line) => line.unitPrice * line.qty - line.discount);
    const received = method === 'cash' ? (sale.received ?? total) : null;
    const change = method === 'cash' ? received - total : null;
    return {
      id,
      boothId,
      createdAt,
      total,
      method,
      received,
      change,
      status,
      voidedAt: status === 'voided' ? createdAt : null,
    };
  });
  return { saleRows, lineRows };
}
