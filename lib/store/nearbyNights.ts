import { LONGEST_NIGHT_MS } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import { CARRY_REACH_MS } from '@/lib/night/carryOver';
import { activeLog, findLog } from '@/lib/night/logs';
import { refuseUnless } from '@/lib/night/refusal';
import { startMsOf } from '@/lib/night/span';
import type { Reader } from '@/lib/storage/types';
import { toIso } from '@/lib/time/instants';
import type { NightLog } from '@/types/records';
import type { ActionContext } from './action';

/** The nights that start from `fromMs` to `untilMs`, after those that can carry into them. */
export function loadWithEarlier(
  reader: Reader,
  fromMs: number,
  untilMs = fromMs + LONGEST_NIGHT_MS,
): Promise<NightLog[]> {
  return reader.loadLogs({
    from: toIso(fromMs - CARRY_REACH_MS),
    before: toIso(untilMs + MINUTE_MS),
  });
}

/** A night among those that carry into it or limit its times. Empty if it is gone. */
export async function loadAround(reader: Reader, nightId: string): Promise<NightLog[]> {
  const night = await reader.loadNight(nightId);
  return night ? loadWithEarlier(reader, startMsOf(night)) : [];
}

/** A night as it is stored now, and its neighbours. The active night needs no read. */
export async function locate(
  context: ActionContext,
  nightId: string,
): Promise<{ log: NightLog; logs: NightLog[] }> {
  const isTonight = activeLog(context.logs)?.night.id === nightId;
  const logs = isTonight ? context.logs : await loadAround(context.reader, nightId);
  const log = findLog(logs, nightId);
  refuseUnless(log, 'no_longer_there');
  return { log, logs };
}
