import type { TimeMeaning } from '@/lib/format/parseClockTime';
import { within } from '@/lib/math/range';
import { dayOf, instantOn } from '@/lib/time/localTime';
import { nearestOccurrence, nextOccurrence } from '@/lib/time/occurrences';
import type { Range } from '@/types/range';
import type { Placement } from './placement';
import { firstDrinkMs, lastEntryMs } from './span';

/** The latest such time. If that is too far back, the nearest, which may not have come yet. */
export function timeTonight(range: Range, nowMs: number, zone: string): TimeMeaning {
  return {
    nearMs: nowMs,
    allows: (ms) => within(ms, range),
    resolve: (time) => nearestOccurrence(time, { min: range.min, max: nowMs }, zone),
  };
}

export function timeOfDrink(placement: Placement, nowMs: number, zone: string): TimeMeaning {
  const { occasion, log, range } = placement;
  if (occasion !== 'forgotten') return timeTonight(range, nowMs, zone);
  const lastMs = lastEntryMs([log]);
  const drinks = { min: firstDrinkMs(log) ?? lastMs, max: lastMs };
  return {
    nearMs: lastMs,
    allows: (ms) => within(ms, range),
    resolve: (time) => nearestOccurrence(time, drinks, zone),
  };
}

export function timeOfEnd(nowMs: number, zone: string): TimeMeaning {
  return {
    nearMs: nowMs,
    allows: () => true,
    resolve: (time) => nextOccurrence(time, nowMs, zone),
  };
}

/** For a time that has a date of its own beside it. */
export function timeOnSameDay(shownMs: number, range: Range, zone: string): TimeMeaning {
  return {
    nearMs: shownMs,
    allows: (ms) => within(ms, range),
    resolve: (time) => instantOn(dayOf(shownMs, zone), time, zone),
  };
}
