import { millisecondsInDay } from 'date-fns/constants';

import { sumBy } from '../../src/utils/collections';
import { toDay } from '../../src/utils/dates';
import { generateSales, getEventTimestamp } from './generateSales';

const CASH_FLOAT = 100_000;
const PICKUP_COUNT = 23;

const TEXT = {
  boothName: { en: 'Moonlight Cats', ko: '달빛 고양이' },
  eventName: { en: 'Winter Illustration Fair', ko: '겨울 일러스트 페어' },
  pastBoothName: { en: 'Paper Garden', ko: '종이 정원' },
  pastEventName: { en: 'Autumn Zine Market', ko: '가을 독립출판 마켓' },
  memberNames: { en: ['Mina', 'Jun', 'Sora'], ko: ['미나', '준', '소라'] },
  bankName: { en: 'Moonlight Bank', ko: '달빛은행' },
  accountHolder: { en: 'Kim Mina', ko: '김미나' },
  offerName: { en: 'Sticker set', ko: '스티커 세트' },
  boothFee: { en: 'Booth fee', ko: '부스비' },
  pickupNote: { en: 'Back at 4, blue bag', ko: '4시에 다시 방문, 파란 가방' },
};

const STICKERS = { en: 'Stickers', ko: '스티커' };
const ACRYLIC = { en: 'Acrylic', ko: '아크릴' };
const PAPER = { en: 'Paper', ko: '지류' };

// `photoIndex` selects a file in loadScenario.js. `remainingStock` is what is left after the generated sales.
const PRODUCTS = [
  {
    en: 'Acrylic stand',
    ko: '아크릴 스탠드',
    price: 12_000,
    ownerIndex: 0,
    category: ACRYLIC,
    photoIndex: 0,
    remainingStock: 9,
  },
  {
    en: 'Cat sticker',
    ko: '고양이 스티커',
    price: 3_000,
    ownerIndex: 0,
    category: STICKERS,
    photoIndex: 1,
    remainingStock: 46,
  },
  {
    en: 'Peach sticker',
    ko: '복숭아 스티커',
    price: 3_000,
    ownerIndex: 1,
    category: STICKERS,
    photoIndex: 2,
    remainingStock: 62,
  },
  {
    en: 'Star keyring',
    ko: '별 키링',
    price: 7_000,
    ownerIndex: 1,
    category: ACRYLIC,
    photoIndex: 3,
    remainingStock: 3,
  },
  {
    en: 'Garden zine',
    ko: '정원 일러스트북',
    price: 9_000,
    ownerIndex: 2,
    category: PAPER,
    photoIndex: 4,
    remainingStock: 0,
  },
  { en: 'Postcard', ko: '밤하늘 엽서', price: 2_000, category: PAPER, photoIndex: 5 },
  { en: 'Frog badge', ko: '개구리 뱃지', price: 2_500, ownerIndex: 1, photoIndex: 6, remainingStock: 18 },
  { en: 'Sketch request', ko: '현장 리퀘스트', price: 20_000, ownerIndex: 2 },
  { en: 'Lucky bag', ko: '럭키백', price: 5_000, remainingStock: 11 },
  { en: 'Cloud tote', ko: '구름 에코백', price: 15_000, ownerIndex: 1, photoIndex: 7, remainingStock: 7 },
  { en: 'Washi tape', ko: '마스킹 테이프', price: 4_500, category: PAPER, remainingStock: 24 },
  { en: 'Memo pad', ko: '떡메모지', price: 3_500, ownerIndex: 2, category: PAPER },
];

export function getDemoPhotoName(photoIndex) {
  return `00000000-0000-4000-8000-${String(photoIndex).padStart(12, '0')}.jpg`;
}

/** Describes a booth of three friends on the second day of a fair, and an archived booth from an earlier one. */
export function describeDemoBooths({ language, now }) {
  const pastEventAt = now - 70 * millisecondsInDay;
  const pastBooth = {
    ...describeBooth({ language, now: pastEventAt, saleCount: 40 }),
    name: TEXT.pastBoothName[language],
    eventName: TEXT.pastEventName[language],
    archived: true,
  };
  return [describeBooth({ language, now, saleCount: 120 }), pastBooth];
}

function describeBooth({ language, now, saleCount }) {
  const memberNames = TEXT.memberNames[language];
  const firstDay = toDay(now - millisecondsInDay);
  const catalog = PRODUCTS.map((product) => ({ ...product, name: product[language] }));
  const sales = generateSales({ products: catalog, saleCount, now, seed: 2027 });
  const completedSales = sales.filter((sale) => sale.status === 'completed');
  const firstDayCashLines = completedSales
    .filter((sale) => sale.method === 'cash' && toDay(sale.createdAt) === firstDay)
    .flatMap((sale) => sale.lines);

  return {
    name: TEXT.boothName[language],
    eventName: TEXT.eventName[language],
    startDate: firstDay,
    endDate: toDay(now),
    createdAt: now - 7 * millisecondsInDay,
    bankName: TEXT.bankName[language],
    accountNumber: '0000-12-3456789',
    accountHolder: TEXT.accountHolder[language],
    members: memberNames.map((name, index) => ({ name, sharePercent: index === 0 ? 40 : 30 })),
    products: catalog.map(({ name, price, ownerIndex, category, photoIndex, remainingStock }) => ({
      name,
      price,
      ownerName: memberNames[ownerIndex],
      category: category?.[language] ?? null,
      photoName: photoIndex === undefined ? null : getDemoPhotoName(photoIndex),
      initialStock: remainingStock === undefined ? null : remainingStock + countSoldUnits(completedSales, name),
    })),
    offers: [
      {
        name: TEXT.offerName[language],
        kind: 'multi_buy',
        productNames: catalog.filter((product) => product.category === STICKERS).map((product) => product.name),
        tiers: [{ qty: 5, price: 12_000 }],
      },
    ],
    sales,
    pickups: describePickups(language, now),
    expenses: [{ label: TEXT.boothFee[language], amount: 150_000, payerName: memberNames[1] }],
    holderNames: { cash: memberNames[0], transfer: memberNames[0], card_external: memberNames[0] },
    cashCounts: [
      {
        day: firstDay,
        cashFloat: CASH_FLOAT,
        countedTotal: CASH_FLOAT + sumBy(firstDayCashLines, (line) => line.unitPrice * line.qty),
      },
    ],
  };
}

function countSoldUnits(sales, productName) {
  const lines = sales.flatMap((sale) => sale.lines).filter((line) => line.productName === productName);
  return sumBy(lines, (line) => line.qty);
}

function describePickups(language, now) {
  return Array.from({ length: PICKUP_COUNT }, (_element, index) => {
    const orderNumber = `${(500_000 + index * 48_271).toString(36).toUpperCase()}-0${100 + index * 14}`;
    return {
      rawCode: index % 6 === 1 ? `ORDER-${orderNumber}` : `https://forms.example.com/pickup/${orderNumber}`,
      scannedAt: getEventTimestamp(index / PICKUP_COUNT, now),
      status: index >= PICKUP_COUNT - 2 ? 'pending' : 'handed',
      note: index === PICKUP_COUNT - 2 ? TEXT.pickupNote[language] : '',
    };
  });
}
