import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import { sumBy } from '../../src/utils/collections';

const OPENING_HOUR = 10;
const CLOSING_HOUR = 17;
const VOID_RATE = 0.03;
// Repeated entries are weights.
const METHOD_CHOICES = ['cash', 'cash', 'cash', 'cash', 'transfer', 'transfer', 'transfer', 'card_external'];
const LINE_COUNT_CHOICES = [1, 1, 1, 2, 2, 3, 4];
const QTY_CHOICES = [1, 1, 1, 1, 2];

/** Returns a deterministic generator of numbers in [0, 1): the Park–Miller sequence from `seed`. */
function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = (seed % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Returns a timestamp `fraction` of the way through the opening hours of yesterday and today, never after `now`. */
export function getEventTimestamp(fraction, now) {
  const isToday = fraction >= 0.5;
  const midnight = startOfDay(isToday ? now : now - millisecondsInDay).getTime();
  const endAt = Math.min(now, midnight + CLOSING_HOUR * millisecondsInHour);
  const startAt = Math.max(
    midnight,
    Math.min(midnight + OPENING_HOUR * millisecondsInHour, endAt - 3 * millisecondsInHour),
  );
  return Math.floor(startAt + (endAt - startAt) * ((fraction * 2) % 1));
}

/** Generates the `sales` of `insertSampleBooth` for a two-day event that ends on the day of `now`. */
export function generateSales({ products, saleCount, now, seed }) {
  const random = createRandom(seed);
  const pickElement = (elements) => elements[Math.floor(random() * elements.length)];

  return Array.from({ length: saleCount }, (_element, index) => {
    // The exponent makes products early in the list sell more.
    const pickProduct = () => products[Math.floor(random() ** 1.6 * products.length)];
    const chosenProducts = new Set(Array.from({ length: pickElement(LINE_COUNT_CHOICES) }, pickProduct));
    const lines = [...chosenProducts].map(({ name, price }) => ({
      productName: name,
      unitPrice: price,
      qty: pickElement(QTY_CHOICES),
    }));
    const total = sumBy(lines, (line) => line.unitPrice * line.qty);
    const banknote = pickElement([1_000, 5_000, 10_000]);
    return {
      createdAt: getEventTimestamp((index + random()) / saleCount, now),
      method: pickElement(METHOD_CHOICES),
      received: Math.ceil(total / banknote) * banknote,
      status: random() < VOID_RATE ? 'voided' : 'completed',
      lines,
    };
  });
}
