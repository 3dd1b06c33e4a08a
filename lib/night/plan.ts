import { LONGEST_NIGHT_MS } from '@/constants/time';
import { clockTimeOf, floorToMinute, nextOccurrence, toIso, toMs } from '@/lib/format/instants';
import { within, type Range } from '@/lib/format/units';
import type { ActiveNight, IsoTime, Night, NightLog } from '@/types/records';
import { lastEntryMs, plannedEndMsOf, stampAfter, startMsOf } from './clock';
import { EARLIEST_START_MS } from './limits';
import { activeLog, isEnded } from './logs';
import { checkRanges, refuseUnless } from './refusal';

export interface Plan {
  maxBacPct: number;
  /** Null means now. */
  startMs: number | null;
  /** Null means open-ended. */
  plannedEndMs: number | null;
}

export type EndProblem = 'end_passed' | 'end_too_late';

export const DEFAULT_PLAN: Plan = { maxBacPct: 0.05, startMs: null, plannedEndMs: null };

/** A past night's plan, for tonight. A maximum raised mid-night is not offered again. */
export function planLike(night: Night, nowMs: number): Plan {
  const endMs = plannedEndMsOf(night);
  return {
    maxBacPct: Math.min(night.maxBacPct, night.firstMaxBacPct),
    startMs: null,
    plannedEndMs: endMs === null ? null : nextOccurrence(clockTimeOf(endMs), nowMs),
  };
}

export function planOf(night: ActiveNight): Plan {
  const { maxBacPct } = night;
  return { maxBacPct, startMs: startMsOf(night), plannedEndMs: plannedEndMsOf(night) };
}

/** When a new night, or the active one, may start. */
export function startRange(recent: readonly NightLog[], nowMs: number): Range {
  const active = activeLog(recent);
  const allowedMs = Math.max(nowMs - EARLIEST_START_MS, lastEntryMs(recent.filter(isEnded)));
  const firstDrink = active?.drinks.at(-1);
  return {
    min: floorToMinute(active ? Math.min(allowedMs, startMsOf(active.night)) : allowedMs),
    max: floorToMinute(firstDrink ? toMs(firstDrink.consumedAt) : nowMs),
  };
}

/** An end that has passed may stay as it is, so that the rest of the plan can still be edited. */
export function endProblem(plan: Plan, nowMs: number, current?: ActiveNight): EndProblem | null {
  if (plan.plannedEndMs === null) return null;
  const endMs = floorToMinute(plan.plannedEndMs);
  const startMs = floorToMinute(plan.startMs ?? nowMs);
  const unchanged = current !== undefined && endMs === plannedEndMsOf(current);
  if (!(endMs > (unchanged ? startMs : nowMs))) return 'end_passed';
  return endMs > startMs + LONGEST_NIGHT_MS ? 'end_too_late' : null;
}

function plannedFields(
  recent: readonly NightLog[],
  plan: Plan,
  nowMs: number,
): { maxBacPct: number; startAt: IsoTime; plannedEndAt: IsoTime | null } {
  const startMs = floorToMinute(plan.startMs ?? nowMs);
  checkRanges({ maxBacPct: plan.maxBacPct });
  refuseUnless(within(startMs, startRange(recent, nowMs)), 'time_out_of_range');
  refuseUnless(!endProblem(plan, nowMs, activeLog(recent)?.night), 'time_out_of_range');
  return {
    maxBacPct: plan.maxBacPct,
    // Two nights may begin in the same minute, and the second must still carry the first.
    startAt: stampAfter(recent.findLast(isEnded)?.night.startAt, startMs),
    plannedEndAt: plan.plannedEndMs === null ? null : toIso(floorToMinute(plan.plannedEndMs)),
  };
}

export function beginNight(
  recent: readonly NightLog[],
  plan: Plan,
  id: string,
  nowMs: number,
): ActiveNight {
  refuseUnless(!activeLog(recent), 'night_already_active');
  return {
    id,
    status: 'active',
    ...plannedFields(recent, plan, nowMs),
    firstMaxBacPct: plan.maxBacPct,
    maxRaisedAt: null,
    createdAt: toIso(nowMs),
    updatedAt: toIso(nowMs),
  };
}

export function replan(recent: readonly NightLog[], plan: Plan, nowMs: number): NightLog {
  const active = activeLog(recent);
  refuseUnless(active, 'no_longer_there');
  const { night, drinks } = active;
  const updatedAt = stampAfter(night.updatedAt, nowMs);
  const maxRaisedAt = plan.maxBacPct > night.maxBacPct ? updatedAt : night.maxRaisedAt;
  return {
    night: { ...night, ...plannedFields(recent, plan, nowMs), maxRaisedAt, updatedAt },
    drinks,
  };
}
