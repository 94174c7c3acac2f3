import { updateBooth } from '../../src/db/booths';
import { deleteHeldCart, holdCurrentCart, resumeHeldCart, saveCurrentCart } from '../../src/db/carts';
import { saveCashCount, saveCashFloat } from '../../src/db/cashCounts';
import { deleteExpense, insertExpense, updateExpense } from '../../src/db/expenses';
import { saveMoneyHolder } from '../../src/db/moneyHolders';
import { deleteOffer, saveOffer } from '../../src/db/offers';
import { deletePickupScan, insertPickupScan, updatePickupScan } from '../../src/db/pickupScans';
import { deleteProduct, updateProduct } from '../../src/db/productEdits';
import { importProducts } from '../../src/db/productImport';
import { moveProduct } from '../../src/db/productOrder';
import { insertProducts } from '../../src/db/products';
import { correctPaymentMethod, voidSale } from '../../src/db/saleCorrections';
import { insertSale } from '../../src/db/sales';
import { saveTransferDetails } from '../../src/db/transferDetails';
import { createCart } from '../../src/domain/cart';
import { SHARED_OWNER } from '../../src/domain/importPlan';
import { seedBooth } from './testDatabase';

const DAY = '2027-01-17';
const PRODUCT_FIELDS = {
  name: 'Zine',
  price: 9_000,
  color: '#EC4899',
  initialStock: null,
  ownerMemberId: null,
  category: null,
  active: true,
  photoName: null,
};
const LINES = [{ productId: 'product-1', unitPrice: 3_000, qty: 1, discount: 0 }];
const CART = { ...createCart('cart-2'), lines: LINES };
const EXPENSE_FIELDS = { label: 'Parking', amount: 5_000, payerMemberId: 'member-1' };
const OFFER = { name: 'Pair', kind: 'bundle', price: 1_500, tiers: [], productIds: ['product-1', 'product-2'] };

/** Seeds a booth with the rows that BOOTH_WRITES refer to. Resolves with `{ boothId, offerId }`. */
export async function seedBoothForWrites(database) {
  const { boothId, offers } = await seedBooth(database, {
    members: [{ id: 'member-1', name: 'Mina' }],
    products: [
      { id: 'product-1', name: 'Sticker' },
      { id: 'product-2', name: 'Postcard' },
    ],
    offers: [{ kind: 'bundle', price: 1_800, productNames: ['Sticker', 'Postcard'] }],
    sales: [{ id: 'sale-1', lines: [{ productName: 'Sticker' }] }],
    pickups: [{ id: 'pickup-1', rawCode: 'X' }],
    expenses: [{ id: 'expense-1', label: 'Booth fee', amount: 50_000, payerName: 'Mina' }],
  });
  await database.runMutation(holdCurrentCart, { boothId, cart: { ...CART, id: 'cart-1' } });
  return { boothId, offerId: offers[0].id };
}

/** Every write that a read-only booth forbids. `params`, plus the ids from `seedBoothForWrites`, make it valid. */
export const BOOTH_WRITES = [
  [updateBooth, { details: { name: 'Renamed' }, members: [{ id: 'member-1', name: 'Mina', sharePercent: 100 }] }],
  [saveTransferDetails, { bankName: 'Bank', accountNumber: '123', accountHolder: 'Mina', transferQrPhotoName: null }],
  [insertProducts, { products: [PRODUCT_FIELDS] }],
  [importProducts, { rows: [{ ...PRODUCT_FIELDS, ownerChoice: SHARED_OWNER }] }],
  [updateProduct, { productId: 'product-1', fields: PRODUCT_FIELDS }],
  [moveProduct, { productId: 'product-1', toIndex: 1 }],
  [deleteProduct, { productId: 'product-1' }],
  [saveOffer, { offer: OFFER }],
  [deleteOffer, {}],
  [saveCurrentCart, { cart: CART }],
  [holdCurrentCart, { cart: CART }],
  [resumeHeldCart, { cartId: 'cart-1', currentCart: CART }],
  [deleteHeldCart, { cartId: 'cart-1' }],
  [insertSale, { saleId: 'sale-2', lines: LINES, method: 'transfer' }],
  [voidSale, { saleId: 'sale-1' }],
  [correctPaymentMethod, { saleId: 'sale-1', method: 'transfer' }],
  [insertPickupScan, { code: 'Y', scannedAt: Date.parse(DAY) }],
  [updatePickupScan, { pickupId: 'pickup-1', handedAt: Date.parse(DAY), note: '' }],
  [deletePickupScan, { pickupId: 'pickup-1' }],
  [insertExpense, EXPENSE_FIELDS],
  [updateExpense, { expenseId: 'expense-1', ...EXPENSE_FIELDS }],
  [deleteExpense, { expenseId: 'expense-1' }],
  [saveMoneyHolder, { method: 'cash', holderMemberId: 'member-1' }],
  [saveCashFloat, { day: DAY, cashFloat: 50_000 }],
  [saveCashCount, { day: DAY, countedTotal: 53_000, denominationCounts: null }],
].map(([operation, params]) => ({ name: operation.name, operation, params }));
