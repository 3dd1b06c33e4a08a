import * as fc from 'fast-check';
import { estimateNight, reviewNight, stillCounting } from '@/lib/estimate';
import { drinkWaits } from '@/lib/night/advice';
import { literalCurve, literalFits, literalGuidance, literalPeak } from '../helpers/literalModel';
import { at, HOUR, MINUTE } from '../helpers/samples';

const START = at('20:00');
const between = (min, max, unit) => fc.integer({ min, max }).map((count) => count * unit);
const intake = (fromH, toH) =>
  fc.record({
    atMs: between(fromH * 3600, toH * 3600, 1000).map((offset) => START + offset),
    grams: fc.oneof(between(1, 30, 0.1), between(50, 300, 0.1)),
  });

/** Anything that the engine accepts, drinks later than "now" included. */
const anyNight = fc
  .record({
    drinks: fc.array(intake(-3, 5), { maxLength: 8 }),
    weightKg: between(40, 140, 1),
    sex: fc.constantFrom('female', 'male'),
    eliminationRatePctPerH: between(10, 20, 0.001),
    standardDrinkGrams: between(5, 30, 1),
    maxBacPct: between(2, 30, 0.005),
    startMs: between(0, 59, 1000).map((offset) => START + offset),
    plannedEndMs: fc.option(between(1, 900, MINUTE).map((offset) => START + offset)),
    stepsFromMs: between(0, 5 * 3600, 1000).map((offset) => START + offset),
    nowMs: between(-3600, 9 * 3600, 1000).map((offset) => START + offset),
  })
  .map((night) => ({ ...night, nowMs: Math.max(night.nowMs, night.stepsFromMs) }));

/** As the app makes them: no drink is later than the last change. */
const realNight = anyNight.map((night) => {
  const stepsFromMs = Math.max(night.stepsFromMs, ...night.drinks.map(({ atMs }) => atMs));
  return { ...night, stepsFromMs, nowMs: Math.max(night.nowMs, stepsFromMs) };
});

// Stryker runs this file hundreds of times, so it gets fewer cases and no shrinking.
const WHILE_MUTATING = process.env.STRYKER_MUTATOR_WORKER && { numRuns: 25, endOnFailure: true };
const holds = (numRuns, ...property) =>
  fc.assert(fc.property(...property), { seed: 20270108, numRuns, ...WHILE_MUTATING });
const nextFitMs = (night) => Date.parse(estimateNight(night).guidance.nextFitAt) || Infinity;
const largestGap = (values) => Math.max(...values.map(Math.abs));

test('the guidance is that of the literal simulation', () => {
  holds(500, anyNight, (night) => {
    const expected = literalGuidance(night);
    expect(estimateNight(night).guidance).toEqual({
      ...expected,
      currentBacPct: expect.closeTo(expected.currentBacPct, 10),
    });
  });
});

test('the curve, the peaks and the time above the maximum are the literal ones', () => {
  holds(300, anyNight, (night) => {
    const result = estimateNight(night);
    const literal = literalCurve(night, night.startMs, START + 120 * HOUR);
    const gaps = result.curve.map(({ bacPct }, index) => bacPct - literal[index].bac);
    expect(largestGap(gaps)).toBeLessThan(1e-10);
    expect(result.curve.every(({ tMs }, index) => tMs === START + index * MINUTE)).toBe(true);
    expect(result.peakBacPct).toBeCloseTo(literalPeak(night, night.startMs), 10);
    expect(result.highSidePeakBacPct).toBeCloseTo(Math.max(...literal.map(({ high }) => high)), 10);
    const limits = [{ tMs: night.startMs, bacPct: night.maxBacPct }];
    expect(reviewNight(night.drinks, night, night.startMs, limits).minutesAboveEach[0]).toBe(
      literal.filter(({ bac }) => bac > night.maxBacPct + 1e-9).length,
    );
  });
});

test('the high side passes through the literal one, and is never drawn below the curve', () => {
  holds(300, anyNight, (night) => {
    const { highSide, curve, nowMs } = estimateNight(night);
    const literal = literalCurve(night, night.startMs, nowMs + 12 * HOUR);
    const afterJumps = [...new Map(highSide.map(({ tMs, bacPct }) => [tMs, bacPct]))];
    const gaps = afterJumps.map(([tMs, pct]) => pct - literal[(tMs - START) / MINUTE].high);
    expect(largestGap(gaps)).toBeLessThan(1e-10);

    const dips = curve.slice(0, -1).filter(({ tMs, bacPct }) => {
      const next = highSide.findIndex((corner) => corner.tMs > tMs);
      const [a, b] = [highSide[next - 1], highSide[next]];
      return a.bacPct + ((b.bacPct - a.bacPct) * (tMs - a.tMs)) / (b.tMs - a.tMs) < bacPct - 1e-10;
    });
    expect(dips).toEqual([]);
  });
});

describe('a drink’s own time', () => {
  const grams = between(10, 450, 0.1);
  const literalMs = (night) => Date.parse(literalGuidance(night).nextFitAt) || Infinity;

  test('is the later of the literal model’s for that drink and the signal’s', () => {
    holds(300, realNight, grams, (night, own) => {
      const laterMs = Math.max(literalMs({ ...night, standardDrinkGrams: own }), literalMs(night));
      const unnamed = { [Infinity]: 'none', [estimateNight(night).nowMs]: null };
      expect(drinkWaits([], night)(own)).toBe(laterMs in unnamed ? unnamed[laterMs] : laterMs);
    });
  });

  test('keeps the maximum when the drink is logged then', () => {
    holds(400, realNight, grams, (night, own) => {
      const atMs = drinkWaits([], night)(own);
      fc.pre(typeof atMs === 'number');
      expect(literalFits({ ...night, standardDrinkGrams: own }, atMs)).toBe(true);
    });
  });
});

test('leaving out the drinks that no longer count changes no estimate', () => {
  holds(300, anyNight, fc.array(intake(-30, 0), { maxLength: 12 }), (night, earlier) => {
    const own = night.drinks.filter(({ atMs }) => atMs >= START);
    const curveOf = (drinks) => estimateNight({ ...night, drinks: [...drinks, ...own] }).curve;
    const [whole, cut] = [earlier, stillCounting(earlier, night, night.startMs)].map(curveOf);
    const gaps = whole.map(({ bacPct }, index) => bacPct - (cut[index]?.bacPct ?? 0));
    expect(largestGap(gaps)).toBeLessThan(1e-12);
  });
});

test('a drink at nextFitAt keeps the maximum, and one a step earlier does not', () => {
  holds(400, realNight, (night) => {
    const fitMs = nextFitMs(night);
    fc.pre(fitMs !== Infinity);
    expect(literalFits(night, fitMs)).toBe(true);
    if (estimateNight(night).guidance.state !== 'fits') {
      expect(literalFits(night, fitMs - 5 * MINUTE)).toBe(false);
    }
  });
});

test('one more drink never lowers the curve or shortens the wait', () => {
  holds(400, anyNight, intake(-3, 5), (night, added) => {
    const more = { ...night, drinks: [...night.drinks, added] };
    const { curve } = estimateNight(more);
    const lowered = estimateNight(night).curve.filter(
      ({ bacPct }, index) => bacPct > curve[index].bacPct + 1e-12,
    );
    expect(lowered).toEqual([]);
    expect(nextFitMs(more)).toBeGreaterThanOrEqual(nextFitMs(night));
  });
});

test('the promised time holds from tick to tick, and the signal turns at that minute', () => {
  holds(100, realNight, (night) => {
    const { nowMs } = estimateNight(night);
    const fitMs = nextFitMs(night);
    fc.pre(fitMs > nowMs && fitMs !== Infinity);
    const promises = new Set();
    for (let tick = nowMs; tick < fitMs; tick += MINUTE) {
      promises.add(nextFitMs({ ...night, nowMs: tick }));
    }
    expect([...promises]).toEqual([fitMs]);
    expect(estimateNight({ ...night, nowMs: fitMs - 1 }).guidance.state).not.toBe('fits');
    expect(estimateNight({ ...night, nowMs: fitMs }).guidance.state).toBe('fits');
  });
});

test('entry order changes nothing, to the last bit', () => {
  const round = fc.array(between(10, 300, 0.1), { minLength: 3, maxLength: 6 });
  holds(200, anyNight, round, (night, sameMinute) => {
    const drinks = [...night.drinks, ...sameMinute.map((grams) => ({ atMs: START, grams }))];
    expect(estimateNight({ ...night, drinks: drinks.toReversed() })).toEqual(
      estimateNight({ ...night, drinks }),
    );
  });
});

test('shifting all times only shifts the answer', () => {
  holds(200, anyNight, between(-5_000_000, 5_000_000, MINUTE), (night, shift) => {
    const shifted = {
      ...night,
      drinks: night.drinks.map((drink) => ({ ...drink, atMs: drink.atMs + shift })),
      startMs: night.startMs + shift,
      plannedEndMs: night.plannedEndMs && night.plannedEndMs + shift,
      stepsFromMs: night.stepsFromMs + shift,
      nowMs: night.nowMs + shift,
    };
    const timeless = ({ curve, reason, peakBacPct }) => [
      curve.map(({ bacPct }) => bacPct),
      reason,
      peakBacPct,
    ];
    expect(timeless(estimateNight(shifted))).toEqual(timeless(estimateNight(night)));
    expect(nextFitMs(shifted)).toBe(nextFitMs(night) + shift);
  });
});
