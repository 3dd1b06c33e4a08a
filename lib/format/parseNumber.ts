import { plainText, type Parsed } from './typedText';
import { UNITS, type Unit } from './units';

export type NumberProblem =
  'empty' | 'not_a_number' | 'several_marks' | 'thousands_or_decimal' | 'other_unit';

const NUMBER_THEN_REST = /^([+-]?[\d.,]*)(.*)$/;
const SPACED_THOUSANDS = /^([1-9]\d{0,2})[ '’](\d{3})(?!\d)/;
// In "1,250.5" and "1.250,5", the second mark settles what the first one means.
const SETTLED_THOUSANDS = /^([1-9]\d{0,2})(?:,(?=\d{3}\.\d)|\.(?=\d{3},\d))/;
const MARKED_THOUSANDS = /^\+?[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads a number as people type it, in `unit`. Every visible character is used or objected to. */
export function parseNumber(text: string, unit: Unit): Parsed<number, NumberProblem> {
  const plain = plainText(text).replace(SPACED_THOUSANDS, '$1$2').replace(SETTLED_THOUSANDS, '$1');
  if (plain === '') return { problem: 'empty' };

  const [, digits = '', rest = ''] = NUMBER_THEN_REST.exec(plain) ?? [];
  const suffix = rest.trim();
  if (!/\d/.test(digits) || /\d/.test(suffix)) return { problem: 'not_a_number' };
  if (suffix !== '' && !UNITS[unit].spelling.test(suffix)) return { problem: 'other_unit' };
  if (/[.,].*[.,]/.test(digits)) return { problem: 'several_marks' };

  // Only millilitres reach the thousands, so only there can "1,000" mean two things.
  if (unit === 'ml' && MARKED_THOUSANDS.test(digits)) return { problem: 'thousands_or_decimal' };
  return { value: Number(digits.replace(',', '.')) };
}
