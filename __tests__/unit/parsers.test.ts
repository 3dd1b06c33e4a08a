import * as fc from 'fast-check';
import { readAmount, storedAmount, switchUnit, typedAmount } from '@/lib/format/amount';
import { formatAmount, formatBac, formatRange, shownAgainst } from '@/lib/format/numbers';
import { parseClockTime, readTypedTime } from '@/lib/format/parseClockTime';
import { parseAmount } from '@/lib/format/parseAmount';
import { formatDuration } from '@/lib/format/times';
import { RANGES } from '@/constants/limits';
import { timeOfEnd, timeTonight } from '@/lib/night/clockTimes';
import { at, MINUTE } from '../helpers/samples';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 22, numRuns: 3000 });
const space = fc.constantFrom('', ' ', '  ', '\u00a0', '\u202f', '\t');
const soup = (characters) => fc.string({ unit: fc.constantFrom(...characters), maxLength: 8 });
const result = ({ value, problem }) => problem ?? Number(value.metric.toFixed(3));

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
    ['12 fl. oz.', 'floz', 354.882],
    ['154 lbs', 'lb', 69.853],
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
    ['33 cl', 'ml', 330],
    ['33', 'cl', 330],
    ['0,1 l', 'ml', 100],
    ['0.330 L', 'floz', 330],
    ['2dl', 'cl', 200],
    ['16oz', 'ml', 473.176],
    ['330 ml', 'floz', 330],
    ['1,000 ml', 'cl', 'thousands_or_decimal'],
    ['1 pint', 'ml', 'other_unit'],
    ['70 kg', 'ml', 'other_unit'],
    ['154 lb', 'kg', 69.853],
    ['70kg', 'st', 70],
    ['9 st 7', 'kg', 60.328],
    ['9st7lbs', 'lb', 60.328],
    ['9 stone and 7 pounds', 'st', 60.328],
    ['10 st', 'kg', 63.503],
    ['9.7', 'st', 'decimal_stones'],
    ['9,5 st', 'kg', 'decimal_stones'],
    ['9 st 14', 'kg', 'too_many_pounds'],
    ['9 st 7 kg', 'kg', 'other_unit'],
    ['9 7', 'st', 'not_a_number'],
  ])('%j in %s gives %s', (text, unit, expected) => {
    expect(result(parseAmount(text, unit))).toBe(expected);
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
        const metric = (hundredths / 100) * ({ lb: 0.45359237, floz: 29.5735295625 }[name] ?? 1);
        expect(parseAmount(text, name)).toEqual({ value: { metric, unit: name } });
      },
    );
  });

  test('any text gives a named problem, or a value that uses every digit in its place', () => {
    holds(fc.oneof(soup('0123456789.,- eml%x'), fc.string({ unit: 'grapheme-ascii' })), (text) => {
      const { value, problem } = parseAmount(text, 'ml');
      const digits = Number(text.replace(/\s|'|[a-z].*/gi, '').replace(',', '.'));
      const meant = digits * (value?.unit === 'l' ? 1000 : 1);
      expect(problem ?? value.metric).toEqual(problem ? expect.stringMatching(/^[a-z_]+$/) : meant);
      expect(value?.metric).not.toBeNaN();
    });
  });
});

describe('amounts', () => {
  const FIELDS = [
    ['kg', RANGES.weightKg, 30, 300],
    ['lb', RANGES.weightKg, 66.1, 661.4],
    ['ml', RANGES.volumeMl, 1, 2000],
    ['cl', RANGES.volumeMl, 0.1, 200],
    ['floz', RANGES.volumeMl, 0.03, 67.63],
    ['abv', RANGES.abvPct, 0.1, 96],
    ['g', RANGES.standardDrinkGrams, 5, 30],
  ];

  test.each(FIELDS)('the limits stated in %s are themselves accepted', (unit, range, min, max) => {
    const problem = (value) => readAmount(typedAmount(value.toFixed(2), unit), range).problem;
    expect(formatRange(range, unit)).toContain(`${min} to ${max} `);
    expect([min - 0.1, min, max, max + 0.1].map(problem)).toEqual([
      'too_small',
      undefined,
      undefined,
      'too_large',
    ]);
  });

  test.each([...FIELDS, ['st', RANGES.weightKg]])(
    'whatever a field shows in %s can be typed back',
    (unit, range) => {
      const stored = fc.oneof(
        fc.constantFrom(range.min, range.max),
        fc.double({ ...range, noNaN: true }),
      );
      holds(stored, (metric) => {
        const { text, pounds } = storedAmount(metric, unit);
        const { value } = readAmount(typedAmount(text, unit, pounds), range);
        expect(Math.abs(value - metric) < 0.15 && value >= range.min && value <= range.max).toBe(
          true,
        );
      });
    },
  );

  test('tapping a unit keeps typed digits, and converts only a stored value', () => {
    expect(switchUnit(typedAmount('154', 'kg'), 'lb')).toEqual(typedAmount('154', 'lb'));
    const inStones = switchUnit(storedAmount(70, 'kg'), 'st');
    expect(inStones).toMatchObject({ text: '11', pounds: '0.3' });
    expect(readAmount(inStones, RANGES.weightKg).value).toBe(70);
  });

  test.each([
    ['9', '7', expect.closeTo(60.33, 2)],
    ['9', ' ', expect.closeTo(57.15, 2)],
    ['9.7', '', 'decimal_stones'],
    ['9', '-1', 'too_many_pounds'],
    ['154', '', 'too_large'],
    ['', '7', 'empty'],
    ['60 kg', '7', 'unit_beside_pounds'],
  ])('%j stones and %j pounds', (stones, pounds, expected) => {
    const { value, problem } = readAmount(typedAmount(stones, 'st', pounds), RANGES.weightKg);
    expect(problem ?? value).toEqual(expected);
  });
});

describe('a time without its half of the day, at 21:45 on a 24-hour clock', () => {
  const nowMs = at('21:45');
  const FIELDS = {
    start: timeTonight({ min: at('09:45'), max: nowMs }, nowMs, 'UTC'),
    'long night': timeTonight({ min: at('08:00'), max: nowMs }, nowMs, 'UTC'),
    end: timeOfEnd(nowMs, 'UTC'),
  };
  test.each([
    ['start', '9.30', at('21:30')],
    ['start', '9.50', 'am_or_pm'],
    ['start', '4.30', at('16:30')],
    ['start', '21:50', at('21:50')],
    ['long night', '9.30', 'am_or_pm'],
    ['long night', '09.30', at('09:30')],
    ['long night', '9.30 am', at('09:30')],
    ['end', '1', at('25:00')],
    ['end', '11', 'am_or_pm'],
    ['end', '11:00', at('35:00')],
  ])('%s: %j', (field, text, expected) => {
    const { value, problem } = readTypedTime(text, true, FIELDS[field]);
    expect(problem ?? value).toBe(expected);
  });
});

test.each([
  [0.0504, 0.051],
  [0.05 + 1e-12, 0.05],
  [0.0496, 0.05],
  [0.0526, 0.053],
  [0.0194, 0.019],
])('%d beside a maximum of 0.050 shows as %d', (value, shown) => {
  expect(shownAgainst(value, 0.05)).toBe(shown);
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
