import { formatInteger } from '../utils/money';

const MAX_INTERVAL_COUNT = 5;
const STEP_MULTIPLIERS = [1, 2, 5, 10];
// Gives the axis a range when every sale was free.
const MIN_TOP_AMOUNT = 1_000;

// Hermes on iOS has no compact notation in Intl.NumberFormat.
const UNITS_BY_LANGUAGE = {
  en: [
    { size: 1e12, suffix: 'T' },
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'K' },
  ],
  ko: [
    { size: 1e12, suffix: '조' },
    { size: 1e8, suffix: '억' },
    { size: 1e4, suffix: '만' },
  ],
};

/** Lists round amounts at equal steps, from 0 to the first one that is at least `maxAmount`. */
export function listAmountTicks(maxAmount) {
  const topAmount = Math.max(maxAmount, MIN_TOP_AMOUNT);
  const minStep = topAmount / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep);
  return Array.from({ length: Math.ceil(topAmount / step) + 1 }, (_element, index) => index * step);
}

/** Formats a result of `listAmountTicks`: 1500000 is "1.5M" in English and "150만" in Korean. */
export function formatAmountTick(amount, language) {
  const { size, suffix } = UNITS_BY_LANGUAGE[language].find((unit) => amount >= unit.size) ?? { size: 1, suffix: '' };
  const unitCount = amount / size;
  return `${Number.isInteger(unitCount) ? formatInteger(unitCount) : unitCount.toFixed(1)}${suffix}`;
}
