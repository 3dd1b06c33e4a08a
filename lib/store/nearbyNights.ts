import { MINUTE_MS } from '@/constants/time';
import { toIso } from '@/lib/format/instants';
import { startMsOf } from '@/lib/night/clock';
import { CARRY_REACH_MS } from '@/lib/night/limits';
import type { Storage } from '@/lib/storage/types';
import type { IsoTime, Night, NightLog } from '@/types/records';

function reachBack(night: Night): IsoTime {
  return toIso(startMsOf(night) - CARRY_REACH_MS);
}

/** `log`, last, after the nights that can carry into it. */
export async function withEarlier(storage: Storage, log: NightLog): Promise<NightLog[]> {
  const earlier = await storage.loadLogs({ from: reachBack(log.night), before: log.night.startAt });
  // A night whose start is being moved later would find its own stored row.
  return [...earlier.filter(({ night }) => night.id !== log.night.id), log];
}

/** The last night to start before `before`, or of all, after those that can carry into it. */
export async function loadUpTo(storage: Storage, before?: IsoTime): Promise<NightLog[]> {
  const [last] = await storage.loadLogs({ before, newest: 1 });
  return last ? withEarlier(storage, last) : [];
}

/** Enough to recompute the peak of `night`, and of every night that it carries into. */
export function loadAround(storage: Storage, night: Night): Promise<NightLog[]> {
  const before = toIso(startMsOf(night) + CARRY_REACH_MS + MINUTE_MS);
  return storage.loadLogs({ from: reachBack(night), before });
}
