import { keepUnchanged } from '@/lib/store/keepUnchanged';
import { IPA } from '../helpers/samples';
import { createWorld, failureOf, reportedBugs } from '../helpers/world';

let world;
beforeEach(async () => {
  world = await createWorld();
  await world.pastNight('12:00', 2);
  await world.setClock('20:00');
  await world.plan();
  await world.drink();
});

test('a read that fails after a good write is not a failed save, and takes the signal away', async () => {
  let committed = false;
  world.file.failWhen = (sql) => committed || ((committed = sql === 'COMMIT'), false);
  expect(await world.add()).toEqual({ ok: true });
  expect(world.state).toMatchObject({ phase: 'unreadable', active: null });
  world.file.failWhen = null;
  await world.actions.open();
  expect(world.drinks).toHaveLength(2);
});

test('a bug goes to onError and the error screen, and is not called a storage failure', async () => {
  expect(await failureOf(world.add({ name: null }))).toBe('crashed');
  expect(reportedBugs.splice(0)).toEqual([expect.objectContaining({ name: 'TypeError' })]);
  expect(world.state.phase).toBe('crashed');
  await world.actions.open();
  expect([world.state.phase, world.drinks.length]).toEqual(['ready', 1]);
});

test('logging a drink reads no ended night, and leaves all else the very same objects', async () => {
  const before = world.state;
  world.file.rowsRead.length = 0;
  await world.drink(1, IPA);
  expect(world.file.rowsRead.filter(({ status }) => status === 'ended')).toEqual([]);
  for (const part of ['history', 'earlierLogs', 'notices', 'profile', 'presets']) {
    expect(world.state[part]).toBe(before[part]);
  }
  expect(world.drinks[1]).toBe(before.active.drinks[0]);
});

test('an ordinary tick reads nothing', async () => {
  world.file.statements.length = 0;
  await world.setClock('20:01');
  expect(world.file.statements).toEqual([]);
});

test.each([
  [{ a: 1, b: 2 }, { a: 1 }],
  [
    { a: 1, b: undefined },
    { a: 1, c: undefined },
  ],
  [
    [{ id: 'a' }, { id: 'b' }],
    [{ id: 'b' }, { id: 'a' }],
  ],
  [[1, 2], [1]],
  [{ a: [] }, { a: {} }],
  [{ a: {} }, { a: null }],
])('reusing parts of %j still gives %j', (known, fresh) => {
  expect(keepUnchanged(known, fresh)).toStrictEqual(fresh);
});
