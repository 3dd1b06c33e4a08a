import { planOf } from '@/lib/night/plan';
import { BEER, IPA, MAN, OPEN_PLAN, at } from '../helpers/samples';
import { createWorld } from '../helpers/world';

/** An auto-ended night, one that carries into the next, and an active one, with all of it loaded. */
async function busyWorld() {
  const world = await createWorld();
  await world.setClock('-10:00');
  await world.plan();
  await world.pastNight('18:00', 3);
  await world.pastNight('19:00', 1);
  await world.setClock('20:00');
  await world.plan();
  await world.actions.addDrink(world.night, { ...IPA, atMs: null }, 'ml');
  await world.actions.openNight(past(world).night);
  return world;
}

const past = (world) => world.state.recent[1];
const after = (step) => async () => {
  const world = await busyWorld();
  await step(world);
  return world;
};
const entry = { ...BEER, name: 'Cider', atMs: null };

/** For each action: how to run it, how many rows it adds, and any other world that it needs. */
const CASES = {
  createProfile: [() => [MAN], 1, () => createWorld({ profile: null })],
  updateProfile: [() => [{ weightKg: 80 }], 0],
  deleteAllData: [() => [], -11],
  startNight: [() => [OPEN_PLAN], 1, after((w) => w.end())],
  editPlan: [(w) => [{ ...planOf(w.night), maxBacPct: 0.06 }], 0],
  endNight: [() => [], 0],
  endStaleNight: [() => [], 0, after((w) => (w.clockMs = at('45:00')))],
  dismissNotice: [(w) => [w.state.notices[0]], 0],
  deleteNight: [(w) => [past(w).night], -4],
  'deleteNight (the latest)': [(w) => [w.night], -2, after((w) => w.end())],
  addDrink: [(w) => [w.night, entry], 1],
  'addDrink (typed, with a recent drink and a new unit)': [(w) => [w.night, entry, 'floz'], 2],
  'addDrink (to a past night)': [(w) => [past(w).night, entry], 1],
  editDrink: [(w) => [past(w).night, past(w).drinks[0].id, { ...IPA, atMs: null }], 0],
  deleteDrink: [(w) => [past(w).night, past(w).drinks[0].id], -1],
  undo: [() => [], -2],
  removePreset: [(w) => [w.state.presets[0].id], -1],
  loadMoreHistory: [() => [], 0, () => createWorld().then((w) => w.longHistory())],
  openNight: [(w) => [w.state.recent[2].night], 0],
};

const rowCount = (world) => Object.values(world.file.rows()).flat().length;

test('every action has a case', async () => {
  const { open, tick, ...others } = (await createWorld()).actions;
  expect(Object.keys(CASES)).toEqual(expect.arrayContaining(Object.keys(others)));
});

test.each(Object.entries(CASES))(
  '%s: a failure at any statement changes nothing',
  async (name, [argsOf, added, build = busyWorld]) => {
    const run = (world) => world.actions[name.split(' ')[0]](...argsOf(world));
    const clean = await build();
    const first = clean.file.statements.length;
    expect(await run(clean)).toBeNull();
    // VACUUM comes after the commit, and has its own test below.
    const count = clean.file.statements.slice(first).filter((sql) => sql !== 'VACUUM').length;
    expect(count).toBeGreaterThan(0);

    for (let failing = first; failing < first + count; failing++) {
      const world = await build();
      const before = { rows: world.file.rows(), state: world.state, count: rowCount(world) };
      world.file.failWhen = (_, index) => index === failing;

      expect(await run(world)).toBe('storage');
      expect(world.file.rows()).toEqual(before.rows);
      expect(world.state).toBe(before.state);

      expect(await run(world)).toBeNull();
      expect(rowCount(world)).toBe(before.count + added);
    }
  },
);

test('Delete all data leaves no name behind even if VACUUM fails', async () => {
  const world = await busyWorld();
  world.file.failWhen = (sql) => sql === 'VACUUM';
  expect(await world.actions.deleteAllData()).toBeNull();
  expect(Buffer.from(world.file.bytes()).includes('Beer')).toBe(false);
});

test('a real read-only database refuses the write, and the retry works', async () => {
  const world = await busyWorld();
  world.file.exec('PRAGMA query_only = ON');
  expect(await world.actions.addDrink(world.night, entry)).toBe('storage');
  await world.drink();
  expect(world.drinks).toHaveLength(2);
});

test('if a stale night cannot be ended, its signal is still not green', async () => {
  const world = await busyWorld();
  world.file.failWhen = () => true;
  expect(await world.setClock('45:00')).toBe('storage');
  expect(world.forecast.estimate.guidance.state).toBe('none_before_end');
});
