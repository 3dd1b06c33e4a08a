import { planOf } from '@/lib/night/plan';
import { at, IPA, MAN, OPEN_PLAN } from '../helpers/samples';
import { createWorld, entryOf, failureOf } from '../helpers/world';

/** An auto-ended night, one that carries into the next, and an active one, with all of it loaded. */
async function busyWorld() {
  const world = await createWorld();
  await world.setClock('-10:00');
  await world.plan();
  await world.pastNight('18:00', 3);
  await world.pastNight('19:00', 1);
  await world.setClock('20:00');
  await world.plan();
  await world.drink(1, { ...IPA, remember: true });
  await world.actions.openNight(past(world).night.id);
  return world;
}

const past = (world) => world.logs[1];
const after = (step) => async () => {
  const world = await busyWorld();
  await step(world);
  return world;
};
const ended = after((world) => world.end());
const cider = entryOf({ name: 'Cider' });

/** For each action: its arguments, how many rows it adds, and any other world that it needs. */
const CASES = {
  createProfile: [() => [MAN], 1, () => createWorld({ profile: null })],
  updateProfile: [() => [{ weightKg: 80 }], 0],
  startNight: [() => [OPEN_PLAN], 1, ended],
  editPlan: [(w) => [{ ...planOf(w.night), maxBacPct: 0.06 }], 0],
  confirmStillOut: [() => [], 0],
  endNight: [() => [], 0],
  resumeNight: [() => [], 0, ended],
  repairClock: [() => [], 0, after((w) => w.setClock('19:30'))],
  addPastNight: [() => [{ startMs: at('16:00'), maxBacPct: 0.05 }], 1],
  applyCurrentProfile: [
    (w) => [past(w).night.id],
    0,
    after((w) => w.actions.updateProfile({ weightKg: 60 })),
  ],
  dismissNotice: [(w) => [w.state.notices[0].id], 0],
  deleteNight: [(w) => [past(w).night.id], -4],
  'deleteNight (the latest)': [(w) => [w.night.id], -2, ended],
  addDrink: [(w) => [w.night.id, cider, 'same_night'], 1],
  'addDrink (with a recent drink and a new unit)': [
    (w) => [w.night.id, { ...cider, remember: true, typedIn: 'floz' }, 'same_night'],
    2,
  ],
  'addDrink (starting a night)': [(w) => [w.night.id, cider, 'new_night'], 2],
  'addDrink (to a past night)': [(w) => [past(w).night.id, cider, 'forgotten'], 1],
  repeatDrink: [(w) => [w.night.id, 'same_night'], 1],
  editDrink: [(w) => [past(w).drinks[0], entryOf(IPA)], 0],
  deleteDrink: [(w) => [past(w).drinks[0]], -1],
  undo: [() => [], -2],
  removePreset: [(w) => [w.state.presets[0].id], -1],
  loadMoreHistory: [() => [], 0, () => createWorld().then((w) => w.longHistory())],
  openNight: [(w) => [w.logs[2].night.id], 0],
};

const rowCount = (world) => Object.values(world.file.rows()).flat().length;

test('every action has a case', async () => {
  const { open, tick, deleteAllData, ...others } = (await createWorld()).actions;
  expect(Object.keys(CASES)).toEqual(expect.arrayContaining(Object.keys(others)));
});

test.each(Object.entries(CASES))(
  '%s: a failure up to the commit changes nothing, and one after it shows no stale state',
  async (name, [argsOf, added, build = busyWorld]) => {
    const run = (world) => failureOf(world.actions[name.split(' ')[0]](...argsOf(world)));
    const clean = await build();
    const first = clean.file.statements.length;
    expect(await run(clean)).toBeNull();
    const statements = clean.file.statements.slice(first);
    expect(statements).not.toEqual([]);

    for (const failing of statements.keys()) {
      const world = await build();
      const before = { rows: world.file.rows(), state: world.state, count: rowCount(world) };
      world.file.failWhen = (_, index) => index === first + failing;

      if (statements.slice(0, failing).includes('COMMIT')) {
        expect(await run(world)).toBeNull();
        expect(world.state).toMatchObject({ phase: 'unreadable', active: null });
      } else {
        expect(await run(world)).toBe('storage');
        expect(world.file.rows()).toEqual(before.rows);
        expect(world.state).toEqual(before.state);
        expect(await run(world)).toBeNull();
      }
      expect(rowCount(world)).toBe(before.count + added);
      world.file.dispose();
    }
  },
);

test('Delete all data leaves no name behind even if no statement works', async () => {
  const world = await busyWorld();
  world.file.failWhen = (sql) => sql.includes('DELETE FROM');
  expect(await failureOf(world.actions.deleteAllData())).toBeNull();
  expect(Buffer.from(world.file.bytes()).includes('Beer')).toBe(false);
});

test('a real read-only database refuses the write, and the retry works', async () => {
  const world = await busyWorld();
  world.file.exec('PRAGMA query_only = ON');
  expect(await failureOf(world.add())).toBe('storage');
  await world.drink();
  expect(world.drinks).toHaveLength(2);
});

test('if a stale night cannot be ended, its signal is still not green', async () => {
  const world = await busyWorld();
  world.file.failWhen = (sql) => sql === 'COMMIT';
  expect(await failureOf(world.setClock('45:00'))).toBe('storage');
  expect(world.guidance.state).toBe('none_before_end');
});
