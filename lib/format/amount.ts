import { NUMBER_PROBLEMS } from '@/constants/wording/common';
import { clamp } from '@/lib/math/range';
import type { Range } from '@/types/range';
import { formatRange } from './numbers';
import { parseAmount, parseStonesAndPounds, type TypingProblem } from './parseAmount';
import type { Parsed } from './typedText';
import { inStonesAndPounds, inUnit, typeableRange, UNITS, unitsLike, type Unit } from './units';

/** The content of a number field. */
export interface Amount<U extends Unit = Unit> {
  text: string;
  /** The second box, which only stones have. */
  pounds: string;
  unit: U;
  /** The stored value that the text rounds, until the user types. */
  exact: number | null;
}

type AmountProblem = TypingProblem | 'too_small' | 'too_large' | 'unit_beside_pounds';

/** The metric value or the problem, and the unit that the text was read in. */
export type Reading = Parsed<number, AmountProblem> & { unit: Unit };

export function typedAmount<U extends Unit>(text: string, unit: U, pounds = ''): Amount<U> {
  return { text, pounds, unit, exact: null };
}

export function storedAmount<U extends Unit>(exact: number, unit: U): Amount<U> {
  if (unit !== 'st') return { text: String(inUnit(exact, unit)), pounds: '', unit, exact };
  const { stones, pounds } = inStonesAndPounds(exact);
  return { text: String(stones), pounds: String(pounds), unit, exact };
}

/** People type the number before they tap its unit, so only a stored value is converted. */
export function switchUnit<U extends Unit>(amount: Amount<U>, unit: U): Amount<U> {
  return amount.exact === null ? { ...amount, unit } : storedAmount(amount.exact, unit);
}

export function readAmount({ text, pounds, unit: selected, exact }: Amount, range: Range): Reading {
  if (exact !== null) return { value: exact, unit: selected };
  const twoBoxes = selected === 'st' && pounds.trim() !== '';
  const { value, problem } = twoBoxes
    ? parseStonesAndPounds(text, pounds)
    : parseAmount(text, selected);
  if (twoBoxes && problem === 'other_unit') return { problem: 'unit_beside_pounds', unit: 'st' };
  if (problem) return { problem, unit: selected };

  const { metric, unit } = value;
  const typeable = typeableRange(range, unit);
  if (metric < typeable.min) return { problem: 'too_small', unit };
  if (metric > typeable.max) return { problem: 'too_large', unit };
  return { value: clamp(metric, range.min, range.max), unit };
}

export function describeProblem({ problem, unit }: Reading, range: Range): string | undefined {
  if (problem === 'empty') return NUMBER_PROBLEMS.empty(formatRange(range, unit));
  if (problem === 'too_small' || problem === 'too_large') {
    return NUMBER_PROBLEMS.out_of_range(formatRange(range, unit));
  }
  if (problem === 'other_unit') {
    return NUMBER_PROBLEMS.other_unit(unitsLike(unit).map((name) => UNITS[name].symbol));
  }
  return problem && NUMBER_PROBLEMS[problem];
}
