import { MAX_MEMBER_COUNT, MAX_MEMBER_NAME_LENGTH, MAX_PRODUCT_COUNT } from '../constants/limits';
import { AppError } from '../utils/AppError';
import { groupBy } from '../utils/collections';
import { countCodePoints } from '../utils/text';
import { parseProductRows } from './productImport';
import { listCategories } from './productSearch';

/** An owner choice is a member id or one of these. */
export const SHARED_OWNER = 'shared';
export const NEW_MEMBER_OWNER = 'new_member';

const SHARED_OWNER_KEYS = ['shared', '공동', '공용'];

/**
 * Parses `sheets` of `{ name, rows, isCommaSeparated? }` and lists those with content, likeliest product table first.
 * Each is the result of `parseProductRows` with the sheet's `name`.
 */
export function parseSheets(sheets) {
  const parsedSheets = sheets
    .map(({ name, rows, isCommaSeparated }) => ({ name, ...parseProductRows(rows, { isCommaSeparated }) }))
    .filter((sheet) => sheet.products.length + sheet.errors.length > 0);
  if (parsedSheets.length === 0) throw new AppError('import_empty', `None of ${sheets.length} sheets has a data row`);
  return parsedSheets.sort((first, second) => rankSheet(first) - rankSheet(second));
}

/**
 * Combines the parsed `products` with the booth's data and the user's decisions: `selectionOverrides` maps a
 * rowNumber to whether it is added, and `ownerChoices` maps the `ownerKey` of an unknown owner to an owner choice.
 *
 * Each of `rows` has `duplicateKind` ('existing', 'repeated' or null), `isSelected` and `ownerChoice`.
 * Its `category` takes the first spelling used in the booth or the sheet.
 * `blocker` is 'product_limit', 'owner_undecided', or null when `selectedRows` can be saved.
 */
export function planImport({ products, members, existingProducts, selectionOverrides, ownerChoices }) {
  const duplicateKinds = new Map(existingProducts.map((product) => [toNameKey(product.name), 'existing']));
  const membersByKey = groupBy(members, (member) => toNameKey(member.name));
  const categoriesByKey = groupBy(listCategories([...existingProducts, ...products]), toNameKey);

  const rows = products.map((product) => {
    const nameKey = toNameKey(product.name);
    const duplicateKind = duplicateKinds.get(nameKey) ?? null;
    if (!duplicateKind) duplicateKinds.set(nameKey, 'repeated');

    const ownerKey = toNameKey(product.ownerName ?? '');
    const matchedOwner = matchOwner(ownerKey, membersByKey);
    return {
      ...product,
      category: product.category && categoriesByKey.get(toNameKey(product.category))[0],
      duplicateKind,
      isSelected: selectionOverrides.get(product.rowNumber) ?? !duplicateKind,
      ownerKey,
      isOwnerUnknown: !matchedOwner,
      ownerChoice: matchedOwner ?? ownerChoices.get(ownerKey) ?? null,
    };
  });

  const selectedRows = rows.filter((row) => row.isSelected);
  const remainingCapacity = MAX_PRODUCT_COUNT - existingProducts.length;
  const blocker = findBlocker(selectedRows, remainingCapacity);
  return { rows, selectedRows, unknownOwners: listUnknownOwners(rows), remainingCapacity, blocker };
}

/** Whether `owner`, one of `unknownOwners`, fits the limits on members. */
export function canAddAsMember(owner, { members, unknownOwners }) {
  const otherNewMembers = unknownOwners.filter((other) => other !== owner && other.ownerChoice === NEW_MEMBER_OWNER);
  const hasCapacity = members.length + otherNewMembers.length < MAX_MEMBER_COUNT;
  return hasCapacity && countCodePoints(owner.ownerName) <= MAX_MEMBER_NAME_LENGTH;
}

function rankSheet({ products, hasHeader }) {
  if (products.length === 0) return 2;
  return hasHeader ? 0 : 1;
}

// Korean spacing varies from writer to writer, so spaces are ignored along with case and character width.
function toNameKey(name) {
  return name.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

// A name that several members have matches none of them.
function matchOwner(ownerKey, membersByKey) {
  const members = membersByKey.get(ownerKey);
  if (members) return members.length === 1 ? members[0].id : null;
  return ownerKey === '' || SHARED_OWNER_KEYS.includes(ownerKey) ? SHARED_OWNER : null;
}

function listUnknownOwners(rows) {
  const unknownRows = rows.filter((row) => row.isOwnerUnknown);
  return [...groupBy(unknownRows, (row) => row.ownerKey).values()].map((ownerRows) => {
    const { ownerKey, ownerName, ownerChoice } = ownerRows[0];
    return { ownerKey, ownerName, ownerChoice, productCount: ownerRows.length };
  });
}

function findBlocker(selectedRows, remainingCapacity) {
  if (selectedRows.length > remainingCapacity) return 'product_limit';
  return selectedRows.some((row) => row.ownerChoice === null) ? 'owner_undecided' : null;
}
