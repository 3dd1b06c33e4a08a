import { HOUR_MS } from '@/constants/time';
import type { Level } from '@/lib/estimate';
import { toIso } from '@/lib/time/instants';
import type { ActiveNight, Body, EndedNight, Night, NightLog } from '@/types/records';
import { leftOver } from './carryOver';
import { isEnded } from './logs';
import { holding, lastEntryMs, latestEndMs } from './span';
import { NOT_YET_JUDGED } from './verdict';

const MORNING_AFTER_MS = 18 * HOUR_MS;

export function bodyOf({ weightKg, sex, eliminationRatePctPerH }: Body): Body {
  return { weightKg, sex, eliminationRatePctPerH };
}

export function sameBody(a: Body, b: Body): boolean {
  return (
    a.weightKg === b.weightKg &&
    a.sex === b.sex &&
    a.eliminationRatePctPerH === b.eliminationRatePctPerH
  );
}

export function isStale(night: Night, nowMs: number): boolean {
  return nowMs >= latestEndMs(night);
}

/** A stale night ends at its longest, however late that is noticed. */
export function finishNight({ night, drinks }: NightLog, body: Body, nowMs: number): NightLog {
  const ended: EndedNight = {
    ...night,
    ...bodyOf(body),
    ...NOT_YET_JUDGED,
    status: 'ended',
    endedAt: toIso(nowMs),
    autoEndNotice: isStale(night, nowMs) ? 'pending' : null,
    updatedAt: toIso(nowMs),
  };
  return holding(ended, drinks);
}

/** The night without all that ending adds. */
export function asActive(night: Omit<EndedNight, 'status'>): ActiveNight {
  const { weightKg, sex, eliminationRatePctPerH, endedAt, autoEndNotice, ...judged } = night;
  const { peakBacPct, peakCarriedIn, minutesAboveMax, judgedMaxBacPct, ...planned } = judged;
  return { ...planned, status: 'active' };
}

export function resumableLog(
  logs: readonly NightLog[],
  nowMs: number,
): NightLog<EndedNight> | undefined {
  const last = logs.at(-1);
  return isEnded(last) && !isStale(last.night, nowMs) ? last : undefined;
}

export interface MorningAfter {
  night: EndedNight;
  level: Level;
  canResume: boolean;
}

/** The last night, for as long as Tonight still speaks of it. */
export function morningAfter(
  logs: readonly NightLog[],
  body: Body,
  nowMs: number,
): MorningAfter | null {
  const last = logs.at(-1);
  if (!isEnded(last)) return null;
  const left = leftOver(logs, body, nowMs);
  const recently = nowMs < lastEntryMs([last]) + MORNING_AFTER_MS;
  if (!left && !recently) return null;
  const level = left ?? { bacPct: 0, comingPeak: null };
  return { night: last.night, level, canResume: resumableLog(logs, nowMs) === last };
}
