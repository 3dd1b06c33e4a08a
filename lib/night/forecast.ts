import { LONGEST_NIGHT_MS } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import {
  estimateNight,
  type EstimateInput,
  type Intake,
  type Level,
  type NightEstimate,
} from '@/lib/estimate';
import { floorToMinute, toIso, toMs } from '@/lib/time/instants';
import type { NightLog, Preferences } from '@/types/records';
import { carriedIntake, intakeOf, leftOf } from './carryOver';
import { bodyOf } from './ending';
import { logsBefore } from './logs';
import { lastEntryMs, plannedEndMsOf, startMsOf } from './span';

/** A night with everything derived from it. Never stored. */
export interface Forecast extends NightLog {
  input: NightInput;
  estimate: NightEstimate;
}

interface NightInput extends EstimateInput {
  /** Those of the drinks that earlier nights hold. */
  carried: Intake[];
}

/** The same drinks must give the same time, so neither a plan edit nor an Undo moves the steps. */
function lastDrinkChangeMs({ drinks }: NightLog, nowMs: number): number | undefined {
  const nextMinute = toIso(floorToMinute(nowMs) + MINUTE_MS);
  const latest = drinks.reduce(
    (found, { updatedAt }) => (updatedAt > found && updatedAt < nextMinute ? updatedAt : found),
    '',
  );
  return latest ? toMs(latest) : undefined;
}

/** What the engine is told about `log`, one of `logs` or a night about to follow them. */
export function engineInput(
  logs: readonly NightLog[],
  log: NightLog,
  profile: Preferences,
  clockMs: number,
): NightInput {
  const { night } = log;
  const ended = night.status === 'ended';
  const body = bodyOf(ended ? night : profile);
  // A past night is seen from its last drink, so its chart does not depend on today's clock.
  const nowMs = ended ? lastEntryMs([log]) : clockMs;
  const latestMs = ended ? Infinity : nowMs;
  const startMs = Math.min(startMsOf(night), nowMs);
  const endMs = plannedEndMsOf(night);
  const carried = carriedIntake(logsBefore(logs, night), body, startMs, latestMs);
  return {
    ...body,
    carried,
    drinks: [...carried, ...intakeOf(log, latestMs)],
    standardDrinkGrams: profile.standardDrinkGrams,
    maxBacPct: night.maxBacPct,
    startMs,
    plannedEndMs: endMs === null ? null : Math.min(endMs, startMs + LONGEST_NIGHT_MS),
    stepsFromMs: lastDrinkChangeMs(log, nowMs) ?? startMs,
    nowMs,
  };
}

export function forecastNight(
  logs: readonly NightLog[],
  log: NightLog,
  profile: Preferences,
  nowMs: number,
): Forecast {
  const input = engineInput(logs, log, profile, nowMs);
  return { ...log, input, estimate: estimateNight(input) };
}

/** What earlier nights had left when this one began. */
export function carriedIn({ input }: Forecast): Level | null {
  return leftOf(input.carried, input, input.startMs);
}
