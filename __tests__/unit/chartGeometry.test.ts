import * as fc from 'fast-check';
import { layOutChart, readAt } from '@/components/chart/geometry';
import { FONT_SIZE, overlaps, textWidth } from '@/components/chart/geometry/shapes';
import { estimateNight } from '@/lib/estimate';
import { formatBac, formatBacNumber } from '@/lib/format/numbers';
import { formatHour, formatTime } from '@/lib/format/times';
import { awaitedFitMs } from '@/lib/night/forecast';
import { at, beersAt, MINUTE } from '../helpers/samples';
import { setTimeZone } from '../helpers/timeZone';

const HEIGHT = 204;

function chartOf(night, { width = 334, unit = 'pct', clock24 = true, past = false } = {}) {
  const estimate = estimateNight(night);
  return layOutChart({
    width,
    height: HEIGHT,
    estimate,
    maxBacPct: night.maxBacPct,
    startMs: night.startMs,
    nowMs: past ? null : estimate.nowMs,
    endMs: night.plannedEndMs,
    nextFitMs: awaitedFitMs(estimate),
    drinkTimesMs: night.drinks.map(({ atMs }) => atMs),
    format: {
      bac: (pct) => formatBac(pct, unit),
      bacNumber: (pct) => formatBacNumber(pct, unit),
      time: (ms) => formatTime(ms, clock24),
      hour: (ms) => formatHour(ms, clock24),
    },
  });
}

const texts = (labels) => labels.map(({ text }) => text);
const pointsOf = (path) => path.match(/[\d.]+ [\d.]+/g);

test('one beer: the labels, the ticks and y from zero', () => {
  const chart = chartOf(beersAt(['20:00'], '20:00'));
  expect(texts(chart.tags)).toEqual(['Peak 0.020 %', 'High side 0.027 %', 'Max 0.050 %']);
  expect(texts(chart.valueTicks)).toEqual(['0.000', '0.020', '0.040', '0.060']);
  expect(texts(chart.hourTicks)).toEqual(['20:00', '21:00', '22:00']);
  expect(chart.valueTicks[0].y).toBe(chart.plot.area.y + chart.plot.area.height);
});

test('the solid past meets the dashed future at now, and a past night has no future', () => {
  const night = beersAt(['20:00', '20:00'], '20:53', { plannedEndMs: at('23:00') });
  const { paths, now, plot, endX, nextFitX } = chartOf(night);
  const nowText = `${now.x.toFixed(1)} ${now.y.toFixed(1)}`;
  expect([pointsOf(paths.past).at(-1), pointsOf(paths.future)[0]]).toEqual([nowText, nowText]);
  expect([endX, nextFitX]).toEqual([plot.xOf(at('23:00')), plot.xOf(at('21:50'))]);
  expect(new Set(pointsOf(paths.drinks)).size).toBeGreaterThanOrEqual(2);
  expect(chartOf(night, { past: true })).toMatchObject({ now: null, paths: { future: '' } });
});

test('switching to ‰ changes the labels and leaves the maximum line', () => {
  const night = beersAt(['20:00'], '20:10');
  const permille = chartOf(night, { unit: 'permille' });
  expect(permille.maxY).toBe(chartOf(night).maxY);
  expect(texts(permille.tags)).toContain('Max 0.50 ‰');
});

test('ticks are on round local hours in a half-hour zone', () => {
  setTimeZone('Asia/Kolkata');
  expect(texts(chartOf(beersAt([], '20:00'), { clock24: false }).hourTicks)).toEqual([
    '2 AM',
    '3 AM',
    '4 AM',
  ]);
});

test('a finger reads the nearest minute, and nothing past the drawing reads as zero', () => {
  const { plot } = chartOf(
    beersAt(Array(12).fill('20:00'), '20:00', { plannedEndMs: at('43:00') }),
  );
  expect(readAt(plot, plot.xOf(at('21:00:20')))).toEqual({
    tMs: at('21:00'),
    bacPct: expect.closeTo(0.3132, 4),
  });
  expect(readAt(plot, plot.xOf(at('42:00')))).toEqual({
    tMs: at('32:00'),
    bacPct: expect.closeTo(0.1482, 4),
  });
  expect(readAt(plot, -50)).toEqual({ tMs: at('20:00'), bacPct: 0 });
});

test.each([0, NaN, 40])('a width of %d draws nothing', (width) => {
  expect(chartOf(beersAt([], '20:00'), { width })).toBeNull();
});

test('for any night, no label collides or clips and no path holds NaN', () => {
  const drink = fc.record({
    share: fc.nat(100),
    grams: fc.constantFrom(1.3, 13, 13, 13, 21, 40, 1514.88),
  });
  const shape = fc.record({
    drinks: fc.oneof(
      fc.array(drink, { maxLength: 4 }),
      fc.array(drink, { maxLength: 30, size: 'max' }),
    ),
    elapsed: fc.oneof(fc.nat(200), fc.nat(1439)),
    end: fc.option(fc.integer({ min: 1, max: 1440 })),
    maxSteps: fc.integer({ min: 2, max: 30 }),
    weightKg: fc.constantFrom(30, 70, 300),
    width: fc.integer({ min: 264, max: 420 }),
    unit: fc.constantFrom('pct', 'permille'),
    clock24: fc.boolean(),
    past: fc.boolean(),
  });

  const property = fc.property(shape, ({ drinks, elapsed, end, maxSteps, weightKg, ...look }) => {
    const after = (minutes) => at('20:00') + minutes * MINUTE;
    const night = beersAt([], '20:00', {
      drinks: drinks.map(({ share, grams }) => ({ atMs: after((elapsed * share) / 100), grams })),
      stepsFromMs: after(elapsed),
      plannedEndMs: end && after(end),
      maxBacPct: maxSteps * 0.005,
      weightKg,
    });
    const chart = chartOf(night, look);
    const boxOf = (text, x, y) => ({
      x,
      y: y - FONT_SIZE / 2,
      width: textWidth(text),
      height: FONT_SIZE,
    });
    const boxes = [
      ...chart.tags,
      ...chart.valueTicks.map(({ text, y }) =>
        boxOf(text, chart.plot.area.x - 6 - textWidth(text), y),
      ),
      ...chart.hourTicks.map(({ text, x }) => boxOf(text, x - textWidth(text) / 2, HEIGHT - 8)),
    ];
    const clipped = boxes.filter(
      ({ x, y, width, height }) =>
        !(x >= -0.01 && y >= 0 && x + width <= look.width && y + height <= HEIGHT),
    );
    expect(clipped).toEqual([]);
    expect(boxes.filter((a) => boxes.some((b) => a !== b && overlaps(a, b)))).toEqual([]);
    expect(chart.hourTicks.length).toBeGreaterThanOrEqual(2);
    expect(Object.values(chart.paths).join('')).toMatch(/^[MLZlh\d .-]*$/);
  });
  fc.assert(property, { seed: 3, numRuns: 1500 });
});
