const MAX_BYTECODE_BYTES = 6_000_000;
const RELEASE_ENTRY_PATH = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|e2e|scripts)\/|^\/src\/.*\.test\.tsx?$/;

export type Bundle = {
  platform: string;
  bytecodeBytes: number;
  /** The source map's `sources`, in which `/` is the repository root. */
  sourcePaths: readonly string[];
};

export function formatMegabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

/** Returns one message for each release requirement that `bundle` violates. */
export function checkBundle({ platform, bytecodeBytes, sourcePaths }: Bundle): string[] {
  const violations = sourcePaths
    .filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map((sourcePath) => `The ${platform} bundle contains the development file ${sourcePath}`);

  // Without this, a change in the format of the paths would let every development file pass.
  if (!sourcePaths.includes(RELEASE_ENTRY_PATH)) {
    violations.push(
      `The ${platform} source map does not list the entry point ${RELEASE_ENTRY_PATH}`,
    );
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(
      `The ${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${bytecodeBytes}`,
    );
  }
  return violations;
}
