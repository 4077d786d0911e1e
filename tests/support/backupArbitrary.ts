import fc from 'fast-check';

import type { Backup } from '@/features/backup/domain/backupFormat';
import { STANDARD_GROUP_ID, type Catalog } from '@/features/catalog';
import { DEFAULT_SESSION_CONFIG } from '@/features/session-setup';
import { nameSchema } from '@/shared/utils/names';

export type UserData = Omit<Backup, 'format' | 'version' | 'exportedAt'>;

const LIST_LENGTH = { maxLength: 4 };

const instant = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const name = fc
  .string({ unit: 'grapheme', minLength: 1, maxLength: 8 })
  .filter((text) => nameSchema.safeParse(text).success)
  .map((text) => nameSchema.parse(text));

const config = fc
  .record({
    mode: fc.constantFrom('shadow', 'bag', 'pads'),
    styleIds: fc.subarray(['beginner', 'muay_mat', 'deleted-style']),
    rounds: fc.integer({ min: 3, max: 20 }),
    restSec: fc.constantFrom(0, 15, 300),
    southpaw: fc.boolean(),
    excludedTechniqueIds: fc.subarray(['jab', 'check']),
  })
  .map((fields) => ({ ...DEFAULT_SESSION_CONFIG, ...fields }));

const session = fc.record({
  id: fc.uuid(),
  startedAt: instant,
  endedAt: instant,
  localDate: instant.map((text) => text.slice(0, 10)),
  status: fc.constantFrom('completed', 'stopped'),
  roundsCompleted: fc.nat(3),
  workSec: fc.nat(360),
  calloutCount: fc.nat(500),
  effort: fc.option(fc.integer({ min: 1, max: 5 })),
  note: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 40 }), fc.constant('"a",\r\n\\b')),
  styleNames: fc.array(name, LIST_LENGTH),
  config,
});

function createNamedRecords<Fields extends Record<string, fc.Arbitrary<unknown>>>(fields: Fields) {
  return fc.uniqueArray(fc.record({ id: fc.uuid(), name, createdAt: instant, ...fields }), {
    ...LIST_LENGTH,
    comparator: (first, second) =>
      first.id === second.id || first.name.toLowerCase() === second.name.toLowerCase(),
  });
}

/** Valid user data with every kind of record. Styles refer to the generated groups and combinations. */
export function createUserDataArbitrary(catalog: Catalog): fc.Arbitrary<UserData> {
  const techniqueId = fc.constantFrom(...catalog.techniques.keys());
  const standardNames = catalog.groups.get(STANDARD_GROUP_ID)?.techniqueNames;
  const step = fc.record(
    { techniqueId, sideOverride: fc.constantFrom('lead', 'rear') },
    { requiredKeys: ['techniqueId'] },
  );

  const referencedRecords = fc.record({
    sessions: fc.uniqueArray(session, { maxLength: 12, selector: ({ id }) => id }),
    groups: createNamedRecords({
      sourceGroupId: fc.option(fc.constant(STANDARD_GROUP_ID)),
      techniqueNames: name.map((jab) => ({ ...standardNames, jab })),
    }),
    combinations: createNamedRecords({ steps: fc.array(step, { minLength: 2, maxLength: 6 }) }),
  });

  return referencedRecords.chain(({ sessions, groups, combinations }) => {
    const groupId = fc.constantFrom(null, 'number_codes', ...groups.map(({ id }) => id));
    const combinationId = fc.constantFrom('one_two', ...combinations.map(({ id }) => id));
    const entryFields = { weight: fc.integer({ min: 1, max: 5 }), groupId };
    const entry = fc.oneof(
      fc.record({ refType: fc.constant('technique'), refId: techniqueId, ...entryFields }),
      fc.record({ refType: fc.constant('combination'), refId: combinationId, ...entryFields }),
    );
    const levelFields = fc.record({
      completedAt: instant,
      bestSessionId: fc.constantFrom(null, ...sessions.map(({ id }) => id)),
    });

    return fc
      .record({
        styles: createNamedRecords({
          updatedAt: instant,
          entries: fc.uniqueArray(entry, { ...LIST_LENGTH, selector: ({ refId }) => refId }),
        }),
        presets: createNamedRecords({ config }),
        lastConfig: fc.option(config),
        levels: fc
          .array(levelFields, { maxLength: 10 })
          .map((levels) => levels.map((fields, index) => ({ level: index + 1, ...fields }))),
        achievements: fc.uniqueArray(
          fc.record({
            id: fc.constantFrom('first_session', 'streak_7', 'hours_10'),
            unlockedAt: instant,
          }),
          { maxLength: 3, selector: ({ id }) => id },
        ),
        preferences: fc.record({
          voiceLang: fc.constantFrom('en', 'th-TH'),
          rateOffset: fc.constantFrom(-0.3, 0, 0.15),
          volume: fc.constantFrom(0, 0.7, 1),
          bell: fc.constantFrom('classic', 'triple', 'gong'),
          sideTerminology: fc.constantFrom('leadRear', 'leftRight'),
          calloutGroupId: groupId,
          readySec: fc.constantFrom(5, 10, 20, 30),
          audioMixMode: fc.constantFrom('mix', 'exclusive'),
        }),
      })
      .map((otherData) => ({ sessions, groups, combinations, ...otherData }));
  });
}
