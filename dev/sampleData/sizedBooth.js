import { millisecondsInDay } from 'date-fns/constants';

import { toDay } from '../../src/utils/dates';
import { generateSales, getEventTimestamp } from './generateSales';

export const USUAL_SIZE = { productCount: 100, saleCount: 1_000, pickupCount: 100, memberCount: 3 };
export const LARGE_SIZE = { productCount: 1_000, saleCount: 10_000, pickupCount: 1_000, memberCount: 30 };

const PRODUCT_KINDS = [
  { category: 'Sticker', price: 2_000 },
  { category: 'Postcard', price: 1_500 },
  { category: 'Keyring', price: 7_000 },
  { category: 'Stand', price: 12_000 },
  { category: 'Zine', price: 9_000 },
];

function createList(length, createElement) {
  return Array.from({ length }, (_element, index) => createElement(index));
}

/** Describes a two-day booth with the given row counts, for `insertSampleBooth`. */
export function describeSizedBooth({ productCount, saleCount, pickupCount, memberCount, now, seed = now }) {
  const members = createList(memberCount, (index) => ({ name: `Member ${index + 1}` }));
  const products = createList(productCount, (index) => {
    const { category, price } = PRODUCT_KINDS[index % PRODUCT_KINDS.length];
    // One owner index past the last member leaves a product shared.
    const ownerName = members[index % (memberCount + 1)]?.name;
    return {
      name: `${category} ${index + 1}`,
      price,
      category,
      ownerName,
      initialStock: index % 2 === 0 ? 2_000 : null,
    };
  });

  return {
    name: 'Big Table',
    eventName: 'Comic Festival',
    startDate: toDay(now - millisecondsInDay),
    endDate: toDay(now),
    isEqualSplit: true,
    members,
    products,
    sales: generateSales({ products, saleCount, now, seed }),
    pickups: createList(pickupCount, (index) => ({
      rawCode: `https://forms.example.com/pickup/ORDER-${10_000 + index}`,
      scannedAt: getEventTimestamp(index / pickupCount, now),
      status: index % 5 === 0 ? 'pending' : 'handed',
    })),
    expenses: [{ label: 'Booth fee', amount: 150_000, payerName: members[1].name }],
    holderNames: { cash: members[0].name, transfer: members[1].name, card_external: members[2].name },
  };
}
