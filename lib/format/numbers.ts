import type { DisplayUnit } from '@/types/records';
import { inUnit, UNITS, type Unit } from './units';

export const BAC_SYMBOL: Record<DisplayUnit, string> = { pct: '%', permille: '‰' };

/** Thousandths of a per cent: the last digit shown, in either unit. */
export function toThousandths(bacPct: number): number {
  return Math.round(bacPct * 1000);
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
  const shown = inUnit(metric, unit);
  // Outside a field, a second decimal is only noise, and so is a fraction of a glass's millilitres.
  const scale = unit === 'ml' && shown >= 100 ? 1 : 10;
  const short = shown < 1 ? shown : Math.round(shown * scale) / scale;
  return `${short} ${UNITS[unit].symbol}`;
}
