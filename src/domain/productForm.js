import { MAX_PRICE, MAX_PRODUCT_NAME_LENGTH, MAX_STOCK } from '../constants/limits';
import { getDefaultProductColor } from '../utils/colors';
import { formatInteger } from '../utils/money';
import { countCodePoints, normalizeText, truncateCodePoints } from '../utils/text';
import { parseWholeNumber } from './wholeNumber';

// Form values have the keys of a product's editable fields, with `price` and `initialStock` as text.

/** Returns the form values of a new product at `index` of the grid. */
export function buildBlankFormValues(index) {
  return {
    name: '',
    price: '',
    initialStock: '',
    color: getDefaultProductColor(index),
    ownerMemberId: null,
    category: null,
    active: true,
    photoName: null,
  };
}

/** Returns the form values of a new product at `index` that follows the one just saved from the given values. */
export function buildNextFormValues({ price, ownerMemberId, category }, index) {
  return { ...buildBlankFormValues(index), price, ownerMemberId, category };
}

export function buildStoredFormValues({
  name,
  price,
  initialStock,
  color,
  ownerMemberId,
  category,
  active,
  photoName,
}) {
  return {
    name,
    price: formatInteger(price),
    initialStock: initialStock === null ? '' : formatInteger(initialStock),
    color,
    ownerMemberId,
    category,
    active,
    photoName,
  };
}

/** Returns the form values of a copy of `product`, whose name is shortened when `nameSuffix` would not fit. */
export function buildCopyFormValues(product, nameSuffix) {
  const baseName = truncateCodePoints(product.name, MAX_PRODUCT_NAME_LENGTH - countCodePoints(nameSuffix));
  return buildStoredFormValues({ ...product, name: baseName.trimEnd() + nameSuffix });
}

/** Converts form values to product fields. A blank or invalid number becomes null. */
export function parseProductForm(values) {
  return {
    ...values,
    name: normalizeText(values.name),
    price: parseWholeNumber(values.price, MAX_PRICE).value ?? null,
    initialStock: parseWholeNumber(values.initialStock, MAX_STOCK).value ?? null,
  };
}

/** Returns the one of `categories` that equals `text` apart from letter case, or else `text` as a new category. */
export function resolveCategory(text, categories) {
  const typedCategory = normalizeText(text);
  return categories.find((category) => category.toLowerCase() === typedCategory.toLowerCase()) ?? typedCategory;
}
