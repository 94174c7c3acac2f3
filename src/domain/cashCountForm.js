import { MAX_CASH_COUNT } from '../constants/limits';
import { groupDigits } from '../utils/money';
import { FACE_VALUES_BY_KIND, MAX_DENOMINATION_COUNT, sumDenominations } from './cashCount';
import { parseWholeNumber } from './wholeNumber';

const FACE_VALUES = Object.values(FACE_VALUES_BY_KIND).flat();
const EMPTY_COUNT = { countedTotal: null, denominationCounts: null };

export function getCountFieldName(faceValue) {
  return `countOf${faceValue}`;
}

/** Returns the text of each field, and `mode`: 'total' or 'denominations', whichever the count was entered as. */
export function buildCashCountFormValues({ countedTotal, denominationCounts }) {
  const countEntries = FACE_VALUES.map((faceValue) => [
    getCountFieldName(faceValue),
    formatOptionalInteger(denominationCounts?.[faceValue]),
  ]);
  return {
    mode: denominationCounts ? 'denominations' : 'total',
    countedTotal: denominationCounts ? '' : formatOptionalInteger(countedTotal),
    ...Object.fromEntries(countEntries),
  };
}

/**
 * Returns `{ countedTotal, denominationCounts }`. Both are null when the fields are blank or one is invalid.
 * The total field applies until a denomination is filled in, so a change of mode alone does not erase a count.
 */
export function parseCashCountFormValues(values) {
  const filledFields = FACE_VALUES.map((faceValue) => ({
    faceValue,
    ...parseWholeNumber(values[getCountFieldName(faceValue)], MAX_DENOMINATION_COUNT),
  })).filter((field) => field.value !== null);

  if (values.mode === 'total' || filledFields.length === 0) {
    return { ...EMPTY_COUNT, countedTotal: parseWholeNumber(values.countedTotal, MAX_CASH_COUNT).value ?? null };
  }
  if (filledFields.some((field) => field.errorCode)) return EMPTY_COUNT;

  const denominationCounts = Object.fromEntries(filledFields.map((field) => [field.faceValue, field.value]));
  return { countedTotal: sumDenominations(denominationCounts), denominationCounts };
}

function formatOptionalInteger(value) {
  return groupDigits(String(value ?? ''));
}
