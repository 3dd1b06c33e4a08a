import { LONGEST_NIGHT_MS } from '@/constants/limits';
import { clamp } from '@/lib/math/range';
import { floorToMinute } from '@/lib/time/instants';
import type { Range } from '@/types/range';
import type { NightLog } from '@/types/records';
import { loggingTimeMs } from './clock';
import { activeLog, isEnded, logsAfter, logsBefore } from './logs';
import { earliestTonightMs, nightAfter } from './plan';
import { firstDrinkMs, lastDrinkMs, lastEntryMs, latestEndMs, startMsOf } from './span';

/** How a drink relates to the night that the user was looking at. */
export type Occasion = 'same_night' | 'new_night' | 'forgotten';

/** "Ago" counts back from now or, for a forgotten drink, from its night's last one. */
export type When = { agoMs: number } | { atMs: number };

export const NOW: When = { agoMs: 0 };

/** Which night takes a drink, and at what time. The sheets show it, and the store obeys it. */
export interface Placement {
  occasion: Occasion;
  /** For a new night, one that is not stored yet. */
  log: NightLog;
  /** The times that the night can stretch to. */
  range: Range;
  /** Within `range`, unless it was given outright. */
  atMs: number;
}

/** Not past now, past a night's longest, or across a neighbouring night's drinks. */
function forgottenRange(logs: readonly NightLog[], log: NightLog, nowMs: number): Range {
  const { night } = log;
  const previousMs = lastEntryMs(logsBefore(logs, night));
  const nextMs = Math.min(...logsAfter(logs, night).map((next) => firstDrinkMs(next) ?? Infinity));
  const min = Math.max(
    Math.min(previousMs, firstDrinkMs(log) ?? Infinity),
    lastEntryMs([log]) - LONGEST_NIGHT_MS,
  );
  const max = Math.min(nextMs, latestEndMs(night), loggingTimeMs([log], nowMs));
  return { min, max: Math.max(max, lastDrinkMs(log) ?? min) };
}

function placeForgotten(
  logs: readonly NightLog[],
  log: NightLog,
  when: When,
  nowMs: number,
): Placement {
  const range = forgottenRange(logs, log, nowMs);
  const atMs =
    'atMs' in when
      ? floorToMinute(when.atMs)
      : clamp(lastEntryMs([log]) - when.agoMs, range.min, range.max);
  return { occasion: 'forgotten', log, range, atMs };
}

function placeTonight(
  logs: readonly NightLog[],
  log: NightLog,
  when: When,
  nowMs: number,
): Placement {
  const occasion = logs.includes(log) ? 'same_night' : 'new_night';
  const min = earliestTonightMs(logsBefore(logs, log.night), log, nowMs);
  const range = { min, max: floorToMinute(nowMs) };
  if ('atMs' in when) return { occasion, log, range, atMs: floorToMinute(when.atMs) };
  const backdated = when.agoMs > 0 && min <= range.max;
  const atMs = backdated ? Math.max(min, range.max - when.agoMs) : loggingTimeMs(logs, nowMs);
  return { occasion, log, range, atMs };
}

export function placeDrink(
  logs: readonly NightLog[],
  seen: NightLog,
  { occasion, when }: { occasion: Occasion; when: When },
  newId: () => string,
  nowMs: number,
): Placement {
  // The night may have ended by itself while the drink was being typed.
  const amongItsDrinks = isEnded(seen) && 'atMs' in when && when.atMs < lastEntryMs([seen]);
  if (occasion === 'forgotten' || amongItsDrinks) return placeForgotten(logs, seen, when, nowMs);

  const active = activeLog(logs);
  const goesOn = active && (occasion === 'same_night' || active !== seen);
  const log = goesOn ? active : nightAfter(logs, seen.night, newId(), nowMs);
  return placeTonight(logs, log, when, nowMs);
}

/** A drink that is being edited stays in its night. */
export function occasionOfEdit(log: NightLog): Occasion {
  return isEnded(log) ? 'forgotten' : 'same_night';
}

/** Whether the drink would move the start of a night that is under way. */
export function movesStart({ occasion, log, atMs }: Placement): boolean {
  return occasion === 'same_night' && atMs < startMsOf(log.night);
}
