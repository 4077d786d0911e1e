import { insertGroup } from '@tests/support/customRecords';
import { createTestDatabase } from '@tests/support/testDatabase';

import { readCatalog } from '../repositories/catalogRepository';
import { resolveCalloutGroup } from './catalogLookup';

test.each([
  [null, true, 'standard_names'],
  ['number_codes', false, 'number_codes'],
  ['gym-group', true, 'gym-group'],
  ['gym-group', false, 'standard_names'],
  ['deleted-group', true, 'standard_names'],
])('groupId %s with hasPro %s resolves to %s', async (groupId, hasPro, expected) => {
  const database = await createTestDatabase();
  insertGroup(database);

  expect(resolveCalloutGroup(readCatalog(database), groupId, hasPro).id).toBe(expected);
});
