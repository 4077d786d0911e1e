import { createUniqueNameSchema, findAvailableName, nameSchema } from './names';

test('a name is trimmed and normalised to NFC', () => {
  expect(nameSchema.parse('  Cafe\u0301   kick ')).toBe('Caf\u00e9 kick');
});

test.each([
  ['only spaces', false, '   '],
  ['40 emoji', true, '🥊'.repeat(40)],
  ['41 letters', false, 'a'.repeat(41)],
])('the validity of a name of %s is %s', (_title, isValid, name) => {
  expect(nameSchema.safeParse(name).success).toBe(isValid);
});

test("another record's name is rejected in any letter case", () => {
  const schema = createUniqueNameSchema([{ id: 'a', name: 'Power' }], 'b');

  expect(schema.safeParse('POWER').success).toBe(false);
});

test('a record may keep its own name', () => {
  const schema = createUniqueNameSchema([{ id: 'a', name: 'Power' }], 'a');

  expect(schema.parse('Power')).toBe('Power');
});

test('a used name gets the first unused number', () => {
  expect(findAvailableName('Power', new Set(['power', 'power 2']))).toBe('Power 3');
});

test('a numbered name is shortened to 40 characters without splitting an emoji', () => {
  const name = '🥊'.repeat(40);

  expect(findAvailableName(name, new Set([name]))).toBe(`${'🥊'.repeat(38)} 2`);
});
