import { NUMBER_PROBLEMS } from '@/constants/wording/common';
import { exceeds } from '@/lib/math/exceeds';
import type { Range } from '@/types/range';
import type { DisplayUnit } from '@/types/records';
import { inStonesAndPounds, inUnit, UNITS, type Unit } from './units';

export const BAC_SYMBOL: Record<DisplayUnit, string> = { pct: '%', permille: '‰' };

/** Thousandths of a per cent: the last digit shown, in either unit. */
export function toThousandths(bacPct: number): number {
  return Math.round(bacPct * 1000);
}

/** Rounds for display, but never down onto a limit that the value is above. */
export function shownAgainst(bacPct: number, limitPct = Infinity): number {
  const floor = exceeds(bacPct, limitPct) ? toThousandths(limitPct) + 1 : 0;
  return Math.max(toThousandths(bacPct), floor) / 1000;
}

export function formatBacNumber(bacPct: number, unit: DisplayUnit): string {
  const thousandths = toThousandths(bacPct);
  return unit === 'pct' ? (thousandths / 1000).toFixed(3) : (thousandths / 100).toFixed(2);
}

export function formatBac(bacPct: number, unit: DisplayUnit): string {
  return `${formatBacNumber(bacPct, unit)} ${BAC_SYMBOL[unit]}`;
}

export function formatGrams(grams: number): string {
  return `${grams.toFixed(1)} g`;
}

export function formatAmount(metric: number, unit: Unit): string {
  if (unit === 'st') {
    const { stones, pounds } = inStonesAndPounds(metric);
    return `${stones} ${UNITS.st.symbol} ${pounds} ${UNITS.lb.symbol}`;
  }
  const shown = inUnit(metric, unit);
  // Outside a field, a second decimal is only noise, and so is a fraction of a glass's millilitres.
  const scale = unit === 'ml' && shown >= 100 ? 1 : 10;
  const short = shown < 1 ? shown : Math.round(shown * scale) / scale;
  return `${short} ${UNITS[unit].symbol}`;
}

export function formatRange({ min, max }: Range, unit: Unit): string {
  return unit === 'st'
    ? NUMBER_PROBLEMS.limits(formatAmount(min, unit), formatAmount(max, unit))
    : NUMBER_PROBLEMS.limits(`${inUnit(min, unit)}`, `${inUnit(max, unit)} ${UNITS[unit].symbol}`);
}

/** A weight in a unit that it was not typed in, where a wrong unit is plain to see. */
export function echoWeight(kg: number, typedIn: Unit): string {
  return typedIn === 'kg'
    ? `${Math.round(kg / UNITS.lb.metric)} ${UNITS.lb.symbol}`
    : formatAmount(kg, 'kg');
}
