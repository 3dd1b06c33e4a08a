import { HOUR_MS } from '@/constants/time';
import { COUNTS } from '@/constants/wording/drinks';
import { dayOf } from '@/lib/time/localTime';
import type { Preferences, Serving, VolumeUnit } from '@/types/records';
import { formatAmount, formatBac, formatBacNumber, formatGrams, shownAgainst } from './numbers';
import { formatDate, formatHour, formatTime, type ClockFace, type DateStyle } from './times';

/** Formatting in the user's own units, clock and zone. */
export interface Format extends ClockFace {
  /** With `limitPct`, a value above that limit is never shown equal to it. */
  bac: (bacPct: number, limitPct?: number) => string;
  bacNumber: (bacPct: number, limitPct?: number) => string;
  time: (ms: number) => string;
  hour: (ms: number) => string;
  date: (ms: number, style: DateStyle) => string;
  dayAndTime: (ms: number) => string;
  /** With its day unless that is today. */
  datedTime: (ms: number) => string;
  /** With its day only when it is so far from now that it could mean two moments. */
  timeFrom: (nowMs: number, ms: number) => string;
  weight: (kg: number) => string;
  volume: (ml: number) => string;
  size: (serving: Serving, unit?: VolumeUnit) => string;
  /** Grams and a count, in little room. */
  briefAlcohol: (grams: number) => string;
  /** Grams, and a count that names the standard size. */
  alcohol: (grams: number) => string;
}

const HALF_A_DAY_MS = 12 * HOUR_MS;

export function createFormat(preferences: Preferences, zone: string, today: number): Format {
  const { displayUnit, clock24, weightUnit, volumeUnit, standardDrinkGrams } = preferences;
  const face = { zone, clock24 };
  const time = (ms: number): string => formatTime(ms, face);
  const dayAndTime = (ms: number): string => `${formatDate(ms, 'weekday', zone)} ${time(ms)}`;
  const datedTime = (ms: number): string => (dayOf(ms, zone) === today ? time : dayAndTime)(ms);
  const volume = (ml: number): string => formatAmount(ml, volumeUnit);
  const alcoholIn = (words: keyof typeof COUNTS) => (grams: number) =>
    `${formatGrams(grams)} · ${COUNTS[words]((grams / standardDrinkGrams).toFixed(1), standardDrinkGrams)}`;

  return {
    ...face,
    bac: (pct, limitPct) => formatBac(shownAgainst(pct, limitPct), displayUnit),
    bacNumber: (pct, limitPct) => formatBacNumber(shownAgainst(pct, limitPct), displayUnit),
    time,
    hour: (ms) => formatHour(ms, face),
    date: (ms, style) => formatDate(ms, style, zone),
    dayAndTime,
    datedTime,
    timeFrom: (nowMs, ms) => (Math.abs(ms - nowMs) < HALF_A_DAY_MS ? time : datedTime)(ms),
    weight: (kg) => formatAmount(kg, weightUnit),
    volume,
    size: ({ volumeMl, abvPct }, unit = volumeUnit) =>
      `${formatAmount(volumeMl, unit)} · ${formatAmount(abvPct, 'abv')}`,
    briefAlcohol: alcoholIn('short'),
    alcohol: alcoholIn('long'),
  };
}
