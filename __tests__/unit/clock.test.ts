import { drinkWaits } from '@/lib/night/advice';
import { checkClock } from '@/lib/night/clock';
import { planOf } from '@/lib/night/plan';
import { at, DAY, HOUR, iso, MINUTE, SHOT } from '../helpers/samples';
import { createWorld, failureOf } from '../helpers/world';

const YEAR = 365 * DAY;

let world;
beforeEach(async () => {
  world = await createWorld();
});

const clockCheck = () => checkClock(world.logs, world.state.nowMs);
const drinkTimes = () => world.drinks.map(({ consumedAt }) => consumedAt);
const repair = () => failureOf(world.actions.repairClock());

describe('a stamp ahead of the clock', () => {
  beforeEach(async () => {
    await world.plan();
    await world.drink(2);
  });

  test('gets a notice from three minutes, and only then a repair', async () => {
    await world.setClock('19:58');
    expect([clockCheck(), await repair()]).toEqual(['agrees', 'no_longer_there']);
    await world.setClock('19:57:59');
    expect([clockCheck(), await repair(), clockCheck()]).toEqual(['repairable', null, 'agrees']);
  });

  test('counts as now, and a new drink takes its stamp and is the one to repeat', async () => {
    await world.setClock('17:00');
    expect(world.guidance).toEqual({ state: 'wait', nextFitAt: iso('18:50'), currentBacPct: 0 });
    await world.drink(1, SHOT);
    expect(world.drinks[0]).toMatchObject({ name: 'Shot', consumedAt: iso('20:00') });
  });

  test('counts from an ended night too, and a new night takes its stamp', async () => {
    await world.end();
    await world.setClock('17:00');
    await world.plan({ plannedEndMs: at('19:00') });
    expect(world.night.startAt).toBe('2027-01-08T20:00:00.001Z');
    expect(world.guidance.nextFitAt).toBe(iso('18:50'));
    await repair();
    expect(world.night).toMatchObject({
      startAt: '2027-01-08T17:00:00.001Z',
      plannedEndAt: iso('19:00'),
    });
  });

  test('a year ahead, “ago” logs as now, so that the repair cannot bury the drink', async () => {
    await world.setClock(at('20:00') - YEAR);
    await world.drink(1, { when: { agoMs: HOUR } });
    await repair();
    expect(new Set(drinkTimes())).toEqual(new Set([new Date(world.clockMs).toISOString()]));
  });
});

describe('the repair', () => {
  test('moves only what is ahead, keeps the gaps, and takes the start back if it must', async () => {
    await world.plan({ plannedEndMs: at('26:00') });
    await world.drinkAt(['20:10', '21:00', '24:30']);
    await world.setClock('20:30:20');
    await repair();
    expect(drinkTimes()).toEqual(['20:30', '20:10', '17:00'].map(iso));
    expect(world.night).toMatchObject({ startAt: iso('17:00'), plannedEndAt: iso('26:00') });
  });

  test('moves a night’s other times with its start, and its verdict stands', async () => {
    await world.setClock(at('20:00') + YEAR);
    await world.plan({ plannedEndMs: at('25:00') + YEAR });
    await world.drink(3);
    await world.setClock(at('21:00') + YEAR);
    await world.actions.editPlan({ ...planOf(world.night), maxBacPct: 0.15 });
    await world.drinkAt([at('22:00') + YEAR]);
    await world.end();
    const { minutesAboveMax } = world.night;
    await world.setClock('22:00');
    await repair();
    expect(world.night).toMatchObject({
      startAt: iso('20:00'),
      createdAt: iso('20:00'),
      plannedEndAt: iso('25:00'),
      maxChanges: [{ at: iso('21:00'), maxBacPct: 0.15 }],
      maxRaisedAt: iso('21:00'),
      confirmedAt: iso('21:00'),
      endedAt: iso('22:00'),
      minutesAboveMax,
    });
  });

  test('keeps the active night the last, so that every drink still counts', async () => {
    await world.pastNight('21:00', 1);
    await world.setClock('22:30');
    await world.plan();
    await world.drinkAt(['22:30', '24:00']);
    await world.setClock('22:00');
    await repair();
    expect(drinkTimes()).toEqual(['22:00', '20:30'].map(iso));
    expect(world.state.active.night.id).toBe(world.night.id);
    expect(world.forecast.input.drinks).toHaveLength(3);
  });

  test('keeps a night within 24 hours when two wrong clocks stamped it and the next', async () => {
    await world.plan();
    await world.drinkAt(['20:00', '23:00']);
    await world.pastNight(at('20:00') + YEAR, 1);
    await world.setClock('21:00');
    await repair();
    expect(world.logs[0].drinks.map(({ consumedAt }) => consumedAt)).toEqual(
      ['20:00', '-3:00'].map(iso),
    );
  });
});

test('with more than two nights ahead there is no repair and no advice, until the clock is right', async () => {
  for (const days of [40, 30, 20]) await world.pastNight(at('20:00') - days * DAY, 1);
  await world.pastNight('19:00', 2);
  await world.plan();
  await world.setClock(at('20:00') - 20 * DAY);
  expect(clockCheck()).toBe('repairable');
  for (const nowMs of [at('20:00') - 20 * DAY - MINUTE, 0]) {
    await world.setClock(nowMs);
    expect([clockCheck(), await repair()]).toEqual(['beyond_repair', 'no_longer_there']);
    expect(drinkWaits(world.logs, world.forecast.input)(14)).toBeNull();
  }
  await world.drink();
  await world.setClock('19:30');
  expect([clockCheck(), world.guidance.state]).toEqual(['agrees', 'above_max']);
});

test('a repaired drink that lands in another’s minute is still the one to repeat', async () => {
  await world.plan();
  await world.drinkAt(['20:00:50']);
  await world.drinkAt(['23:00:10'], SHOT);
  await world.setClock('20:00:55');
  await repair();
  expect(drinkTimes()).toEqual([iso('20:00'), iso('20:00')]);
  expect(world.drinks.map(({ name }) => name)).toEqual(['Shot', 'Beer']);
});
