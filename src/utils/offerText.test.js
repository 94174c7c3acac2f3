import { createI18n } from '../locales/createI18n';
import { describeOffer } from './offerText';

const { t } = createI18n('en');
const TIERS = [
  { qty: 3, price: 5_000 },
  { qty: 5, price: 8_000 },
];

test('describes a named offer by its name', () => {
  expect(describeOffer(t, { name: 'Sticker set', kind: 'multi_buy', tiers: TIERS })).toBe('Sticker set');
});

test('describes an unnamed multi-buy by its tiers', () => {
  expect(describeOffer(t, { name: '', kind: 'multi_buy', tiers: TIERS })).toBe('3 for ₩5,000 · 5 for ₩8,000');
});

test('describes an unnamed bundle by its size and price', () => {
  expect(describeOffer(t, { kind: 'bundle', productIds: ['a', 'b'], price: 15_000 })).toBe('Set of 2 for ₩15,000');
});
