/**
 * Returns the shortest import chain from `importedFile` back to `importingFile`, both included, or
 * undefined when that import is not part of a cycle.
 */
export function findImportCycle(
  importingFile: string,
  importedFile: string,
  listImportedFiles: (file: string) => readonly string[],
): string[] | undefined {
  // Breadth-first search: iterating a Map also visits the entries that are added during the loop.
  const chainByFile = new Map([[importedFile, [importedFile]]]);
  for (const [file, chain] of chainByFile) {
    if (file === importingFile) return chain;
    for (const nextFile of listImportedFiles(file)) {
      if (!chainByFile.has(nextFile)) chainByFile.set(nextFile, [...chain, nextFile]);
    }
  }
  return undefined;
}
