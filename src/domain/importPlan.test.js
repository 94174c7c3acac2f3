import { canAddAsMember, NEW_MEMBER_OWNER, parseSheets, planImport, SHARED_OWNER } from './importPlan';

const MINA = { id: 'mina', name: 'Mina' };

function buildPlan(products, overrides = {}) {
  return planImport({
    products: products.map((product, index) => ({
      rowNumber: index + 1,
      name: `Item ${index}`,
      ownerName: null,
      ...product,
    })),
    members: [MINA],
    existingProducts: [],
    selectionOverrides: new Map(),
    ownerChoices: new Map(),
    ...overrides,
  });
}

describe('parseSheets', () => {
  test('puts a sheet with a product header before other content', () => {
    const header = ['Name', 'Price'];
    const sheets = parseSheets([
      { name: 'Notes', rows: [['Bring tape']] },
      { name: 'Costs', rows: [['Booth fee', 50_000]] },
      { name: 'Goods', rows: [header, ['Pin', 500]] },
    ]);

    expect(sheets.map((sheet) => sheet.name)).toEqual(['Goods', 'Costs', 'Notes']);
  });

  test('throws when no sheet has a data row', () => {
    expect(() => parseSheets([{ rows: [['Name', 'Price']] }, { rows: [] }])).toThrow('None of 2 sheets has a data row');
  });
});

describe('duplicate names', () => {
  test('leaves out a name that the booth has in another case and spacing', () => {
    const { rows } = buildPlan([{ name: 'catsticker' }], { existingProducts: [{ name: 'Cat sticker' }] });

    expect(rows).toMatchObject([{ duplicateKind: 'existing', isSelected: false }]);
  });

  test('selects only the first row of a repeated name', () => {
    const { rows } = buildPlan([{ name: 'Pin' }, { name: 'Pin' }]);

    expect(rows).toMatchObject([{ isSelected: true }, { duplicateKind: 'repeated', isSelected: false }]);
  });
});

describe('categories', () => {
  test('uses the spelling that the booth already has', () => {
    const { rows } = buildPlan([{ category: 'paper' }], { existingProducts: [{ name: 'Zine', category: 'Paper' }] });

    expect(rows).toMatchObject([{ category: 'Paper' }]);
  });

  test('uses the first spelling of a new category', () => {
    const { rows } = buildPlan([{ category: '아크릴 키링' }, { category: '아크릴키링' }]);

    expect(rows).toMatchObject([{ category: '아크릴 키링' }, { category: '아크릴 키링' }]);
  });
});

describe('owners', () => {
  test.each(['Mina', 'MINA', 'Ｍｉｎａ'])('matches %s to the member', (ownerName) => {
    expect(buildPlan([{ ownerName }]).rows).toMatchObject([{ ownerChoice: 'mina' }]);
  });

  test.each([null, 'Shared', '공동'])('reads %p as shared', (ownerName) => {
    expect(buildPlan([{ ownerName }]).rows).toMatchObject([{ ownerChoice: SHARED_OWNER }]);
  });

  test('asks once about a name that only resembles a member', () => {
    const { unknownOwners } = buildPlan([{ ownerName: 'Minah' }, { ownerName: 'minah' }]);

    expect(unknownOwners).toMatchObject([{ ownerName: 'Minah', productCount: 2, ownerChoice: null }]);
  });

  test('asks about a name that two members have', () => {
    const plan = buildPlan([{ ownerName: 'Mina' }], { members: [MINA, { id: 'other', name: 'MINA' }] });

    expect(plan.blocker).toBe('owner_undecided');
  });

  test('is not blocked by the unknown owner of a deselected row', () => {
    const plan = buildPlan([{ ownerName: 'Hana' }, {}], { selectionOverrides: new Map([[1, false]]) });

    expect(plan.blocker).toBeNull();
  });

  test('cannot add a name over 20 characters as a member', () => {
    expect(canAddAsMember({ ownerName: 'a'.repeat(21) }, { members: [], unknownOwners: [] })).toBe(false);
  });

  test('counts other new members toward the limit of 50', () => {
    const context = { members: Array(49).fill(MINA), unknownOwners: [{ ownerChoice: NEW_MEMBER_OWNER }] };

    expect(canAddAsMember({ ownerName: 'Hana' }, context)).toBe(false);
  });
});

test.each([
  [1_998, null],
  [1_999, 'product_limit'],
])('adding two products to %i has the blocker %p', (existingCount, expectedBlocker) => {
  const existingProducts = Array(existingCount).fill({ name: 'Zine' });

  expect(buildPlan([{}, {}], { existingProducts }).blocker).toBe(expectedBlocker);
});
