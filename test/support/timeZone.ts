import { afterAll, beforeAll } from '@jest/globals';
import { runInThisContext } from 'node:vm';

/** Runs the enclosing `describe` in a time zone. */
export function inTimeZone(zone) {
  // Jest hands tests a copy of process.env, and only the real one moves Date.
  const env = runInThisContext('process.env');
  const before = env.TZ;
  beforeAll(() => {
    env.TZ = zone;
    if (Intl.DateTimeFormat().resolvedOptions().timeZone !== zone) throw new Error(`Could not enter ${zone}`);
  });
  afterAll(() => {
    if (before === undefined) delete env.TZ;
    else env.TZ = before;
  });
}
