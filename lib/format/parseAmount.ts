import { plainText, type Parsed } from './typedText';
import { POUNDS_PER_STONE, UNITS, unitsLike, type Unit } from './units';

export type TypingProblem =
  | 'empty'
  | 'not_a_number'
  | 'several_marks'
  | 'thousands_or_decimal'
  | 'other_unit'
  | 'decimal_stones'
  | 'too_many_pounds';

type ParsedAmount = Parsed<{ metric: number; unit: Unit }, TypingProblem>;

const NUMBER_THEN_REST = /^([+-]?[\d.,]*)(.*)$/;
const SPACED_THOUSANDS = /^([1-9]\d{0,2})[ '’](\d{3})(?!\d)/;
// In "1,250.5" and "1.250,5", the second mark settles what the first one means.
const SETTLED_THOUSANDS = /^([1-9]\d{0,2})(?:,(?=\d{3}\.\d)|\.(?=\d{3},\d))/;
const MARKED_THOUSANDS = /^\+?[1-9]\d{0,2}[.,]\d{3}$/;
const STONES_THEN_POUNDS = /^(.*\d ?(?:stones?|st\.?)),? ?(?:and )?(\d.*)$/;

/** One number, in the unit typed after it if that is one of `accepted`, or else in `selected`. */
function parseSingle(text: string, selected: Unit, accepted: readonly Unit[]): ParsedAmount {
  const plain = plainText(text).replace(SPACED_THOUSANDS, '$1$2').replace(SETTLED_THOUSANDS, '$1');
  if (plain === '') return { problem: 'empty' };

  const [, digits = '', rest = ''] = NUMBER_THEN_REST.exec(plain) ?? [];
  const suffix = rest.trim();
  if (!/\d/.test(digits) || /\d/.test(suffix)) return { problem: 'not_a_number' };
  const unit = suffix ? accepted.find((name) => UNITS[name].spelling.test(suffix)) : selected;
  if (!unit) return { problem: 'other_unit' };
  if (/[.,].*[.,]/.test(digits)) return { problem: 'several_marks' };

  const number = Number(digits.replace(',', '.'));
  // Only millilitres reach the thousands, so only there can "1,000" mean two things.
  if (unit === 'ml' && MARKED_THOUSANDS.test(digits)) return { problem: 'thousands_or_decimal' };
  // "9.7" may be 9 st 7 lb, or nearly 9 st 10 lb.
  if (unit === 'st' && !Number.isInteger(number)) return { problem: 'decimal_stones' };
  return { value: { metric: number * UNITS[unit].metric, unit } };
}

export function parseStonesAndPounds(stonesText: string, poundsText: string): ParsedAmount {
  const stones = parseSingle(stonesText, 'st', ['st']);
  if (stones.problem) return stones;
  const pounds = parseSingle(poundsText, 'lb', ['lb']);
  if (pounds.problem) return pounds;
  const { metric } = pounds.value;
  if (metric < 0 || metric >= POUNDS_PER_STONE * UNITS.lb.metric) {
    return { problem: 'too_many_pounds' };
  }
  return { value: { metric: stones.value.metric + metric, unit: 'st' } };
}

/** Reads an amount as people type it. Every visible character is used or objected to. */
export function parseAmount(text: string, selected: Unit): ParsedAmount {
  const inStones = UNITS[selected].base === 'kg' && STONES_THEN_POUNDS.exec(plainText(text));
  return inStones
    ? parseStonesAndPounds(inStones[1], inStones[2])
    : parseSingle(text, selected, unitsLike(selected));
}
