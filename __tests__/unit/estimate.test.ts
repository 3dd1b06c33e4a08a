import {
  estimateNight,
  fitTimes,
  levelAt,
  reviewNight,
  standardDrinkCanFit,
  stillCounting,
  unabsorbedPct,
} from '@/lib/estimate';
import { exceeds } from '@/lib/math/exceeds';
import cases from '../fixtures/estimate.json';
import { at, beersAt, iso, MAN } from '../helpers/samples';

const TWO = ['20:00', '20:00'];
const THREE = ['20:00', '20:00', '20:00'];

test.each(cases)('worked case: $name', ({ input, expected }) => {
  expect(estimateNight(input)).toMatchObject({
    peakBacPct: expect.closeTo(expected.peakBacPct, 8),
    highSidePeakBacPct: expect.closeTo(expected.highSidePeakBacPct, 8),
    guidance: {
      ...expected.guidance,
      currentBacPct: expect.closeTo(expected.guidance.currentBacPct, 8),
    },
  });
});

test.each([
  ['fits', beersAt([], '20:00')],
  ['wait', beersAt(TWO, '20:00')],
  ['above_max', beersAt(THREE, '20:40')],
  ['above_max', beersAt(THREE, '20:40', { plannedEndMs: at('20:30') })],
  ['wait_outlasts_end', beersAt(TWO, '20:00', { plannedEndMs: at('21:49') })],
  ['wait_outlasts_end', beersAt(TWO, '20:30', { plannedEndMs: at('20:30') })],
  ['fits', beersAt([], '20:32:59', { plannedEndMs: at('20:32') })],
  ['end_passed', beersAt([], '20:33', { plannedEndMs: at('20:32') })],
  ['wait_outlasts_night', beersAt(['43:30', '43:30'], '43:30')],
  ['standard_drink_too_much', beersAt([], '20:00', { maxBacPct: 0.02 })],
  ['standard_drink_too_much', beersAt([], '20:00', { maxBacPct: 0.02, plannedEndMs: at('23:00') })],
])('reason %#: %s', (reason, input) => {
  expect(estimateNight(input).reason).toBe(reason);
});

test('a step that fits before a later drink begins is found, though the next ones do not fit', () => {
  const input = beersAt(['23:00'], '20:00', { stepsFromMs: at('20:00'), maxBacPct: 0.025 });
  expect(estimateNight(input).guidance.state).toBe('fits');
  expect(estimateNight({ ...input, nowMs: at('22:00') }).guidance.nextFitAt).toBe(iso('24:40'));
  const ended = { ...input, nowMs: at('22:00'), plannedEndMs: at('22:30') };
  expect(estimateNight(ended).guidance.nextFitAt).toBeNull();
});

describe('the peaks', () => {
  test('say when they are', () => {
    expect(estimateNight(beersAt(THREE, '20:10:30'))).toMatchObject({
      nowMs: at('20:10'),
      peakAtMs: at('20:30'),
      highSidePeakAtMs: at('20:00'),
      comingPeak: { tMs: at('20:30'), bacPct: expect.closeTo(0.07454937, 8) },
    });
  });

  test('none is coming once the curve has turned', () => {
    expect(estimateNight(beersAt(THREE, '20:30')).comingPeak).toBeNull();
  });

  test('the earlier of two equal peaks counts', () => {
    expect(estimateNight(beersAt(['20:00', '25:00'], '26:00')).peakAtMs).toBe(at('20:30'));
  });

  test('the high side takes the estimate’s peak when its own is lower', () => {
    const drinks = [
      { atMs: at('19:00'), grams: 1 },
      { atMs: at('19:15'), grams: 20 },
    ];
    const slow = estimateNight(beersAt([], '20:00', { drinks, eliminationRatePctPerH: 0.01 }));
    expect(slow.highSidePeakBacPct).toBe(slow.peakBacPct);
  });
});

test('a minute exactly on the maximum is not above it', () => {
  // This reaches 0.050 at 20:25, peaks at 0.060, and is back on 0.050 at 21:10.
  const drinks = [{ atMs: at('20:00'), grams: 32.13 }];
  const limits = [{ tMs: at('20:00'), bacPct: 0.05 }];
  expect(reviewNight(drinks, MAN, at('20:00'), limits).minutesAboveEach).toEqual([44]);
});

describe('the drawing', () => {
  test('runs from the start to the first zero after the last drink', () => {
    const { curve } = estimateNight(beersAt(['20:15'], '20:15'));
    expect(curve[0]).toEqual({ tMs: at('20:00'), bacPct: 0 });
    expect(curve.at(-1)).toEqual({ tMs: at('22:05'), bacPct: 0 });
    expect(curve.at(-2).bacPct).toBeGreaterThan(0);
  });

  test('stops 12 hours after now, above zero', () => {
    const { curve, highSide } = estimateNight(beersAt(Array(12).fill('20:00'), '21:00'));
    expect(curve.at(-1)).toEqual({ tMs: at('33:00'), bacPct: expect.closeTo(0.1332, 4) });
    expect(highSide.at(-1)).toEqual({ tMs: at('33:00'), bacPct: expect.closeTo(0.1982, 4) });
  });

  test('is one point at zero with no drinks', () => {
    expect(estimateNight(beersAt([], '21:00')).curve).toEqual([{ tMs: at('20:00'), bacPct: 0 }]);
  });

  test('the high side jumps at a drink and has a corner at zero', () => {
    const { highSide } = estimateNight(beersAt(['20:15'], '20:15'));
    expect(highSide.filter(({ tMs }) => tMs === at('20:15')).map(({ bacPct }) => bacPct)).toEqual([
      0,
      expect.closeTo(0.02734979, 8),
    ]);
    expect(highSide.slice(-2)).toEqual([
      { tMs: at('23:00'), bacPct: 0 },
      { tMs: at('32:15'), bacPct: 0 },
    ]);
  });
});

describe('single answers', () => {
  const { drinks } = beersAt(THREE, '20:00');

  test('the peak since a time counts drinks still absorbing', () => {
    expect(reviewNight(drinks, MAN, at('20:05'), []).peak.bacPct).toBeCloseTo(0.07454937, 8);
    expect(reviewNight(drinks, MAN, at('21:00'), []).peak.bacPct).toBeCloseTo(0.06704937, 8);
  });

  test.each([
    ['19:00', 0.08204937, 0, at('20:30')],
    ['20:10', 0.05469958, 0.02484979, at('20:30')],
    ['21:00', 0, 0.06704937, undefined],
  ])('at %s, %d is unabsorbed and the level is %d', (clock, unabsorbed, bacPct, peakMs) => {
    const level = levelAt(drinks, MAN, at(clock));
    expect(unabsorbedPct(drinks, MAN, at(clock))).toBeCloseTo(unabsorbed, 8);
    expect([level.bacPct, level.comingPeak?.tMs]).toEqual([expect.closeTo(bacPct, 8), peakMs]);
  });

  test('drinks stop counting once the estimate has been zero since them', () => {
    const spread = beersAt(['23:00', '10:00', '20:00', '21:00'], '23:00').drinks;
    const counted = (clock) => stillCounting(spread, MAN, at(clock)).map(({ atMs }) => atMs);
    expect(counted('11:00')).toHaveLength(4);
    expect(counted('22:00')).toEqual(['20:00', '21:00', '23:00'].map(at));
    expect(counted('27:00')).toEqual([]);
  });

  test('a standard drink can fit a woman of 45 kg, but not of 44', () => {
    expect(standardDrinkCanFit({ ...MAN, sex: 'female', weightKg: 45 }, 0.05)).toBe(true);
    expect(standardDrinkCanFit({ ...MAN, sex: 'female', weightKg: 44 }, 0.05)).toBe(false);
  });

  test('comparison forgives rounding noise and nothing more', () => {
    expect(exceeds(0.05 + 1e-9, 0.05)).toBe(false);
    expect(exceeds(0.05 + 2e-9, 0.05)).toBe(true);
    expect(exceeds(NaN, 0.05)).toBe(true);
  });
});

describe('invalid input throws, naming the field', () => {
  const valid = beersAt(TWO, '20:00');
  const amounts = ['weightKg', 'eliminationRatePctPerH', 'standardDrinkGrams', 'maxBacPct'];
  const times = ['startMs', 'plannedEndMs', 'stepsFromMs', 'nowMs'];
  const notFinite = [NaN, Infinity, -Infinity, undefined, '70'];

  test.each([...amounts, ...times, 'sex'])('%s not finite', (field) => {
    for (const value of notFinite) {
      expect(() => estimateNight({ ...valid, [field]: value })).toThrow(field);
    }
  });

  test.each(amounts)('%s zero', (field) => {
    expect(() => estimateNight({ ...valid, [field]: 0 })).toThrow(field);
  });

  test.each(['atMs', 'grams'])('a drink’s %s', (field) => {
    for (const value of notFinite) {
      const drink = { ...valid.drinks[0], [field]: value };
      expect(() => estimateNight({ ...valid, drinks: [drink] })).toThrow(field);
      expect(() => fitTimes({ ...valid, drinks: [drink] })).toThrow(field);
      expect(() => fitTimes(valid)(value)).toThrow('grams');
    }
  });

  test('negative grams, though zero is fine', () => {
    const withGrams = (grams) => ({ ...valid, drinks: [{ atMs: at('20:00'), grams }] });
    expect(() => estimateNight(withGrams(-1))).toThrow('grams');
    expect(estimateNight(withGrams(0)).peakBacPct).toBe(0);
  });
});
