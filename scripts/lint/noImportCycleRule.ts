import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { Rule } from 'eslint';
import ts from 'typescript';

import { findImportCycle } from './importCycle.ts';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');

const COMPILER_OPTIONS: ts.CompilerOptions = {
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  paths: {
    '@/*': [path.join(PROJECT_DIRECTORY, 'src/*')],
    '@tests/*': [path.join(PROJECT_DIRECTORY, 'tests/*')],
  },
};
const PROJECT_SPECIFIER_PATTERN = /^(\.|@\/|@tests\/)/;

type ProjectImport = { file: string; sourceOffset: number };

/** Lists the project files that `sourceText` imports or re-exports, as values or as types. */
function parseProjectImports(importingFile: string, sourceText: string): ProjectImport[] {
  return ts
    .preProcessFile(sourceText)
    .importedFiles.filter(({ fileName }) => PROJECT_SPECIFIER_PATTERN.test(fileName))
    .flatMap(({ fileName, pos }) => {
      const { resolvedModule } = ts.resolveModuleName(
        fileName,
        importingFile,
        COMPILER_OPTIONS,
        ts.sys,
      );
      return resolvedModule
        ? [{ file: path.normalize(resolvedModule.resolvedFileName), sourceOffset: pos }]
        : [];
    });
}

// An editor keeps ESLint running, so an entry is valid only for one modification time.
const importCache = new Map<string, { modifiedAtMs: number; importedFiles: string[] }>();

function listImportedFiles(file: string): string[] {
  const modifiedAtMs = statSync(file, { throwIfNoEntry: false })?.mtimeMs;
  if (modifiedAtMs === undefined) return [];
  const cacheEntry = importCache.get(file);
  if (cacheEntry?.modifiedAtMs === modifiedAtMs) return cacheEntry.importedFiles;

  const projectImports = parseProjectImports(file, readFileSync(file, 'utf8'));
  const importedFiles = projectImports.map((projectImport) => projectImport.file);
  importCache.set(file, { modifiedAtMs, importedFiles });
  return importedFiles;
}

/** Replaces `import/no-cycle`, which ignores type-only imports and has no option to count them. */
export const noImportCycleRule: Rule.RuleModule = {
  meta: { type: 'problem', schema: [], messages: { cycle: 'Import cycle: {{chain}}' } },
  create: (context) => ({
    Program() {
      const { filename, sourceCode } = context;
      for (const { file, sourceOffset } of parseProjectImports(filename, sourceCode.text)) {
        const cycle = findImportCycle(filename, file, listImportedFiles);
        if (!cycle) continue;
        const chain = [filename, ...cycle]
          .map((cycleFile) => path.relative(PROJECT_DIRECTORY, cycleFile))
          .join(' -> ');
        context.report({
          loc: sourceCode.getLocFromIndex(sourceOffset),
          messageId: 'cycle',
          data: { chain },
        });
      }
    },
  }),
};
