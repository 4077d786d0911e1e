import { selectNewNamedRecords } from './mergeRecords';

function mergeNames(incomingNames: string[], localNames: string[]) {
  return selectNewNamedRecords(
    incomingNames.map((name, index) => ({ id: `incoming-${index}`, name })),
    localNames.map((name, index) => ({ id: `local-${index}`, name })),
  ).map(({ name }) => name);
}

test('a name that conflicts in any letter case gets a number', () => {
  expect(mergeNames(['POWER'], ['Power'])).toEqual(['POWER 2']);
});

test('the second of two equal incoming names gets a number', () => {
  expect(mergeNames(['Power', 'Power'], [])).toEqual(['Power', 'Power 2']);
});

test('a name with no conflict stays when an earlier record is numbered', () => {
  expect(mergeNames(['Power', 'Power 2'], ['Power'])).toEqual(['Power 3', 'Power 2']);
});

test('a numbered name stays within 40 characters', () => {
  const name = 'a'.repeat(40);

  expect(mergeNames([name], [name])).toEqual([`${'a'.repeat(38)} 2`]);
});
