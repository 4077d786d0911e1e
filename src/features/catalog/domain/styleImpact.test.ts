import { FINISHER_ENTRY, insertStyle, LIBRARY_JAB_ENTRY } from '@tests/support/customRecords';
import { createTestDatabase } from '@tests/support/testDatabase';

import { readCatalog } from '../repositories/catalogRepository';
import { describeStyleImpact, matchCombinationEntries } from './styleImpact';

test.each([
  ['no entry', [LIBRARY_JAB_ENTRY], "None of your styles uses it. This can't be undone."],
  [
    'one of two entries',
    [LIBRARY_JAB_ENTRY, FINISHER_ENTRY],
    'It will be removed from “Fight camp”.',
  ],
  [
    'the only entry',
    [FINISHER_ENTRY],
    'It will be removed from “Fight camp”. “Fight camp” will be empty until you add something.',
  ],
])('the message for a delete that removes %s of a style', async (_title, entries, expected) => {
  const database = await createTestDatabase();
  insertStyle(database, { entries });

  expect(describeStyleImpact(readCatalog(database), matchCombinationEntries('finisher'))).toBe(
    expected,
  );
});
