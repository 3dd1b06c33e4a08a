import { MIGRATIONS } from '@/lib/storage/migrations';
import { IPA } from '../helpers/samples';
import { createSqlFile } from '../helpers/sqlFile';
import { createWorld } from '../helpers/world';

describe('a database that cannot be opened', () => {
  const garbage = async () => Buffer.alloc(8192, 'not a database');
  const altered = (sql) => async () => {
    const { file } = await createWorld();
    file.exec(sql);
    return file.bytes();
  };
  const damaged = async () => (await createWorld()).file.bytes().fill(7, 4096);

  test.each([
    ['unreadable', garbage],
    ['unreadable', damaged],
    ['unreadable', altered('DROP TABLE drinks')],
    ['unreadable', altered('PRAGMA user_version = 0')],
    ['newer_version', altered(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)],
  ])('%#: is %s, untouched by Retry, and erased only on request', async (phase, bytesOf) => {
    const bytes = await bytesOf();
    const world = await createWorld({ bytes });
    await world.actions.open();
    expect(world.state.phase).toBe(phase);
    const untouched = (await createSqlFile(bytes)).bytes();
    expect(Buffer.from(world.file.bytes()).equals(untouched)).toBe(true);

    expect(await world.actions.deleteAllData()).toEqual({ ok: true });
    await world.restart();
    expect(world.state).toMatchObject({ phase: 'ready', profile: null });
  });

  test('opens on Retry once a passing fault is gone', async () => {
    const world = await createWorld();
    world.file.failWhen = () => true;
    await world.restart();
    expect(world.state.phase).toBe('unreadable');
    world.file.failWhen = null;
    await world.actions.open();
    expect(world.state).toMatchObject({ phase: 'ready', profile: { weightKg: 70 } });
  });
});

test('after Delete all data, no drink name is in the file or in memory', async () => {
  const world = await createWorld();
  await world.plan();
  for (let index = 0; index < 200; index++) {
    await world.drink(1, { ...IPA, name: `Telltale ${index}`, remember: true });
  }
  await world.end();
  await world.actions.openNight(world.night.id);
  await world.actions.deleteDrink(world.drinks[0]);
  expect(Buffer.from(world.file.bytes()).includes('Telltale')).toBe(true);

  await world.restart();
  await world.actions.deleteDrink(world.drinks[0]);
  await world.actions.deleteAllData();
  expect(Buffer.from(world.file.bytes()).includes('Telltale')).toBe(false);
  expect(world.state).toEqual({ ...world.newStore().getState(), phase: 'ready' });
});
