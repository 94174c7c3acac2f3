import { parseWholeNumber } from './wholeNumber';

/** The fields of a product, in the order of a table that has no header. */
export const IMPORT_FIELDS = ['name', 'price', 'stock', 'owner', 'category'];

// In the form that `toLabelKey` returns. When several columns match a field, the earliest label wins.
const HEADER_LABELS = {
  name: `itemname productname goodsname 상품명 굿즈명 제품명 품명 품목명 물품명 상품이름 굿즈이름 제품이름
    item product goods merch items products 상품 굿즈 제품 name 이름 품목 물품 아이템 항목 명칭 title 제목`,
  price: `현장가 현장가격 현장판매가 현장판매가격 현판가 현판가격 sellingprice saleprice 판매가 판매가격 판매단가
    price unitprice itemprice pricekrw pricewon prices 가격 개당가격 retailprice 정가 소비자가 단가 금액`,
  stock: `현장수량 현장재고 현장판매수량 현판수량 현판재고 startingstock initialstock 준비한재고 시작재고 초기재고 처음재고
    stock instock stockqty stockquantity inventory 재고 재고수량 재고량 준비수량 반입수량
    quantity qty 수량 개수 갯수 총수량 제작수량`,
  owner: `owner ownername ownermember member artist creator seller
    굿즈주인 소유자 주인 멤버 담당멤버 작가 작가명 판매자 담당 담당자 제작자 부스원 닉네임`,
  category: 'category categories 카테고리 분류 type 종류 구분 group',
};
const MATCHES_BY_LABEL = new Map(
  IMPORT_FIELDS.flatMap((field) => HEADER_LABELS[field].split(/\s+/).map((label, rank) => [label, { field, rank }])),
);
// A note such as the one in "Price (pre-order)" marks a figure that does not apply to sales at the booth.
const EXCLUDING_NOTE = /[([] ?(pre-?order|online|cost|선입금가?|통판가?|원가) ?[)\]]/i;
const ROW_INDEX = /^\d+[.)]?$/;

/** Reduces "Unit Price (₩)" to "unitprice". */
export function toLabelKey(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?!^)(\([^()]*\)|\[[^[\]]*\])/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * Returns the column index of each field that the row `cells` names, or null when it is not a header.
 * A header may lack `name` or `price`. It is still recognized, so that its table is not misread by position.
 */
export function matchHeaderRow(cells) {
  const columns = {};
  const ranks = {};
  cells.forEach((cell, index) => {
    if (EXCLUDING_NOTE.test(cell)) return;
    const match = MATCHES_BY_LABEL.get(toLabelKey(cell));
    if (match && match.rank < (ranks[match.field] ?? Infinity)) {
      columns[match.field] = index;
      ranks[match.field] = match.rank;
    }
  });

  if (hasRequiredColumns(columns)) return columns;
  const hasKnownLabels = 'name' in columns || 'price' in columns || 'stock' in columns;
  return hasKnownLabels && countFilledCells(cells) > 1 && !cells.some(isWholeNumber) ? columns : null;
}

export function hasRequiredColumns(columns) {
  return columns !== null && 'name' in columns && 'price' in columns;
}

/** Returns the columns of a table without a header, after any empty columns and a column of row indexes. */
export function inferColumnsByPosition(cellRows) {
  const firstIndex = cellRows.reduce((minIndex, cells) => Math.min(minIndex, cells.findIndex(Boolean)), Infinity);
  const indexedRows = cellRows.filter((cells) => startsWithRowIndex(cells.slice(firstIndex)));
  const nameIndex = indexedRows.length > cellRows.length / 2 ? firstIndex + 1 : firstIndex;
  return Object.fromEntries(IMPORT_FIELDS.map((field, offset) => [field, nameIndex + offset]));
}

export function countFilledCells(cells) {
  return cells.filter(Boolean).length;
}

function startsWithRowIndex([first, second = '', third = '']) {
  return ROW_INDEX.test(first) && !isWholeNumber(second) && isWholeNumber(third);
}

function isWholeNumber(text) {
  return typeof parseWholeNumber(text).value === 'number';
}
