import { MAX_EXPENSE_AMOUNT, MAX_LINE_QTY, MAX_PRICE, MAX_STOCK } from '../../src/constants/limits';
import { toDay } from '../../src/utils/dates';
import { getDemoPhotoName } from './demoBooths';
import { getEventTimestamp } from './generateSales';

const FILLER_TEXT = {
  en: 'Wonderful Midnight Watercolor Menagerie of Moonlight Cats and Friends ',
  ko: '한밤의 수채화 동물원에 놀러 온 달빛 고양이와 친구들의 한정판 홀로그램 ',
};
const SALE_COUNT = 8;

/** Describes a booth with a 60-character name, the longest text in every field and the largest amounts. */
export function describeExtremeBooth({ language, now }) {
  const createText = (length, suffix = '!') => FILLER_TEXT[language].repeat(6).slice(0, length - 1) + suffix;
  const members = [34, 33, 33].map((sharePercent, index) => ({ name: createText(20, index), sharePercent }));
  const products = [0, 1, 2, 3].map((index) => ({
    name: createText(40, index),
    price: MAX_PRICE,
    initialStock: MAX_STOCK,
    ownerName: members[index]?.name,
    category: createText(20, index % 2),
    photoName: index === 0 ? getDemoPhotoName(0) : null,
  }));

  return {
    name: createText(60),
    eventName: createText(60),
    startDate: toDay(now),
    bankName: createText(30),
    accountNumber: '000000-00-000000-00000000-0000',
    accountHolder: createText(30),
    members,
    products,
    offers: [
      { name: createText(30), kind: 'bundle', price: MAX_PRICE, productNames: [products[2].name, products[3].name] },
    ],
    sales: Array.from({ length: SALE_COUNT }, (_element, index) => ({
      createdAt: getEventTimestamp(index / SALE_COUNT, now),
      method: 'transfer',
      lines: [
        { productName: products[index % products.length].name, qty: index === SALE_COUNT - 1 ? MAX_LINE_QTY : 9 },
      ],
    })),
    pickups: [{ rawCode: `https://forms.example.com/pickup?token=${'A7K2'.repeat(100)}`, note: createText(200) }],
    expenses: [{ label: createText(40), amount: MAX_EXPENSE_AMOUNT, payerName: members[1].name }],
    holderNames: { transfer: members[0].name },
  };
}
