import {
  buildBlankFormValues,
  buildCopyFormValues,
  buildNextFormValues,
  buildStoredFormValues,
  parseProductForm,
  resolveCategory,
} from './productForm';

const STICKER = {
  name: 'Sticker',
  price: 3_000,
  initialStock: 0,
  color: '#64748B',
  ownerMemberId: 'mina',
  category: 'Paper',
  active: false,
  photoName: 'sticker.jpg',
};

test('parses the untouched form of a product back to its fields', () => {
  expect(parseProductForm(buildStoredFormValues(STICKER))).toEqual(STICKER);
});

test('reads a blank stock as untracked', () => {
  expect(parseProductForm(buildBlankFormValues(0)).initialStock).toBeNull();
});

test('reads a price of 0 as free', () => {
  expect(parseProductForm({ ...buildBlankFormValues(0), price: '0' }).price).toBe(0);
});

test('carries only the price, owner and category to the next product', () => {
  expect(buildNextFormValues(buildStoredFormValues(STICKER), 1)).toEqual({
    name: '',
    price: '3,000',
    initialStock: '',
    color: '#F97316',
    ownerMemberId: 'mina',
    category: 'Paper',
    active: true,
    photoName: null,
  });
});

test('keeps the name of a copy within 40 code points', () => {
  const values = buildCopyFormValues({ ...STICKER, name: '🐱'.repeat(40) }, ' copy');

  expect(values.name).toBe(`${'🐱'.repeat(35)} copy`);
});

test('reuses a category typed in another letter case', () => {
  expect(resolveCategory(' paper ', ['Acrylic', 'Paper'])).toBe('Paper');
});
