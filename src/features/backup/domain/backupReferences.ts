import type { Catalog, CustomGroup, CustomStyle } from '@/features/catalog';

import { RECORD_NOUNS, type Backup } from './backupFormat';

function findIdProblems(backup: Backup, catalog: Catalog): string[] {
  const problems: string[] = [];
  for (const kind of ['sessions', 'presets', 'groups', 'combinations', 'styles'] as const) {
    const seenIds = new Set<string>();
    for (const { id } of backup[kind]) {
      if (seenIds.has(id)) problems.push(`Two ${RECORD_NOUNS[kind]}s have the id “${id}”.`);
      seenIds.add(id);
      const isBuiltInId =
        kind !== 'sessions' && kind !== 'presets' && catalog[kind].get(id)?.builtIn;
      if (isBuiltInId) problems.push(`The id “${id}” belongs to a built-in ${RECORD_NOUNS[kind]}.`);
    }
  }
  return problems;
}

function findGroupProblems({ name, techniqueNames }: CustomGroup, catalog: Catalog): string[] {
  const unknownIds = Object.keys(techniqueNames).filter((id) => !catalog.techniques.has(id));
  const missingIds = [...catalog.techniques.keys()].filter(
    (id) => techniqueNames[id] === undefined,
  );
  return [
    ...unknownIds.map((id) => `The group “${name}” names a technique that doesn't exist: “${id}”.`),
    ...missingIds.map((id) => `The group “${name}” has no name for the technique “${id}”.`),
  ];
}

type KnownIds = Record<'technique' | 'combination' | 'group', ReadonlySet<string>>;

function findStyleProblems({ name, entries }: CustomStyle, knownIds: KnownIds): string[] {
  return entries.flatMap(({ refType, refId, groupId }) => {
    if (!knownIds[refType].has(refId))
      return [`The style “${name}” uses a ${refType} that doesn't exist: “${refId}”.`];
    if (groupId !== null && !knownIds.group.has(groupId))
      return [`The style “${name}” uses a group that doesn't exist: “${groupId}”.`];
    return [];
  });
}

/**
 * Describes the first repeated id or dangling reference in `backup`, or returns null. A session or
 * a preset may name a deleted style, so their configs are not checked.
 */
export function findReferenceProblem(backup: Backup, catalog: Catalog): string | null {
  const knownIds: KnownIds = {
    technique: new Set(catalog.techniques.keys()),
    combination: new Set([
      ...catalog.combinations.keys(),
      ...backup.combinations.map(({ id }) => id),
    ]),
    group: new Set([...catalog.groups.keys(), ...backup.groups.map(({ id }) => id)]),
  };
  const stepProblems = backup.combinations.flatMap(({ name, steps }) =>
    steps
      .filter(({ techniqueId }) => !knownIds.technique.has(techniqueId))
      .map(
        ({ techniqueId }) =>
          `The combination “${name}” has a step that doesn't exist: “${techniqueId}”.`,
      ),
  );
  const problems = [
    ...findIdProblems(backup, catalog),
    ...backup.groups.flatMap((group) => findGroupProblems(group, catalog)),
    ...stepProblems,
    ...backup.styles.flatMap((style) => findStyleProblems(style, knownIds)),
  ];
  return problems[0] ?? null;
}
