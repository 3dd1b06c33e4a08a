import * as fc from 'fast-check';
import { layOutChart, readAt } from '@/components/chart/geometry';
import { FONT_SIZE, overlaps, textWidth } from '@/components/chart/geometry/shapes';
import { estimateNight } from '@/lib/estimate';
import { createFormat } from '@/lib/format/userFormat';
import { at, beersAt, MAN, MINUTE } from '../helpers/samples';

const HEIGHT = 196;

function chartOf(night, look = {}) {
  const { width = 334, unit = 'pct', clock24 = true, zone = 'UTC', past, changes = [] } = look;
  const estimate = estimateNight(night);
  return layOutChart({
    width,
    height: HEIGHT,
    estimate,
    maxima: [{ tMs: night.startMs, bacPct: night.maxBacPct }, ...changes],
    startMs: night.startMs,
    nowMs: past ? null : estimate.nowMs,
    endMs: night.plannedEndMs,
    drinkTimesMs: night.drinks.map(({ atMs }) => atMs),
    format: createFormat({ ...MAN, displayUnit: unit, clock24 }, zone, 0),
  });
}

const texts = (labels) => labels.map(({ text }) => text);
const pointsOf = (path) => path.match(/[\d.]+ [\d.]+/g);

test('one beer: the labels, the ticks and y from zero', () => {
  const chart = chartOf(beersAt(['20:00'], '20:00'));
  expect(texts(chart.tags)).toEqual(['High side 0.027 %', 'Peak 0.020 %', 'Max 0.050 %']);
  expect(texts(chart.valueTicks)).toEqual(['0.000', '0.020', '0.040', '0.060']);
  expect(texts(chart.hourTicks)).toEqual(['20:00', '21:00', '22:00']);
  expect(chart.valueTicks[0].y).toBe(chart.plot.area.y + chart.plot.area.height);
});

test('the solid past meets the dashed future at now, and a past night has no future', () => {
  const night = beersAt(['20:00', '20:00'], '20:53', { plannedEndMs: at('23:00') });
  const { paths, now, plot, endX } = chartOf(night);
  const nowText = `${now.x.toFixed(1)} ${now.y.toFixed(1)}`;
  expect([pointsOf(paths.past).at(-1), pointsOf(paths.future)[0]]).toEqual([nowText, nowText]);
  expect(endX).toBe(plot.xOf(at('23:00')));
  expect(chartOf(night).tags).toHaveLength(3);
  expect(new Set(pointsOf(paths.drinks)).size).toBeGreaterThanOrEqual(2);
  expect(chartOf(night, { past: true })).toMatchObject({ now: null, paths: { future: '' } });
});

test('switching to ‰ changes the labels and leaves the maximum line', () => {
  const night = beersAt(['20:00'], '20:10');
  const permille = chartOf(night, { unit: 'permille' });
  expect(permille.plot.maxLine[0].y).toBe(chartOf(night).plot.maxLine[0].y);
  expect(texts(permille.tags)).toContain('Max 0.50 ‰');
});

test('ticks are on round local hours in a half-hour zone', () => {
  expect(
    texts(chartOf(beersAt([], '20:00'), { clock24: false, zone: 'Asia/Kolkata' }).hourTicks),
  ).toEqual(['2 AM', '3 AM', '4 AM']);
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

test('a finger is followed past the curve’s zero', () => {
  const { plot } = chartOf(beersAt(['20:00'], '20:00'));
  expect(readAt(plot, plot.xOf(at('22:45')))).toEqual({ tMs: at('22:45'), bacPct: 0 });
  expect(readAt(plot, 5000)).toEqual({ tMs: at('23:00'), bacPct: 0 });
});

test('the maximum line steps where it changed, also after the curve has ended', () => {
  const changes = [{ tMs: at('25:00'), bacPct: 0.08 }];
  const { plot } = chartOf(beersAt(['20:00'], '20:00'), { past: true, changes });
  const x = plot.xOf(at('25:00'));
  expect(plot.maxLine.slice(1, 3)).toEqual([0.05, 0.08].map((pct) => ({ x, y: plot.yOf(pct) })));
  expect(x).toBeLessThan(plot.maxLine[3].x);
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
      nowMs: after(elapsed),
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
