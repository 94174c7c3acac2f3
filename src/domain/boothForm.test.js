import {
  areDatesOrdered,
  buildBoothFormValues,
  buildNewMemberValues,
  hasDuplicateName,
  parseBoothFormValues,
} from './boothForm';

function buildValues(overrides) {
  return { ...buildBoothFormValues(null), name: 'A', ...overrides };
}

test('trims and normalizes the typed names', () => {
  const values = buildValues({
    name: ` ${'달빛'.normalize('NFD')}\u0000 `,
    eventName: 'Winter\nFair',
    members: [{ memberId: null, name: ' Mina ', sharePercent: '100' }],
  });

  const { details, members } = parseBoothFormValues(values);

  expect([details.name, details.eventName, members[0].name]).toEqual(['달빛', 'Winter Fair', 'Mina']);
});

test.each([
  ['40', 40],
  [' 40% ', 40],
  ['４０', 40],
  ['', 0],
])('parses the share %j as %d', (sharePercent, expectedPercent) => {
  const values = buildValues({ members: [{ memberId: null, name: 'Mina', sharePercent }] });

  expect(parseBoothFormValues(values).members[0].sharePercent).toBe(expectedPercent);
});

test.each([
  [[], '100'],
  [['40', '30'], '30'],
  [['80', '80'], '0'],
])('a member added after the shares %j starts with %s', (sharePercents, expectedPercent) => {
  const members = sharePercents.map((sharePercent) => ({ sharePercent }));

  expect(buildNewMemberValues(members).sharePercent).toBe(expectedPercent);
});

test('only the later of two names that differ in case and outer spaces is a duplicate', () => {
  const members = [{ name: 'Mina' }, { name: 'Jun' }, { name: ' mina ' }];

  expect(members.map((_member, index) => hasDuplicateName(members, index))).toEqual([false, false, true]);
});

test.each([
  ['2027-01-16', '2027-01-17', true],
  ['2027-01-16', '2027-01-16', true],
  ['2027-01-16', null, true],
  [null, '2027-01-16', true],
  ['2027-01-17', '2027-01-16', false],
])('areDatesOrdered for %s and %s is %s', (startDate, endDate, expectedResult) => {
  expect(areDatesOrdered({ startDate, endDate })).toBe(expectedResult);
});
