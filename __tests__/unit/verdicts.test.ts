import { planOf } from '@/lib/night/plan';
import { literalCurve } from '../helpers/literalModel';
import { createRandom } from '../helpers/random';
import { at, DAY, MAN, MINUTE } from '../helpers/samples';
import { createWorld } from '../helpers/world';

const setMaximum = (world, maxBacPct) =>
  world.actions.editPlan({ ...planOf(world.night), maxBacPct });

/** The verdict that the night would get if it ended now. */
async function verdictSoFar(world) {
  await world.end();
  const { minutesAboveMax, judgedMaxBacPct } = world.night;
  await world.actions.resumeNight();
  return { minutesAboveMax, judgedMaxBacPct };
}

/** Each drink carries the maximum that was in force when it was had. */
function literalMinutesAbove(carried, drinks) {
  const curve = literalCurve(
    { ...MAN, drinks: [...carried, ...drinks] },
    at('20:00'),
    at('20:00') + 2 * DAY,
  );
  return curve.filter(({ bac }, index) => {
    const soFar = drinks.filter(({ atMs }) => atMs <= at('20:00') + index * MINUTE);
    return bac > Math.min(...soFar.map(({ maxBacPct }) => maxBacPct)) + 1e-9;
  }).length;
}

const SEEDS = process.env.STRYKER_MUTATOR_WORKER ? 10 : 150;

test('over random plan edits, the time above is the literal one, and no raise changes it', async () => {
  const verdicts = new Set();
  for (let seed = 1; seed <= SEEDS; seed++) {
    const random = createRandom(seed * 7919);
    const world = await createWorld();
    const carriedBeers = random.pick([0, 0, 4]);
    await world.pastNight('18:00', carriedBeers);
    const carried = Array(carriedBeers).fill({ atMs: at('18:00'), grams: 13.0185 });
    await world.setClock('20:00');
    await world.plan({ maxBacPct: 0.08 });
    let maxima = [{ atMs: -Infinity, maxBacPct: 0.08 }];
    const drinks = [];

    for (let step = 0; step < 9; step++) {
      await world.setClock(world.clockMs + random.pick([0, 0, 7, 30, 80]) * MINUTE);
      if (random.chance(0.5)) {
        const atMs = Math.max(at('20:00'), world.clockMs - random.pick([0, 0, 45]) * MINUTE);
        await world.drink(1, { atMs });
        drinks.push({ ...maxima.findLast((set) => set.atMs <= atMs), atMs, grams: 13.0185 });
        continue;
      }
      const maxBacPct = random.between(6, 24) / 200;
      const before = await verdictSoFar(world);
      await setMaximum(world, maxBacPct);
      if (drinks.length > 0) expect(await verdictSoFar(world)).toEqual(before);
      maxima =
        drinks.length > 0
          ? [...maxima, { atMs: world.clockMs, maxBacPct }]
          : [{ atMs: -Infinity, maxBacPct }];
    }

    const { minutesAboveMax } = await verdictSoFar(world);
    expect({ seed, minutesAboveMax }).toEqual({
      seed,
      minutesAboveMax: literalMinutesAbove(carried, drinks),
    });
    verdicts.add(minutesAboveMax > 0);
    world.file.dispose();
  }
  expect(verdicts.size).toBe(2);
});

describe('the maximum that a night is shown against', () => {
  let world;
  beforeEach(async () => {
    world = await createWorld();
    await world.plan({ maxBacPct: 0.08 });
    await world.drink(3);
    await world.setClock('23:30');
    await setMaximum(world, 0.04);
  });

  test('is the one at its peak, if it was kept', async () => {
    await world.drinkAt(['28:00']);
    expect(await verdictSoFar(world)).toEqual({ minutesAboveMax: 0, judgedMaxBacPct: 0.08 });
  });

  test('is the one that was passed, if it was not', async () => {
    await world.drink();
    expect(await verdictSoFar(world)).toEqual({ minutesAboveMax: 52, judgedMaxBacPct: 0.04 });
  });
});

test('a raise made while the clock is behind still comes after the drinks', async () => {
  const world = await createWorld();
  await world.plan();
  await world.drink(3);
  await world.setClock('17:00');
  await setMaximum(world, 0.1);
  expect(await verdictSoFar(world)).toEqual({ minutesAboveMax: 108, judgedMaxBacPct: 0.05 });
});

test('a peak before the first drink is carried in, and is not judged', async () => {
  const world = await createWorld();
  await world.pastNight('20:00', 3);
  expect(world.night.peakCarriedIn).toBe(false);
  await world.setClock('21:00');
  await world.plan();
  await world.drinkAt(['25:00']);
  await world.end();
  expect(world.night).toMatchObject({
    peakBacPct: expect.closeTo(0.067, 3),
    peakCarriedIn: true,
    minutesAboveMax: 0,
  });
  expect(await world.pastNight('60:00', 0)).toMatchObject({
    peakCarriedIn: false,
    judgedMaxBacPct: 0.05,
  });
});
