import { HOUR_MS } from '@/constants/time';
import { floorToMinute, toMs } from '@/lib/time/instants';
import type { NightLog } from '@/types/records';
import { intakeOf } from './carryOver';
import { startMsOf } from './span';

const QUIET_AFTER_MS = { drinking: 5 * HOUR_MS, empty: 12 * HOUR_MS };

/** A night that was probably never ended. "Fits now" at breakfast would be an invitation. */
export function isQuiet(log: NightLog, nowMs: number): boolean {
  const { night, drinks } = log;
  const signsOfLife = [
    startMsOf(night),
    floorToMinute(toMs(night.confirmedAt)),
    ...intakeOf(log).map(({ atMs }) => atMs),
  ].filter((ms) => ms <= nowMs);
  const quietAfterMs = QUIET_AFTER_MS[drinks.length > 0 ? 'drinking' : 'empty'];
  return signsOfLife.length > 0 && nowMs >= Math.max(...signsOfLife) + quietAfterMs;
}
