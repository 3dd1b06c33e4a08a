import {
  estimateNight,
  exceeds,
  VERY_HIGH_PCT,
  whatIf,
  type Intake,
  type NightEstimate,
} from '@/lib/estimate';
import { toMs } from '@/lib/format/instants';
import { toThousandths } from '@/lib/format/numbers';
import type { Body, Drink, NightLog, Preferences } from '@/types/records';
import { carriedOverPct, logsBefore, nightIntake } from './carryOver';
import { lastEntryMs, plannedEndMsOf, startMsOf } from './clock';

/** A night with everything derived from it. Never stored. */
export interface Forecast extends NightLog {
  estimate: NightEstimate;
  body: Body;
  intake: Intake[];
  carriedPct: number;
}

function bodyFor({ night }: NightLog, profile: Body): Body {
  const { weightKg, sex, eliminationRatePctPerH } = night.status === 'ended' ? night : profile;
  return { weightKg, sex, eliminationRatePctPerH };
}

export function forecastNight(
  logs: readonly NightLog[],
  log: NightLog,
  profile: Preferences,
  nowMs: number,
): Forecast {
  const { night } = log;
  const body = bodyFor(log, profile);
  const intake = nightIntake(logs, log);
  const startMs = startMsOf(night);
  // A past night is seen from its last drink, so its chart does not depend on today's clock.
  const seenFrom =
    night.status === 'active'
      ? { stepsFromMs: toMs(night.updatedAt), nowMs }
      : { stepsFromMs: startMs, nowMs: lastEntryMs([log]) };
  const estimate = estimateNight({
    ...body,
    ...seenFrom,
    drinks: intake,
    standardDrinkGrams: profile.standardDrinkGrams,
    maxBacPct: night.maxBacPct,
    startMs,
    plannedEndMs: plannedEndMsOf(night),
  });
  const carriedPct = carriedOverPct(logsBefore(logs, night), body, startMs);
  return { ...log, estimate, body, intake, carriedPct };
}

/** The time that the user is waiting for, if there is a wait. */
export function awaitedFitMs({ guidance: { state, nextFitAt } }: NightEstimate): number | null {
  return state === 'fits' || nextFitAt === null ? null : toMs(nextFitAt);
}

/** Whether the estimate is, or is going to be, high enough to need the emergency line. */
export function isVeryHigh({ comingPeak, guidance }: NightEstimate): boolean {
  return !exceeds(VERY_HIGH_PCT, comingPeak?.bacPct ?? guidance.currentBacPct);
}

/** Gives the peak that a drink would lead to, in place of `replaced` if that is being edited. */
export function previewPeak(forecast: Forecast, replaced?: Drink): (added: Intake) => number {
  const replacedIndex = forecast.intake.findIndex(
    ({ atMs, grams }) => grams === replaced?.gramsAlcohol && atMs === toMs(replaced.consumedAt),
  );
  const others = forecast.intake.filter((_, index) => index !== replacedIndex);
  return whatIf(others, forecast.body);
}

/** Rounds for display, but never down onto a limit that the value is above. */
export function shownAgainst(bacPct: number, limitPct: number): number {
  const floor = exceeds(bacPct, limitPct) ? toThousandths(limitPct) + 1 : 0;
  return Math.max(toThousandths(bacPct), floor) / 1000;
}
