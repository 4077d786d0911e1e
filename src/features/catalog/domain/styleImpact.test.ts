import { FINISHER_ENTRY, insertStyle, LIBRARY_JAB_ENTRY } from '@tests/support/customRecords';
import { createTestDatabase } from '@tests/support/testDatabase';

import { readCatalog } from '../repositories/catalogRepository';
import { describeStyleImpact, matchCombinationEntries } from './styleImpact';

test.each([
  [[LIBRARY_JAB_ENTRY], "None of your styles uses it. This can't be undone."],
  [[LIBRARY_JAB_ENTRY, FINISHER_ENTRY], 'It will be removed from “Fight camp”.'],
  [
    [FINISHER_ENTRY],
    'It will be removed from “Fight camp”. “Fight camp” will be empty until you add something.',
  ],
])('case %#: the message describes what the style loses', async (entries, expected) => {
  const database = await createTestDatabase();
  insertStyle(database, { entries });

  expect(describeStyleImpact(readCatalog(database), matchCombinationEntries('finisher'))).toBe(
    expected,
  );
});
