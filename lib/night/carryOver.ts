import { CARRY_OVER_MS, LONGEST_NIGHT_MS } from '@/constants/limits';
import { levelAt, stillCounting, type Intake, type Level } from '@/lib/estimate';
import { exceeds } from '@/lib/math/exceeds';
import { toMs } from '@/lib/time/instants';
import type { Body, Drink, NightLog } from '@/types/records';

/** Nights whose starts are further apart than this cannot carry into one another. */
export const CARRY_REACH_MS = CARRY_OVER_MS + LONGEST_NIGHT_MS;

// A night's drinks count toward two weeks of others, and reading their times is most of the cost.
const knownIntake = new WeakMap<Drink[], Intake[]>();

function storedIntake(drinks: Drink[]): Intake[] {
  const intake =
    knownIntake.get(drinks) ??
    drinks.map((drink) => ({ atMs: toMs(drink.consumedAt), grams: drink.gramsAlcohol })).reverse();
  knownIntake.set(drinks, intake);
  return intake;
}

/** A drink stamped later than now counts as now. */
export function intakeOf({ drinks }: NightLog, nowMs = Infinity): Intake[] {
  const intake = storedIntake(drinks);
  return (intake.at(-1)?.atMs ?? nowMs) <= nowMs
    ? intake
    : intake.map(({ atMs, grams }) => ({ atMs: Math.min(atMs, nowMs), grams }));
}

/** The drinks of `earlier` nights that count toward one that starts at `startMs`. */
export function carriedIntake(
  earlier: readonly NightLog[],
  body: Body,
  startMs: number,
  nowMs = Infinity,
): Intake[] {
  const intake = earlier.flatMap((log) => intakeOf(log, nowMs));
  const inReach = intake.filter(({ atMs }) => atMs >= startMs - CARRY_OVER_MS);
  return stillCounting(inReach, body, startMs);
}

/** The estimate from these drinks at `atMs`, or null if nothing is left or on its way. */
export function leftOf(drinks: readonly Intake[], body: Body, atMs: number): Level | null {
  const level = levelAt(drinks, body, atMs);
  return exceeds(level.bacPct, 0) || level.comingPeak ? level : null;
}

/** What these nights leave now. */
export function leftOver(logs: readonly NightLog[], body: Body, nowMs: number): Level | null {
  return leftOf(carriedIntake(logs, body, nowMs, nowMs), body, nowMs);
}

/** Whether the estimate, now or ahead, would be lower without this night. */
export function countsNow(
  logs: readonly NightLog[],
  nightId: string,
  body: Body,
  nowMs: number,
): boolean {
  const highest = (counted: readonly NightLog[]): number => {
    const level = leftOver(counted, body, nowMs);
    return (level?.comingPeak ?? level)?.bacPct ?? 0;
  };
  return exceeds(highest(logs), highest(logs.filter(({ night }) => night.id !== nightId)));
}
