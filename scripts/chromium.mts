import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH` when it is set, and otherwise the first Chromium found on `PATH`. */
export function findChromiumExecutable(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) {
      throw new Error(`CHROMIUM_PATH must name an existing file, received ${CHROMIUM_PATH}`);
    }
    return CHROMIUM_PATH;
  }

  const directories = PATH.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
