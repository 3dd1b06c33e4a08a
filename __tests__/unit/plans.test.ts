import { historyItems } from '@/components/history/historyItems';
import { countsNow, leftOver } from '@/lib/night/carryOver';
import { correctedVerdicts, keptMaximum } from '@/lib/night/verdict';
import { DEFAULT_PLAN, endProblem, planLike, planOf, startRange } from '@/lib/night/plan';
import { at, DAY, HOUR, iso, MAN, MINUTE, OPEN_PLAN, SHOT } from '../helpers/samples';
import { createWorld, failureOf } from '../helpers/world';

let world;
beforeEach(async () => {
  world = await createWorld();
});

const start = (plan) => failureOf(world.actions.startNight({ ...OPEN_PLAN, ...plan }));
const edit = (changes) => failureOf(world.actions.editPlan({ ...planOf(world.night), ...changes }));
const guidance = () => world.forecast.estimate.guidance;

describe('starting a night', () => {
  test('stores the plan, with its times floored to the minute', async () => {
    await world.setClock('20:00:40');
    await world.actions.startNight({ ...DEFAULT_PLAN, plannedEndMs: at('25:00:30') });
    expect(world.night).toEqual({
      id: expect.any(String),
      status: 'active',
      startAt: iso('20:00'),
      plannedEndAt: iso('25:00'),
      maxBacPct: 0.05,
      firstMaxBacPct: 0.05,
      maxChanges: [],
      maxRaisedAt: null,
      drinkCount: 0,
      totalGrams: 0,
      confirmedAt: iso('20:00:40'),
      createdAt: iso('20:00:40'),
      updatedAt: iso('20:00:40'),
    });
  });

  test.each([
    [{ maxBacPct: 0.01 }, null],
    [{ maxBacPct: 0.15 }, null],
    [{ maxBacPct: 0.009 }, 'out_of_range'],
    [{ maxBacPct: 0.151 }, 'out_of_range'],
    [{ maxBacPct: NaN }, 'out_of_range'],
    [{ startMs: at('08:00') }, null],
    [{ startMs: at('07:59') }, 'time_out_of_range'],
    [{ startMs: at('20:01') }, 'time_out_of_range'],
    [{ plannedEndMs: at('20:00') }, 'time_out_of_range'],
    [{ plannedEndMs: at('20:01') }, null],
    [{ plannedEndMs: at('44:00') }, null],
    [{ plannedEndMs: at('44:01') }, 'time_out_of_range'],
    [{ startMs: at('19:00'), plannedEndMs: at('43:01') }, 'time_out_of_range'],
    [{ startMs: at('19:00'), plannedEndMs: at('19:30') }, 'time_out_of_range'],
  ])('%j gives %s', async (plan, outcome) => {
    expect(await start(plan)).toBe(outcome);
  });

  test('names what is wrong with an end', () => {
    const problem = (clock) => endProblem({ ...OPEN_PLAN, plannedEndMs: at(clock) }, at('20:00'));
    expect(['19:00', '21:00', '45:00'].map(problem)).toEqual([
      'end_too_early',
      null,
      'end_too_late',
    ]);
  });

  test('only one is active, even when Start is tapped twice', async () => {
    expect(await Promise.all([start(), start()])).toEqual([null, 'night_already_active']);
  });

  test('needs a profile, even when Start was queued behind Delete all data', async () => {
    const [, outcome] = await Promise.all([world.actions.deleteAllData(), start()]);
    expect(outcome).toBe('no_longer_there');
  });

  test('cannot begin before the previous night’s start or last drink', async () => {
    await world.pastNight('18:00', 0);
    await world.setClock('19:00');
    expect(startRange(world.logs, at('19:00'))).toEqual({
      min: at('18:00'),
      max: at('19:00'),
    });
    await world.plan({ startMs: at('18:10') });
    await world.drink(1, { atMs: at('18:20') });
    await world.drink(1, { atMs: at('18:40') });
    await world.end();
    expect(await start({ startMs: at('18:39') })).toBe('time_out_of_range');
    expect(await start({ startMs: at('18:40') })).toBeNull();
  });

  test('last time’s plan is its first maximum, and the next such end time', async () => {
    await world.plan({ maxBacPct: 0.04, plannedEndMs: at('25:00') });
    await world.drink();
    await edit({ maxBacPct: 0.08 });
    expect(planLike(world.night, at('61:00'), 'UTC').plannedEndMs).toBe(at('73:00'));
    expect(planLike(world.night, at('60:59'), 'UTC').plannedEndMs).toBeNull();
    expect(planLike(world.night, at('68:00'), 'UTC')).toEqual({
      maxBacPct: 0.04,
      startMs: null,
      plannedEndMs: at('73:00'),
    });
    await edit({ maxBacPct: 0.03, plannedEndMs: null });
    expect(planLike(world.night, at('68:00'), 'UTC')).toEqual({ ...OPEN_PLAN, maxBacPct: 0.03 });
  });
});

describe('editing the plan', () => {
  beforeEach(async () => {
    await world.plan({ plannedEndMs: at('22:00') });
    await world.setClock('21:00');
  });

  test('before the first drink, a change replaces the plan', async () => {
    await edit({ maxBacPct: 0.08 });
    expect(world.night).toMatchObject({ firstMaxBacPct: 0.08, maxChanges: [], maxRaisedAt: null });
  });

  test('a raise is recorded beside the first maximum, and nothing else is one', async () => {
    await world.drink();
    await edit({ maxBacPct: 0.05 });
    await edit({ maxBacPct: 0.045 });
    expect(world.night.maxRaisedAt).toBeNull();
    await world.setClock('21:30');
    await edit({ maxBacPct: 0.08 });
    await world.end();
    expect(world.night).toMatchObject({
      maxBacPct: 0.08,
      firstMaxBacPct: 0.05,
      maxRaisedAt: iso('21:30'),
    });
  });

  test('an end that has passed may stay, but not be set', async () => {
    await world.setClock('23:00');
    expect(await edit({ maxBacPct: 0.04 })).toBeNull();
    expect(await edit({ plannedEndMs: at('22:30') })).toBe('time_out_of_range');
    expect(await edit({ startMs: at('22:00') })).toBe('time_out_of_range');
  });

  test('the start moves back 12 hours at most, and never past the first drink', async () => {
    await world.drink(1, { atMs: at('20:30') });
    await world.drink(2);
    expect(startRange(world.logs, at('21:00'))).toEqual({
      min: at('09:00'),
      max: at('20:30'),
    });
    expect(await edit({ startMs: at('20:31') })).toBe('time_out_of_range');
    expect(await edit({ startMs: at('20:30') })).toBeNull();
    expect(world.logs).toHaveLength(1);
    expect(world.drinks).toHaveLength(3);
  });

  test('a start more than 12 hours ago may stay', async () => {
    await world.setClock('40:00');
    expect(await edit({ plannedEndMs: null })).toBeNull();
  });

  test('an ended night has no plan to edit', async () => {
    await world.end();
    expect(await failureOf(world.actions.editPlan(OPEN_PLAN))).toBe('no_longer_there');
  });
});

describe('ending a night', () => {
  test('the peak counts drinks still absorbing', async () => {
    await world.plan();
    await world.drink(3, SHOT);
    await world.setClock('20:05');
    await world.end();
    expect(world.night).toMatchObject({
      status: 'ended',
      endedAt: iso('20:05'),
      peakBacPct: expect.closeTo(0.072, 3),
      autoEndNotice: null,
    });
    expect(keptMaximum(world.night)).toBe(false);
  });

  test('a night ends by itself at 24 hours, and its notice stays until dismissed', async () => {
    await world.plan();
    await world.setClock('43:59:59');
    expect(world.night.status).toBe('active');
    await world.setClock('44:00');
    expect(world.state.notices).toHaveLength(1);

    await world.plan();
    await world.setClock('200:00');
    await world.restart();
    expect(world.state.notices.map(({ endedAt }) => endedAt)).toEqual([iso('44:00'), iso('68:00')]);
    await world.actions.dismissNotice(world.state.notices[0].id);
    await world.restart();
    expect(world.state.notices.map(({ endedAt }) => endedAt)).toEqual([iso('68:00')]);
  });

  test('dismissing the notice of a night that has just been deleted does not bring it back', async () => {
    await world.plan();
    await world.setClock('44:00');
    const [night] = world.state.notices;
    await world.actions.deleteNight(night.id);
    expect(await failureOf(world.actions.dismissNotice(night.id))).toBe('no_longer_there');
  });

  test('a profile edit changes the active night at once, and never an ended one', async () => {
    const past = await world.pastNight('20:00', 2);
    const pastChart = world.forecast.estimate.curve;
    await world.actions.updateProfile({
      weightKg: 80,
      sex: 'female',
      eliminationRatePctPerH: 0.02,
    });
    await world.setClock('100:00');
    await world.edit(world.drinks[0], { name: 'Lager' });
    expect(world.night.peakBacPct).toBe(past.peakBacPct);
    expect(world.forecast.estimate.curve).toEqual(pastChart);

    await world.plan();
    await world.drink();
    await world.actions.updateProfile({ weightKg: 50 });
    expect(world.forecast.estimate.peakBacPct).toBeCloseTo(0.03734, 5);
  });

  test('a past night is drawn to 12 hours after its last drink, whenever it is opened', async () => {
    await world.plan();
    await world.setClock('22:00');
    await world.drink(15);
    await world.end();
    await world.setClock('500:00');
    expect(world.forecast.estimate.curve.at(-1).tMs).toBe(at('34:00'));
  });
});

describe('alcohol carries from night to night', () => {
  test('into the next plan, until the earlier night is deleted', async () => {
    const earlier = await world.pastNight('20:00', 3);
    await world.setClock('21:00');
    await world.plan();
    expect(guidance()).toMatchObject({
      state: 'above_max',
      currentBacPct: expect.closeTo(0.067, 3),
    });
    expect(countsNow(world.logs, earlier.id, MAN, at('25:28'))).toBe(true);
    expect(countsNow(world.logs, earlier.id, MAN, at('25:29'))).toBe(false);
    await world.actions.deleteNight(earlier.id);
    expect(guidance()).toMatchObject({ state: 'fits', currentBacPct: 0 });
  });

  test('between nights that begin in the same millisecond', async () => {
    await world.pastNight('20:00', 1);
    await world.pastNight('20:00', 1);
    await world.plan();
    expect(guidance().nextFitAt).toBe(iso('21:50'));
  });

  test('for 14 days before a night’s start, all through that night', async () => {
    await world.plan();
    await world.setClock('43:00');
    await world.drink(2, { volumeMl: 2000, abvPct: 96 });
    await world.end();
    const lastMs = at('43:00') + 14 * DAY;
    expect(leftOver(world.logs, MAN, lastMs).bacPct).toBeCloseTo(1.325, 3);
    expect(leftOver(world.logs, MAN, lastMs + MINUTE)).toBeNull();
    for (const days of [3, 2, 1]) await world.pastNight(lastMs - days * DAY, 0);
    await world.setClock(lastMs);
    await world.plan();
    await world.setClock(lastMs + DAY - MINUTE);
    await world.restart();
    expect(guidance().currentBacPct).toBeCloseTo(0.965, 3);
  });

  test('a change to a past night corrects the stored peaks of later ones, not earlier ones', async () => {
    await world.pastNight('10:00', 1);
    const middle = await world.pastNight('20:00', 3);
    const [drink] = world.drinks;
    await world.pastNight('21:00', 0);
    const peaks = () =>
      world.file
        .query('SELECT round(peakBacPct, 3) AS peak FROM nights ORDER BY startAt')
        .map(({ peak }) => peak);
    expect(peaks()).toEqual([0.02, 0.075, 0.067]);
    await world.actions.deleteDrink(drink);
    expect(peaks()).toEqual([0.02, 0.047, 0.04]);
    await world.actions.deleteNight(middle.id);
    expect(peaks()).toEqual([0.02, 0]);
  });

  test('an earlier night keeps what was carried into it from beyond a change’s reach', async () => {
    await world.pastNight('20:00', 10);
    const morning = await world.pastNight('30:00', 0);
    expect(morning.peakBacPct).toBeCloseTo(0.123, 3);
    expect(correctedVerdicts(world.logs, at('20:00'))).toEqual([]);
    await world.pastNight(at('25:00') + 15 * DAY, 0);
    await world.drink();
    expect(world.state.history.nights[1]).toEqual(morning);
  });

  test('a clock set back cannot start a night before the one that it should carry', async () => {
    await world.pastNight('20:00', 3);
    await world.setClock(at('20:00') - 72 * HOUR);
    await world.plan();
    expect(guidance()).toMatchObject({ state: 'wait', nextFitAt: iso('-49:40') });
  });
});

test('History loads more on request, and shows only whole months', async () => {
  await world.longHistory(300);
  const shown = () => historyItems(world.state.history, 'UTC');
  expect(shown().at(-1).night.startAt).toBe('2026-12-01T20:00:00.000Z');
  await world.actions.loadMoreHistory();
  expect(shown().at(-1).night.startAt).toBe('2026-10-01T20:00:00.000Z');
  await world.actions.loadMoreHistory();
  await world.actions.loadMoreHistory();
  expect([shown().length, world.state.history.wholeFromMs]).toEqual([300, null]);
});
