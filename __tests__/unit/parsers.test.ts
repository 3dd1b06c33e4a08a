import * as fc from 'fast-check';
import { readAmount, storedAmount, switchUnit, typedAmount } from '@/lib/format/amount';
import { formatAmount, formatBac } from '@/lib/format/numbers';
import { parseClockTime } from '@/lib/format/parseClockTime';
import { parseNumber } from '@/lib/format/parseNumber';
import { formatDuration } from '@/lib/format/times';
import { rangeInUnit } from '@/lib/format/units';
import { RANGES } from '@/lib/night/limits';
import { MINUTE } from '../helpers/samples';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 22, numRuns: 3000 });
const space = fc.constantFrom('', ' ', '  ', '\u00a0', '\u202f', '\t');
const soup = (characters) => fc.string({ unit: fc.constantFrom(...characters), maxLength: 8 });
const result = ({ value, problem }) => problem ?? value;

describe('numbers', () => {
  test.each([
    ['4,5', 'abv', 4.5],
    [' 4.5 % ', 'abv', 4.5],
    ['4.5% ABV', 'abv', 4.5],
    ['4,', 'abv', 4],
    [',5', 'abv', 0.5],
    ['4,125', 'abv', 4.125],
    ['٤٫٥', 'abv', 4.5],
    ['４。５％', 'abv', 4.5],
    ['4·5', 'abv', 4.5],
    ['３３０ｍｌ', 'ml', 330],
    ['\u200e330\u200b', 'ml', 330],
    ['1,250.5', 'ml', 1250.5],
    ['1.250,5', 'ml', 1250.5],
    ['330ML', 'ml', 330],
    ['1 000', 'ml', 1000],
    ['1’000 ml', 'ml', 1000],
    ['12 fl. oz.', 'floz', 12],
    ['154 lbs', 'lb', 154],
    ['+70', 'kg', 70],
    ['−70', 'kg', -70],
    ['', 'ml', 'empty'],
    ['1,000', 'ml', 'thousands_or_decimal'],
    ['1.500 ml', 'ml', 'thousands_or_decimal'],
    ['4,5,1', 'abv', 'several_marks'],
    ['1,000,5', 'ml', 'several_marks'],
    ['1,00.5', 'ml', 'several_marks'],
    ['1e3', 'ml', 'not_a_number'],
    ['0x10', 'ml', 'not_a_number'],
    ['1/2', 'floz', 'not_a_number'],
    ['3 30', 'ml', 'not_a_number'],
    ['Infinity', 'ml', 'not_a_number'],
    ['.', 'ml', 'not_a_number'],
    ['12abc', 'ml', 'other_unit'],
    ['1½', 'floz', 'other_unit'],
    ['5²', 'abv', 'other_unit'],
    ['33 cl', 'ml', 'other_unit'],
    ['154 lb', 'kg', 'other_unit'],
  ])('%j in %s gives %s', (text, unit, expected) => {
    expect(result(parseNumber(text, unit))).toBe(expected);
  });

  test('any way of typing a number gives that number', () => {
    const unit = fc.constantFrom(
      ['ml', 'ml'],
      ['ml', 'mL'],
      ['kg', 'Kg'],
      ['lb', 'lbs'],
      ['floz', 'fl oz'],
      ['abv', '%'],
      ['g', ''],
      ['ml', ''],
    );
    const mark = fc.constantFrom('.', ',');
    holds(
      fc.nat(200_000),
      mark,
      unit,
      space,
      space,
      (hundredths, decimal, [name, typed], before, after) => {
        const text = `${before}${String(hundredths / 100).replace('.', decimal)}${after}${typed}${before}`;
        expect(parseNumber(text, name)).toEqual({ value: hundredths / 100 });
      },
    );
  });

  test('any text gives a named problem, or a value that uses every digit in its place', () => {
    holds(fc.oneof(soup('0123456789.,- eml%x'), fc.string({ unit: 'grapheme-ascii' })), (text) => {
      const { value, problem } = parseNumber(text, 'ml');
      const meant = Number(text.replace(/\s|'|ml.*/gi, '').replace(',', '.'));
      expect(problem ?? value).toEqual(problem ? expect.stringMatching(/^[a-z_]+$/) : meant);
      expect(value).not.toBeNaN();
    });
  });
});

describe('amounts', () => {
  const FIELDS = [
    ['kg', RANGES.weightKg, 30, 300],
    ['lb', RANGES.weightKg, 66.2, 661.3],
    ['ml', RANGES.volumeMl, 1, 2000],
    ['floz', RANGES.volumeMl, 0.04, 67.62],
    ['abv', RANGES.abvPct, 0.1, 96],
    ['g', RANGES.standardDrinkGrams, 5, 30],
  ];

  test.each(FIELDS)('the limits stated in %s are themselves accepted', (unit, range, min, max) => {
    const problem = (value) => readAmount(typedAmount(value.toFixed(2), unit), range).problem;
    expect(rangeInUnit(range, unit)).toEqual({ min, max });
    expect([min - 0.1, min, max, max + 0.1].map(problem)).toEqual([
      'out_of_range',
      undefined,
      undefined,
      'out_of_range',
    ]);
  });

  test('a stored limit stays valid in a unit that rounds it past the limit', () => {
    const amount = switchUnit(storedAmount(30, 'kg'), 'lb', RANGES.weightKg);
    expect(amount.text).toBe('66.1');
    expect(readAmount(amount, RANGES.weightKg)).toEqual({ value: 30 });
  });

  test('text that only suits the other unit is kept for it', () => {
    expect(switchUnit(typedAmount('320', 'kg'), 'lb', RANGES.weightKg)).toEqual(
      typedAmount('320', 'lb'),
    );
  });
});

describe('clock times', () => {
  const read = (text, clock24) => {
    const { value, problem } = parseClockTime(text, clock24);
    return problem ?? `${value.hours}:${value.minutes}`;
  };

  test.each([
    ['23:50', true, '23:50'],
    ['23h50', true, '23:50'],
    ['930', true, '9:30'],
    ['23', true, '23:0'],
    ['24:00', true, '0:0'],
    ['12 am', false, '0:0'],
    ['12:15 P.M.', false, '12:15'],
    ['0:30', false, '0:30'],
    ['21:30', false, '21:30'],
    ['9:30', false, 'am_or_pm'],
    ['24:01', true, 'no_such_time'],
    ['23:60', true, 'no_such_time'],
    ['13 pm', false, 'no_such_time'],
    ['9:3', true, 'not_a_time'],
    ['9.5', true, 'not_a_time'],
    ['soon', true, 'not_a_time'],
    [' ', true, 'empty'],
  ])('%j (24-hour: %s) gives %s', (text, clock24, expected) => {
    expect(read(text, clock24)).toBe(expected);
  });

  test('any way of typing a time gives that time', () => {
    const mark = fc.constantFrom(':', '.', '', ' ', 'h');
    const halves = fc.constantFrom(['am', 'pm'], ['AM', 'PM'], ['a.m.', 'p.m.'], ['a', 'p']);
    holds(fc.nat(23), fc.nat(59), mark, halves, space, (hours, minutes, between, names, gap) => {
      const mm = String(minutes).padStart(2, '0');
      const meant = `${hours}:${minutes}`;
      expect(read(`${gap}${hours}${between}${mm}${gap}`, true)).toBe(meant);
      expect(
        read(`${hours % 12 || 12}${between}${mm}${gap}${names[Number(hours >= 12)]}`, false),
      ).toBe(meant);
    });
  });

  test('any text gives a named problem, or a real time made of its own digits', () => {
    holds(soup('0123459:. apmh-'), fc.boolean(), (text, clock24) => {
      const { value, problem } = parseClockTime(text, clock24);
      const digits = text.replace(/\D/g, '');
      const [hours, minutes] =
        digits.length > 2 ? [digits.slice(0, -2), digits.slice(-2)] : [digits, 0];
      const actual = problem ?? [
        value.hours % 12,
        value.minutes,
        value.hours < 24 && value.minutes < 60,
      ];
      expect(actual).toEqual(
        problem ? expect.stringMatching(/^[a-z_]+$/) : [hours % 12, Number(minutes), true],
      );
    });
  });
});

test('formatting', () => {
  expect([formatBac(0.01985, 'pct'), formatBac(0.01985, 'permille')]).toEqual([
    '0.020 %',
    '0.20 ‰',
  ]);
  expect([5, 60, 110].map((minutes) => formatDuration(minutes * MINUTE))).toEqual([
    '5 min',
    '1 h',
    '1 h 50 min',
  ]);
  expect([formatAmount(354.88, 'ml'), formatAmount(330, 'floz'), formatAmount(1, 'floz')]).toEqual([
    '355 ml',
    '11.2 fl oz',
    '0.03 fl oz',
  ]);
});
