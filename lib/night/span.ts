import { LONGEST_NIGHT_MS } from '@/constants/limits';
import { clamp } from '@/lib/math/range';
import { floorToMinute, stampAfter, toIso, toMs } from '@/lib/time/instants';
import type { Drink, IsoTime, Night, NightLog } from '@/types/records';
import { totalGrams } from './alcohol';

export function startMsOf(night: Night): number {
  return floorToMinute(toMs(night.startAt));
}

export function plannedEndMsOf(night: Night): number | null {
  return night.plannedEndAt === null ? null : toMs(night.plannedEndAt);
}

export function latestEndMs(night: Night): number {
  return startMsOf(night) + LONGEST_NIGHT_MS;
}

export function firstDrinkMs({ drinks }: NightLog): number | undefined {
  return drinks.length > 0 ? toMs(drinks[drinks.length - 1].consumedAt) : undefined;
}

export function lastDrinkMs({ drinks }: NightLog): number | undefined {
  return drinks.length > 0 ? toMs(drinks[0].consumedAt) : undefined;
}

/** The last moment that these nights are known to have reached: a start or a drink. */
export function lastEntryMs(logs: readonly NightLog[]): number {
  return Math.max(...logs.map((log) => lastDrinkMs(log) ?? startMsOf(log.night)));
}

function newestFirst(a: Drink, b: Drink): number {
  return a.consumedAt + a.createdAt > b.consumedAt + b.createdAt ? -1 : 1;
}

/** The night with these drinks, stretched to hold them but never past its longest. */
export function holding(night: Night, drinks: Drink[], previousStartAt?: IsoTime): NightLog {
  const log = {
    night: { ...night, drinkCount: drinks.length, totalGrams: totalGrams(drinks) },
    drinks: [...drinks].sort(newestFirst),
  };
  const stretched = log.night;
  const firstMs = firstDrinkMs(log) ?? Infinity;
  if (firstMs < startMsOf(night)) stretched.startAt = stampAfter(previousStartAt, firstMs);

  const limitMs = latestEndMs(stretched);
  if ((plannedEndMsOf(night) ?? 0) > limitMs) stretched.plannedEndAt = toIso(limitMs);
  if (stretched.status === 'ended') {
    stretched.endedAt = toIso(clamp(toMs(stretched.endedAt), lastEntryMs([log]), limitMs));
  }
  return log;
}
