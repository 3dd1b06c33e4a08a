import { morningAfter } from '@/lib/night/ending';
import { NOW, placeDrink } from '@/lib/night/placement';
import { planOf } from '@/lib/night/plan';
import { isQuiet } from '@/lib/night/quiet';
import { at, DAY, HOUR, iso, MAN, MINUTE } from '../helpers/samples';
import { createWorld, entryOf, failureOf } from '../helpers/world';

let world;
beforeEach(async () => {
  world = await createWorld();
});

const ago = (minutes) => ({ when: { agoMs: minutes * MINUTE } });
const replan = (changes) => world.actions.editPlan({ ...planOf(world.night), ...changes });
const addTo = (night, entry, occasion = 'forgotten') =>
  failureOf(world.actions.addDrink(night.id, entryOf(entry), occasion));

describe('arriving late', () => {
  test('a drink before the start moves it, and the end stays within 24 hours', async () => {
    await world.plan({ plannedEndMs: at('43:00') });
    await world.drink(1, ago(120));
    expect(world.night).toMatchObject({ startAt: iso('18:00'), plannedEndAt: iso('42:00') });
  });

  test('one from before the previous night’s last drink is logged at that limit', async () => {
    await world.pastNight('19:30', 1);
    await world.setClock('20:00');
    await world.plan();
    await world.drink(1, ago(180));
    expect(world.drinks[0].consumedAt).toBe(iso('19:30'));
    expect(world.guidance.currentBacPct).toBeCloseTo(0.047, 3);
  });
});

describe('a quiet night', () => {
  const quietAt = (...clocks) => clocks.map((clock) => isQuiet(world.state.active, at(clock)));
  beforeEach(() => world.plan());

  test('is 12 hours old if it is empty, or 5 hours past its last drink', async () => {
    expect(quietAt('31:59', '32:00')).toEqual([false, true]);
    await world.drinkAt(['21:00']);
    expect(quietAt('25:59', '26:00')).toEqual([false, true]);
  });

  test.each([
    ['a plan change', () => replan({ maxBacPct: 0.04 }), false],
    ['Still out', () => world.actions.confirmStillOut(), false],
    ['saving the plan untouched', () => replan({}), true],
  ])('after %s at 03:00', async (_, act, quietBefore) => {
    await world.drink();
    await world.setClock('27:00:30');
    await act();
    expect(quietAt('31:59', '32:00')).toEqual([quietBefore, true]);
  });

  test('takes no account of stamps ahead of the clock', async () => {
    await world.drinkAt(['20:00', '40:00']);
    expect(quietAt('10:00', '25:00')).toEqual([false, true]);
  });

  test('gives way to an open-ended night with the lower of its first and last maximum', async () => {
    await world.drink();
    await replan({ maxBacPct: 0.08, plannedEndMs: at('25:00') });
    await world.setClock('42:00');
    await world.add(ago(30), 'new_night');
    expect(world.logs.map(({ night }) => night)).toMatchObject([
      { status: 'ended', drinkCount: 1, autoEndNotice: null },
      {
        status: 'active',
        drinkCount: 1,
        startAt: iso('41:30'),
        maxBacPct: 0.05,
        plannedEndAt: null,
      },
    ]);
  });
});

describe('a drink saved as its night goes stale', () => {
  let seen;
  beforeEach(async () => {
    await world.plan();
    await world.drinkAt(['42:00']);
    seen = world.night;
    world.clockMs = at('44:02');
  });

  test.each([
    ['now', {}, '44:02'],
    ['at a typed time', { atMs: at('43:30') }, '43:30'],
  ])('%s starts a new night then', async (_, entry, clock) => {
    await addTo(seen, entry, 'same_night');
    expect([world.night.startAt, world.drinks[0].consumedAt]).toEqual([iso(clock), iso(clock)]);
    expect(world.state.notices).toMatchObject([{ id: seen.id, endedAt: iso('44:00') }]);
  });

  test('from among the old night’s drinks joins those', async () => {
    await addTo(seen, { atMs: at('41:00') }, 'same_night');
    expect(world.night).toMatchObject({ id: seen.id, drinkCount: 2 });
  });
});

describe('a forgotten drink', () => {
  let night;
  const range = () => {
    const log = world.logs.find((other) => other.night.id === night.id);
    return placeDrink(world.logs, log, { occasion: 'forgotten', when: NOW }, null, world.clockMs)
      .range;
  };
  beforeEach(async () => {
    await world.plan();
    await world.drinkAt(['21:00']);
    await world.end();
    night = world.night;
    await world.setClock('33:00');
  });

  test('starts at the last drink, and stretches the night either way', async () => {
    for (const entry of [{}, { atMs: at('19:00') }, { atMs: at('23:00') }])
      await addTo(night, entry);
    expect(world.drinks.map(({ consumedAt }) => consumedAt)).toEqual(
      ['23:00', '21:00', '21:00', '19:00'].map(iso),
    );
    expect(world.night).toMatchObject({ startAt: iso('19:00'), endedAt: iso('23:00') });
  });

  test('goes no further than now or 24 hours', async () => {
    expect(range()).toEqual({ min: at('-3:00'), max: at('33:00') });
    await world.setClock('60:00');
    expect(range().max).toBe(at('44:00'));
    expect(await addTo(night, { atMs: at('44:01') })).toBe('time_out_of_range');
  });

  test('stays between the neighbours’ drinks, and counts tonight by its time', async () => {
    await world.actions.addPastNight({ startMs: at('12:00'), maxBacPct: 0.05 });
    await addTo({ id: world.state.openedNightId }, { atMs: at('13:00') });
    await world.plan({ startMs: at('30:00') });
    await world.drink(1, { atMs: at('32:45') });
    expect(range()).toEqual({ min: at('13:00'), max: at('32:45') });
    await addTo(night, { atMs: at('32:30') });
    expect(world.guidance).toMatchObject({
      state: 'wait',
      currentBacPct: expect.closeTo(0.0335, 4),
    });
  });
});

describe('resuming', () => {
  test('gives the signal of a night that never ended, also after a restart', async () => {
    await world.plan({ plannedEndMs: at('26:00') });
    await world.drinkAt(['20:00', '20:12']);
    await world.setClock('20:43');
    const { estimate } = world.forecast;
    const [row] = world.file.rows().nights;
    await world.end();
    await world.actions.resumeNight();
    expect(world.forecast.estimate).toEqual(estimate);
    await world.restart();
    expect(world.forecast.estimate).toEqual(estimate);
    expect(world.file.rows().nights).toEqual([{ ...row, updatedAt: iso('20:43') }]);
  });

  test('is for the latest night, until it is 24 hours old', async () => {
    const resume = () => failureOf(world.actions.resumeNight());
    await world.pastNight('20:00', 1);
    await world.setClock('43:59');
    expect([await resume(), await resume()]).toEqual([null, 'no_longer_there']);
    await world.end();
    await world.setClock('44:00');
    expect(await resume()).toBe('no_longer_there');
  });
});

test('the morning after lasts 18 hours, or for as long as anything is left', async () => {
  const shownAt = (clock) => morningAfter(world.logs, MAN, at(clock)) !== null;
  await world.pastNight('20:00', 1);
  expect(['37:59', '38:00'].map(shownAt)).toEqual([true, false]);
  await world.drink(11);
  expect(['41:52', '41:53'].map(shownAt)).toEqual([true, false]);
});

describe('adding a past night', () => {
  const add = (startMs, maxBacPct = 0.05) => world.actions.addPastNight({ startMs, maxBacPct });

  test('between two others corrects the later one and tonight, and deleting it restores them', async () => {
    await world.pastNight('-4:00', 2);
    await world.pastNight('17:00', 1);
    await world.setClock('20:00');
    await world.plan();
    const before = { rows: world.file.rows(), guidance: world.guidance };

    await add(at('14:00'));
    const added = { id: world.state.openedNightId };
    for (let count = 0; count < 5; count++) await addTo(added, {});
    expect(world.state.history.nights[0].peakBacPct).toBeCloseTo(0.1116, 4);
    expect(world.guidance).toMatchObject({
      state: 'above_max',
      currentBacPct: expect.closeTo(0.074, 3),
    });

    await world.actions.deleteNight(added.id);
    expect({ rows: world.file.rows(), guidance: world.guidance }).toEqual(before);
  });

  test.each([
    ['11:59', undefined],
    ['12:00', 0],
    ['13:59', 0],
    ['14:00', undefined],
    ['17:59', undefined],
    ['18:00', 1],
    ['20:00', 1],
  ])('from %s, the night in the way is number %s', async (clock, index) => {
    await world.setClock('12:00');
    await world.plan();
    await world.drinkAt(['14:00']);
    await world.end();
    await world.setClock('18:00');
    await world.plan();
    await world.setClock('33:00');
    const inTheWay = world.logs[index]?.night;
    expect(await add(at(clock))).toEqual(
      inTheWay ? { ok: false, failure: 'night_in_the_way', inTheWay } : { ok: true },
    );
  });

  test.each([
    [at('20:01'), 0.05, 'time_out_of_range'],
    [at('20:00') - 3700 * DAY, 0.05, 'time_out_of_range'],
    [at('20:00') - 3650 * DAY, 0.05, null],
    [at('20:00') - HOUR, 0.2, 'out_of_range'],
  ])('%#: has limits', async (startMs, maxBacPct, failure) => {
    expect(await failureOf(add(startMs, maxBacPct))).toBe(failure);
  });
});

test('a night can take the current profile, which repairs its peak and verdict', async () => {
  await world.actions.updateProfile({ weightKg: 154 });
  const night = await world.pastNight('20:00', 3);
  expect(night.minutesAboveMax).toBe(0);
  await world.actions.updateProfile({ weightKg: 70 });
  await world.actions.applyCurrentProfile(night.id);
  expect(world.night).toMatchObject({
    weightKg: 70,
    peakBacPct: expect.closeTo(0.075, 3),
    minutesAboveMax: 108,
  });
});
