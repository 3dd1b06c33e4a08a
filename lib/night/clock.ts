import { LONGEST_NIGHT_MS } from '@/constants/time';
import { floorToMinute, toIso, toMs } from '@/lib/format/instants';
import type { IsoTime, Night, NightLog } from '@/types/records';
import { activeLog } from './logs';

/** The last moment that these nights are known to have reached: a start or a drink. */
export function lastEntryMs(logs: readonly NightLog[]): number {
  const entries = logs.map(({ night, drinks }) => drinks[0]?.consumedAt ?? night.startAt);
  return Math.max(...entries.map(toMs));
}

/**
 * "Now", never earlier than what is already logged. A clock set back would otherwise turn a wait
 * into green, or begin a night before the one whose alcohol it should carry.
 */
export function trustedNowMs(recent: readonly NightLog[], clockMs: number): number {
  const active = activeLog(recent);
  return Math.max(clockMs, lastEntryMs(recent), active ? toMs(active.night.updatedAt) : clockMs);
}

/** Now, but strictly after `previous`, so that stored times also give the order of events. */
export function stampAfter(previous: IsoTime | undefined, nowMs: number): IsoTime {
  return toIso(previous ? Math.max(nowMs, toMs(previous) + 1) : nowMs);
}

export function startMsOf(night: Night): number {
  return floorToMinute(toMs(night.startAt));
}

export function plannedEndMsOf(night: Night): number | null {
  return night.plannedEndAt === null ? null : toMs(night.plannedEndAt);
}

export function latestEndMs(night: Night): number {
  return startMsOf(night) + LONGEST_NIGHT_MS;
}

export function isStale(night: Night, nowMs: number): boolean {
  return nowMs >= latestEndMs(night);
}
