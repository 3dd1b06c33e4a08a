import { carriedOverPct } from '@/lib/night/carryOver';
import { correctedPeaks, keptMaximum } from '@/lib/night/ending';
import { DEFAULT_PLAN, endProblem, planLike, planOf, startRange } from '@/lib/night/plan';
import { at, BEER, HOUR, iso, MAN, MINUTE, OPEN_PLAN, SHOT } from '../helpers/samples';
import { createWorld } from '../helpers/world';

let world;
beforeEach(async () => {
  world = await createWorld();
});

const start = (plan) => world.actions.startNight({ ...OPEN_PLAN, ...plan });
const edit = (changes) => world.actions.editPlan({ ...planOf(world.night), ...changes });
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
      maxRaisedAt: null,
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
    expect(['19:00', '21:00', '45:00'].map(problem)).toEqual(['end_passed', null, 'end_too_late']);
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
    expect(startRange(world.state.recent, at('19:00'))).toEqual({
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
    await edit({ maxBacPct: 0.08 });
    expect(planLike(world.night, at('68:00'))).toEqual({
      maxBacPct: 0.04,
      startMs: null,
      plannedEndMs: at('73:00'),
    });
    await edit({ maxBacPct: 0.03, plannedEndMs: null });
    expect(planLike(world.night, at('68:00'))).toEqual({ ...OPEN_PLAN, maxBacPct: 0.03 });
  });
});

describe('editing the plan', () => {
  beforeEach(async () => {
    await world.plan({ plannedEndMs: at('22:00') });
    await world.setClock('21:00');
  });

  test('a raise is recorded beside the first maximum, and nothing else is one', async () => {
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
    expect(startRange(world.state.recent, at('21:00'))).toEqual({
      min: at('09:00'),
      max: at('20:30'),
    });
    expect(await edit({ startMs: at('20:31') })).toBe('time_out_of_range');
    expect(await edit({ startMs: at('20:30') })).toBeNull();
    expect(world.state.recent).toHaveLength(1);
    expect(world.drinks).toHaveLength(3);
  });

  test('a start more than 12 hours ago may stay', async () => {
    await world.setClock('40:00');
    expect(await edit({ plannedEndMs: null })).toBeNull();
  });

  test('an ended night has no plan to edit', async () => {
    await world.end();
    expect(await world.actions.editPlan(OPEN_PLAN)).toBe('no_longer_there');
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
    expect(keptMaximum({ ...world.night, peakBacPct: 0.05 })).toBe(true);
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
    await world.actions.dismissNotice(world.state.notices[0]);
    await world.restart();
    expect(world.state.notices.map(({ endedAt }) => endedAt)).toEqual([iso('68:00')]);
  });

  test('dismissing the notice of a night that has just been deleted does not bring it back', async () => {
    await world.plan();
    await world.setClock('44:00');
    const [night] = world.state.notices;
    await world.actions.deleteNight(night);
    expect(await world.actions.dismissNotice(night)).toBe('no_longer_there');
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
    await world.actions.editDrink(past, world.drinks[0].id, {
      ...BEER,
      name: 'Lager',
      atMs: at('20:00'),
    });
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
    expect(world.forecast.carriedPct).toBeCloseTo(0.067, 3);
    await world.actions.deleteNight(earlier);
    expect(guidance()).toMatchObject({ state: 'fits', currentBacPct: 0 });
  });

  test('between nights that begin in the same millisecond', async () => {
    await world.pastNight('20:00', 1);
    await world.pastNight('20:00', 1);
    await world.plan();
    expect(guidance().nextFitAt).toBe(iso('21:50'));
    expect(world.forecast.carriedPct).toBeCloseTo(0.0547, 4);
  });

  test('for exactly 48 hours', async () => {
    await world.plan();
    await world.setClock('43:00');
    await world.drink(40);
    await world.end();
    expect(carriedOverPct(world.state.recent, MAN, at('91:00:30'))).toBeCloseTo(0.374, 3);
    expect(carriedOverPct(world.state.recent, MAN, at('91:01'))).toBe(0);
    await world.setClock('91:00');
    await world.plan();
    await world.restart();
    expect(guidance().currentBacPct).toBeCloseTo(0.374, 3);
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
    await world.actions.deleteDrink(middle, drink.id);
    expect(peaks()).toEqual([0.02, 0.047, 0.04]);
    await world.actions.deleteNight(middle);
    expect(peaks()).toEqual([0.02, 0]);
  });

  test('an earlier night keeps what was carried into it from beyond a change’s reach', async () => {
    await world.pastNight('20:00', 10);
    const morning = await world.pastNight('30:00', 0);
    expect(morning.peakBacPct).toBeCloseTo(0.123, 3);
    expect(correctedPeaks(world.state.recent, iso('20:00'))).toEqual([]);
    await world.pastNight('100:00', 0);
    await world.drink();
    expect(world.state.history.summaries[1].night).toEqual(morning);
  });

  test('a clock set back cannot start a night before the one that it should carry', async () => {
    await world.pastNight('20:00', 3);
    await world.setClock(at('20:00') - 72 * HOUR);
    await world.plan();
    expect(guidance()).toMatchObject({ state: 'wait', nextFitAt: iso('23:40') });
  });
});

test('History loads whole months, page by page', async () => {
  for (let day = 0; day < 75; day++)
    await world.pastNight(at('20:00') + day * 24 * HOUR + MINUTE, 0);
  await world.restart();
  const counts = [world.state.history.summaries.length];
  while (world.state.history.olderThan !== null) {
    await world.actions.loadMoreHistory();
    counts.push(world.state.history.summaries.length);
  }
  expect(counts).toEqual([23, 51, 75, 75]);
});
