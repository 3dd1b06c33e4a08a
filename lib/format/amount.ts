import { parseNumber, type NumberProblem } from './parseNumber';
import type { Parsed } from './typedText';
import { inUnit, UNITS, within, type Range, type Unit } from './units';

/** The content of a number field. */
export interface Amount<U extends Unit = Unit> {
  text: string;
  unit: U;
  /** The metric value that `text` rounds, until the user types. It stops rounding from drifting. */
  exact: number | null;
}

export type AmountProblem = NumberProblem | 'out_of_range';

export function typedAmount<U extends Unit>(text: string, unit: U): Amount<U> {
  return { text, unit, exact: null };
}

export function storedAmount<U extends Unit>(metric: number, unit: U): Amount<U> {
  return { text: String(inUnit(metric, unit)), unit, exact: metric };
}

/** The metric value, if it is within `range`. */
export function readAmount(amount: Amount, range: Range): Parsed<number, AmountProblem> {
  if (amount.exact !== null) return { value: amount.exact };
  const parsed = parseNumber(amount.text, amount.unit);
  if (parsed.problem) return parsed;
  const metric = parsed.value * UNITS[amount.unit].metric;
  return within(metric, range) ? { value: metric } : { problem: 'out_of_range' };
}

/** A valid amount is converted. Other text stays as typed, since it may suit the new unit. */
export function switchUnit<U extends Unit>(amount: Amount<U>, unit: U, range: Range): Amount<U> {
  const { value } = readAmount(amount, range);
  return value === undefined ? typedAmount(amount.text, unit) : storedAmount(value, unit);
}
