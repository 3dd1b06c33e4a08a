import { remainingPct, type Intake } from '@/lib/estimate';
import { floorToMinute, toMs } from '@/lib/format/instants';
import type { Body, Drink, Night, NightLog } from '@/types/records';
import { startMsOf } from './clock';
import { CARRY_OVER_MS } from './limits';

function intakeOf(drinks: readonly Drink[]): Intake[] {
  return drinks.map((drink) => ({ atMs: toMs(drink.consumedAt), grams: drink.gramsAlcohol }));
}

export function logsBefore(logs: readonly NightLog[], night: Night): NightLog[] {
  return logs.filter((log) => log.night.startAt < night.startAt);
}

function carriedIntake(earlier: readonly NightLog[], startMs: number): Intake[] {
  const fromMs = floorToMinute(startMs) - CARRY_OVER_MS;
  return intakeOf(earlier.flatMap(({ drinks }) => drinks)).filter(({ atMs }) => atMs >= fromMs);
}

/** Everything that counts toward a night: its own drinks, and those that earlier nights carry in. */
export function nightIntake(logs: readonly NightLog[], { night, drinks }: NightLog): Intake[] {
  return [...carriedIntake(logsBefore(logs, night), startMsOf(night)), ...intakeOf(drinks)];
}

/** What `earlier` nights leave for a night that starts at `startMs`. */
export function carriedOverPct(earlier: readonly NightLog[], body: Body, startMs: number): number {
  return remainingPct(carriedIntake(earlier, startMs), body, startMs);
}
