import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH` when it is set, and otherwise the first Chromium found on `PATH`. */
export function findChromiumExecutable(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) {
      throw new Error(`CHROMIUM_PATH must name an existing file, received ${configuredPath}`);
    }
    return configuredPath;
  }

  const searchPath: string = process.env.PATH ?? '';
  const directories = searchPath.split(path.delimiter);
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
