import { PAST_NIGHT_YEARS } from '@/constants/limits';
import { DAY_MS } from '@/constants/time';
import { within } from '@/lib/math/range';
import { floorToMinute, toIso } from '@/lib/time/instants';
import type { Range } from '@/types/range';
import type { Body, NightLog } from '@/types/records';
import { finishNight } from './ending';
import { isActive } from './logs';
import { emptyNight } from './plan';
import { checkRanges, Refusal, refuseUnless } from './refusal';
import { lastEntryMs, startMsOf } from './span';

export interface PastPlan {
  startMs: number;
  maxBacPct: number;
}

export function pastStartRange(nowMs: number): Range {
  return { min: nowMs - PAST_NIGHT_YEARS * 366 * DAY_MS, max: nowMs };
}

/** Whether a night from `startMs` would begin inside this one. */
function isInTheWay(log: NightLog, startMs: number): boolean {
  const ownStartMs = startMsOf(log.night);
  const lastsUntilMs = isActive(log) ? Infinity : lastEntryMs([log]);
  return startMs === ownStartMs || (startMs > ownStartMs && startMs < lastsUntilMs);
}

/** An ended night with no drinks yet, among `logs`. Its drinks will stretch it. */
export function makePastNight(
  logs: readonly NightLog[],
  { maxBacPct, ...plan }: PastPlan,
  body: Body,
  id: string,
  nowMs: number,
): NightLog {
  const startMs = floorToMinute(plan.startMs);
  checkRanges({ maxBacPct });
  refuseUnless(within(startMs, pastStartRange(nowMs)), 'time_out_of_range');
  const inTheWay = logs.findLast((log) => isInTheWay(log, startMs));
  if (inTheWay) throw new Refusal('night_in_the_way', inTheWay.night);

  const begun = emptyNight({ id, maxBacPct, startAt: toIso(startMs), plannedEndAt: null }, nowMs);
  const { night, drinks } = finishNight(begun, body, startMs);
  return { night: { ...night, updatedAt: night.createdAt }, drinks };
}
