import { BACKDATE_HOURS, LONGEST_NIGHT_MS } from '@/constants/limits';
import { HOUR_MS } from '@/constants/time';
import { within } from '@/lib/math/range';
import { floorToMinute, stampAfter, toIso } from '@/lib/time/instants';
import { clockTimeOf } from '@/lib/time/localTime';
import { nextOccurrence } from '@/lib/time/occurrences';
import type { Range } from '@/types/range';
import type { ActiveNight, IsoTime, Night, NightLog } from '@/types/records';
import { loggingTimeMs } from './clock';
import { activeLog, isEnded } from './logs';
import { changeMaximum, maximumToReuse, onlyMaximum } from './maximum';
import { checkRanges, refuseUnless } from './refusal';
import { firstDrinkMs, lastDrinkMs, lastEntryMs, plannedEndMsOf, startMsOf } from './span';

export interface Plan {
  maxBacPct: number;
  /** Null means now. */
  startMs: number | null;
  /** Null means open-ended. */
  plannedEndMs: number | null;
}

export type EndProblem = 'end_too_early' | 'end_too_late';

export const DEFAULT_PLAN: Plan = { maxBacPct: 0.05, startMs: null, plannedEndMs: null };

/** An end time further off than this has just been missed, and is not meant for tomorrow. */
const FURTHEST_REUSED_END_MS = 12 * HOUR_MS;

/** A past night's plan, for tonight. */
export function planLike(night: Night, nowMs: number, zone: string): Plan {
  const lastEndMs = plannedEndMsOf(night);
  const endMs =
    lastEndMs === null ? Infinity : nextOccurrence(clockTimeOf(lastEndMs, zone), nowMs, zone);
  return {
    maxBacPct: maximumToReuse(night),
    startMs: null,
    plannedEndMs: endMs - nowMs > FURTHEST_REUSED_END_MS ? null : endMs,
  };
}

export function planOf(night: Night): Plan {
  const { maxBacPct } = night;
  return { maxBacPct, startMs: startMsOf(night), plannedEndMs: plannedEndMsOf(night) };
}

/** How far back tonight can reach, after the `earlier` nights. */
export function earliestTonightMs(
  earlier: readonly NightLog[],
  tonight: NightLog | undefined,
  nowMs: number,
): number {
  const backdatedMs = Math.max(
    floorToMinute(nowMs) - BACKDATE_HOURS * HOUR_MS,
    ((tonight && lastDrinkMs(tonight)) ?? -Infinity) - LONGEST_NIGHT_MS,
  );
  const startMs = tonight ? startMsOf(tonight.night) : Infinity;
  return Math.max(lastEntryMs(earlier), Math.min(startMs, backdatedMs));
}

/** When a new night, or the active one, may start. The active one's start may always stay. */
export function startRange(logs: readonly NightLog[], nowMs: number): Range {
  const active = activeLog(logs);
  const min = earliestTonightMs(logs.filter(isEnded), active, nowMs);
  const max = floorToMinute(nowMs);
  if (!active) return { min, max };
  const startMs = startMsOf(active.night);
  return {
    min: Math.min(startMs, min),
    max: Math.max(startMs, Math.min(max, firstDrinkMs(active) ?? max)),
  };
}

/** An end that has passed may stay as it is, so that the rest of the plan can still be edited. */
export function endProblem(plan: Plan, nowMs: number, current?: Night): EndProblem | null {
  if (plan.plannedEndMs === null) return null;
  const endMs = floorToMinute(plan.plannedEndMs);
  const startMs = floorToMinute(plan.startMs ?? nowMs);
  const unchanged = current !== undefined && endMs === plannedEndMsOf(current);
  if (!(endMs > (unchanged ? Math.min(startMs, nowMs) : nowMs))) return 'end_too_early';
  return endMs > startMs + LONGEST_NIGHT_MS ? 'end_too_late' : null;
}

/** Two nights may begin in the same minute, and the second must still carry the first. */
function startAfter(earlier: readonly NightLog[], startMs: number | null, nowMs: number): IsoTime {
  const minuteMs = floorToMinute(startMs ?? loggingTimeMs(earlier, nowMs));
  return stampAfter(earlier.at(-1)?.night.startAt, minuteMs);
}

function checkedTimes(
  logs: readonly NightLog[],
  plan: Plan,
  nowMs: number,
): Pick<Night, 'startAt' | 'plannedEndAt'> {
  const { maxBacPct, startMs, plannedEndMs } = plan;
  const mayStart = startMs === null || within(floorToMinute(startMs), startRange(logs, nowMs));
  checkRanges({ maxBacPct });
  refuseUnless(mayStart && !endProblem(plan, nowMs, activeLog(logs)?.night), 'time_out_of_range');
  return {
    startAt: startAfter(logs.filter(isEnded), startMs, nowMs),
    plannedEndAt: plannedEndMs === null ? null : toIso(floorToMinute(plannedEndMs)),
  };
}

export function emptyNight(
  { maxBacPct, ...fields }: Pick<Night, 'id' | 'maxBacPct' | 'startAt' | 'plannedEndAt'>,
  nowMs: number,
): NightLog<ActiveNight> {
  const now = toIso(nowMs);
  const night: ActiveNight = {
    ...fields,
    ...onlyMaximum(maxBacPct),
    status: 'active',
    drinkCount: 0,
    totalGrams: 0,
    confirmedAt: now,
    createdAt: now,
    updatedAt: now,
  };
  return { night, drinks: [] };
}

export function beginNight(
  logs: readonly NightLog[],
  plan: Plan,
  id: string,
  nowMs: number,
): NightLog {
  refuseUnless(!activeLog(logs), 'night_already_active');
  return emptyNight({ id, maxBacPct: plan.maxBacPct, ...checkedTimes(logs, plan, nowMs) }, nowMs);
}

/** The night that a drink starts, with no plan made, when `previous` is over. */
export function nightAfter(
  logs: readonly NightLog[],
  previous: Night,
  id: string,
  nowMs: number,
): NightLog {
  const startAt = startAfter(logs, null, nowMs);
  return emptyNight(
    { id, maxBacPct: maximumToReuse(previous), startAt, plannedEndAt: null },
    nowMs,
  );
}

/** The active night with this plan, or the very same log if the plan is as it was. */
export function replan(logs: readonly NightLog[], plan: Plan, nowMs: number): NightLog {
  const active = activeLog(logs);
  refuseUnless(active, 'no_longer_there');
  const was = planOf(active.night);
  if ((Object.keys(was) as (keyof Plan)[]).every((key) => plan[key] === was[key])) return active;

  const night = {
    ...active.night,
    ...checkedTimes(logs, { ...plan, startMs: plan.startMs ?? nowMs }, nowMs),
    ...changeMaximum(active, plan.maxBacPct, nowMs),
    confirmedAt: toIso(nowMs),
    updatedAt: toIso(nowMs),
  };
  return { night, drinks: active.drinks };
}
