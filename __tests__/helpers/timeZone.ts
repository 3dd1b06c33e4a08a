import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process`. Only the real one changes what `Date` does.
const realProcess = runInThisContext('process');

export function setTimeZone(zone) {
  realProcess.env.TZ = zone;
}

setTimeZone('UTC');
afterEach(() => setTimeZone('UTC'));
