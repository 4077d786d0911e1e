import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of `process.env`. Only the real one changes the engine's time zone.
const realEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');

/** Applies until the next test starts. Throws if the time zone did not change. */
export function setTimeZone(timeZone: string) {
  realEnvironment.TZ = timeZone;
  const actualTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (actualTimeZone !== timeZone)
    throw new Error(`timeZone must become "${timeZone}", but it is "${actualTimeZone}"`);
}
