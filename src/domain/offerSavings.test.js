import { calculateTierSavings, findOfferProblem } from './offerSavings';

const STICKER = { price: 2_000, active: true };
const POSTCARD = { price: 3_000, active: true };
const HIDDEN_ZINE = { price: 9_000, active: false };
const THREE_FOR_5000 = { qty: 3, price: 5_000 };
const MULTI_BUY = { kind: 'multi_buy', tiers: [THREE_FOR_5000] };
const BUNDLE = { kind: 'bundle', price: 4_000 };

test('a tier saves between its cheapest and its most expensive filling', () => {
  expect(calculateTierSavings(THREE_FOR_5000, [], [STICKER, POSTCARD])).toEqual({ minSaving: 1_000, maxSaving: 4_000 });
});

test('a tier saves nothing when a smaller tier and single units cost less', () => {
  expect(calculateTierSavings({ qty: 5, price: 9_500 }, [THREE_FOR_5000], [STICKER]).maxSaving).toBe(0);
});

test.each([
  ['a multi-buy that saves', null, MULTI_BUY, [STICKER, HIDDEN_ZINE]],
  ['a bundle that saves', null, BUNDLE, [STICKER, POSTCARD]],
  ['a bundle with a hidden product', 'hidden_product', BUNDLE, [STICKER, HIDDEN_ZINE]],
  ['a bundle at the regular price', 'no_saving', BUNDLE, [STICKER, STICKER]],
  ['a multi-buy above the regular price', 'no_saving', MULTI_BUY, [{ price: 1_000, active: true }]],
])('%s has the problem %p', (_description, expectedProblem, offer, products) => {
  expect(findOfferProblem(offer, products)).toBe(expectedProblem);
});
