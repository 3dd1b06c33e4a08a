import { exceeds, peakSince } from '@/lib/estimate';
import { toIso } from '@/lib/format/instants';
import type { ActiveNight, Body, EndedNight, NightLog } from '@/types/records';
import { nightIntake } from './carryOver';
import { isStale, latestEndMs, stampAfter, startMsOf } from './clock';
import { isEnded } from './logs';

function peakOf(logs: readonly NightLog[], log: NightLog, body: Body): number {
  return peakSince(nightIntake(logs, log), body, startMsOf(log.night));
}

/** A stale night ends 24 hours after its start, however late that is noticed. */
export function finishNight(
  recent: readonly NightLog[],
  log: NightLog<ActiveNight>,
  { weightKg, sex, eliminationRatePctPerH }: Body,
  nowMs: number,
): NightLog<EndedNight> {
  const body = { weightKg, sex, eliminationRatePctPerH };
  const night: EndedNight = {
    ...log.night,
    ...body,
    status: 'ended',
    endedAt: toIso(Math.min(nowMs, latestEndMs(log.night))),
    peakBacPct: peakOf(recent, log, body),
    autoEndNotice: isStale(log.night, nowMs) ? 'pending' : null,
    updatedAt: stampAfter(log.night.updatedAt, nowMs),
  };
  return { night, drinks: log.drinks };
}

/** The ended nights from `startAt` onward whose stored peak no longer holds, corrected. */
export function correctedPeaks(logs: readonly NightLog[], startAt: string): NightLog[] {
  return logs
    .filter(isEnded)
    .filter(({ night }) => night.startAt >= startAt)
    .flatMap((log) => {
      const peakBacPct = peakOf(logs, log, log.night);
      return peakBacPct === log.night.peakBacPct
        ? []
        : { night: { ...log.night, peakBacPct }, drinks: log.drinks };
    });
}

export function keptMaximum(night: EndedNight): boolean {
  return !exceeds(night.peakBacPct, night.maxBacPct);
}
