import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of `process.env`. Only the real one changes the engine's time zone.
const realEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const originalTimeZone = realEnvironment.TZ;

/** Throws if the time zone did not change. Call `restoreTimeZone` in `afterEach`. */
export function setTimeZone(timeZone: string) {
  realEnvironment.TZ = timeZone;
  const actualTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (actualTimeZone !== timeZone)
    throw new Error(`timeZone must become "${timeZone}", but it is "${actualTimeZone}"`);
}

export function restoreTimeZone() {
  if (originalTimeZone === undefined) delete realEnvironment.TZ;
  else realEnvironment.TZ = originalTimeZone;
}
