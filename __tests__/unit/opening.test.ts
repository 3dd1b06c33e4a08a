import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { MIGRATIONS } from '@/lib/storage/migrations';
import { at, IPA } from '../helpers/samples';
import { createSqlFile } from '../helpers/sqlFile';
import { createWorld } from '../helpers/world';

const SCHEMA = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
const schemaOf = (file) =>
  file.query(SCHEMA).map(({ name, sql }) => [name, sql?.replace(/\s+/g, ' ')]);

async function openDump(version) {
  const frozen = await createSqlFile();
  frozen.exec(readFileSync(`__tests__/fixtures/schema-${version}.sql`, 'utf8'));
  return createWorld({ bytes: frozen.bytes() });
}

// A new migration needs a new dump, or this fails for want of the file.
describe.each(MIGRATIONS.map((_, index) => index + 1))('a database from schema %d', (version) => {
  test('ends up with the schema of a fresh install', async () => {
    expect(schemaOf((await openDump(version)).file)).toEqual(schemaOf((await createWorld()).file));
  });

  test('opens whole, and can be written to', async () => {
    const world = await openDump(version);
    expect(world.state).toMatchObject({
      phase: 'ready',
      profile: {
        weightKg: 70,
        sex: 'male',
        displayUnit: 'permille',
        clock24: false,
        volumeUnit: 'floz',
      },
      presets: [IPA],
      notices: [{ autoEndNotice: 'pending', endedAt: '2027-01-02T20:00:00.000Z' }],
      history: {
        summaries: [
          {
            drinkCount: 3,
            night: { firstMaxBacPct: 0.05, maxBacPct: 0.06, peakBacPct: expect.closeTo(0.081, 3) },
          },
        ],
      },
    });
    expect(world.forecast.estimate.guidance.nextFitAt).toBe('2027-01-08T21:50:00.000Z');
    expect(world.night.plannedEndAt).toBe(new Date(at('25:00')).toISOString());
    await world.drink();
    expect(world.file.rows().drinks).toHaveLength(6);
  });
});

describe('a database that cannot be opened', () => {
  const garbage = async () => Buffer.alloc(8192, 'not a database');
  const altered = (sql) => async () => {
    const { file } = await createWorld();
    file.exec(sql);
    return file.bytes();
  };
  function fingerprint(file) {
    try {
      return createHash('sha1').update(file.bytes()).digest('hex');
    } catch {
      return 'still not a database';
    }
  }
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
    expect(fingerprint(world.file)).toBe(fingerprint(await createSqlFile(bytes)));

    expect(await world.actions.deleteAllData()).toBeNull();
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
    await world.actions.addDrink(
      world.night,
      { ...IPA, name: `Telltale ${index}`, atMs: null },
      'ml',
    );
  }
  await world.end();
  await world.actions.openNight(world.night);
  await world.actions.deleteDrink(world.night, world.drinks[0].id);
  expect(Buffer.from(world.file.bytes()).includes('Telltale')).toBe(true);

  await world.restart();
  await world.actions.deleteDrink(world.night, world.drinks[0].id);
  await world.actions.deleteAllData();
  expect(Buffer.from(world.file.bytes()).includes('Telltale')).toBe(false);
  expect(world.state).toEqual({ ...world.newStore().getState(), phase: 'ready' });
});
