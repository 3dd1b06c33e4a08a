import { connectTo } from '@/lib/storage/connection';
import { migrate, MIGRATIONS } from '@/lib/storage/migrations';
import { insertFirstReleaseNight, openDump } from '../helpers/firstRelease';
import { literalPeak } from '../helpers/literalModel';
import { createRandom } from '../helpers/random';
import { at, BEER, DAY, HOUR, IPA, iso, MAN, MINUTE, PINT, SHOT } from '../helpers/samples';
import { createWorld } from '../helpers/world';

const SCHEMA = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
const schemaOf = (file) =>
  file.query(SCHEMA).map(({ name, sql }) => [name, sql?.replace(/\s+/g, ' ')]);
const versionOf = (file) => file.query('PRAGMA user_version')[0].user_version;
const worldOn = (file) => createWorld({ bytes: file.bytes() });

// A new migration needs a new dump, or this fails for want of the file.
describe.each(MIGRATIONS.map((_, index) => index + 1))('a database from schema %d', (version) => {
  test('ends up with the schema of a fresh install', async () => {
    const { file } = await worldOn(await openDump(version));
    expect(schemaOf(file)).toEqual(schemaOf((await createWorld()).file));
  });

  test('opens whole, and can be written to', async () => {
    const world = await worldOn(await openDump(version));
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
        nights: [
          {
            drinkCount: 3,
            maxBacPct: 0.06,
            judgedMaxBacPct: 0.05,
            peakBacPct: expect.closeTo(0.081, 3),
          },
        ],
      },
    });
    expect(world.guidance.nextFitAt).toBe(iso('21:50'));
    expect(world.night.plannedEndAt).toBe(iso('25:00'));
    await world.drink();
    expect(world.file.rows().drinks).toHaveLength(6);
  });
});

describe('from schema 1', () => {
  let old;
  beforeEach(async () => {
    old = await openDump(1);
  });
  const longAgo = (clock) => at(clock) - 30 * DAY;
  const migrated = async (id) =>
    (await worldOn(old)).file.rows().nights.find((night) => night.id === id);

  test('three years of history keep every row and value', async () => {
    const random = createRandom(2);
    for (let days = 1100; days > 10; days -= 3) {
      const startMs = at('20:00') - days * DAY;
      const drinks = Array.from({ length: random.between(0, 6) }, () => ({
        ...random.pick([BEER, SHOT, { ...IPA, name: `O'Hara's "🍺";\n--` }]),
        atMs: startMs + random.between(0, 240) * MINUTE,
      }));
      const intake = drinks.map(({ atMs, volumeMl, abvPct }) => ({
        atMs,
        grams: volumeMl * abvPct * 0.00789,
      }));
      const peakBacPct = literalPeak({ ...MAN, drinks: intake }, startMs);
      insertFirstReleaseNight(old, startMs, drinks, {
        peakBacPct,
        maxBacPct: random.between(2, 30) / 200,
      });
    }
    const before = old.rows();
    const nights = before.nights.map(({ peakBacPct, ...night }) => ({
      ...night,
      peakBacPct: peakBacPct && expect.closeTo(peakBacPct, 10),
    }));
    const { file } = await worldOn(old);
    expect(before.drinks.length).toBeGreaterThan(1000);
    expect(file.rows()).toMatchObject({ ...before, nights });
    expect([versionOf(file), file.query('PRAGMA foreign_keys')]).toEqual([
      2,
      [{ foreign_keys: 1 }],
    ]);
  });

  test('a failure at any statement leaves the file as it was, and the next launch migrates', async () => {
    const bytes = old.bytes();
    const commitIndex = (await worldOn(old)).file.statements.indexOf('COMMIT');
    expect(commitIndex).toBeGreaterThan(15);

    for (let failing = 0; failing <= commitIndex; failing++) {
      const world = await createWorld({ bytes, failWhen: (_, index) => index === failing });
      expect([world.state.phase, versionOf(world.file)]).toEqual(['unreadable', 1]);
      expect(Buffer.from(world.file.bytes()).equals(bytes)).toBe(true);
      await world.actions.open();
      expect(world.guidance.nextFitAt).toBe(iso('21:50'));
    }
  });

  test('a peak that a 48-hour look back had cut is corrected, and only once', async () => {
    const pints = (day) =>
      Array.from({ length: 9 }, (_, hour) => ({
        ...PINT,
        atMs: longAgo('16:00') + day * DAY + hour * HOUR,
      }));
    insertFirstReleaseNight(old, longAgo('16:00'), pints(0));
    insertFirstReleaseNight(old, longAgo('40:00'), pints(1));
    const sunday = insertFirstReleaseNight(old, longAgo('67:00'), []);
    expect(await migrated(sunday)).toMatchObject({
      peakBacPct: expect.closeTo(0.082, 3),
      peakCarriedIn: 1,
    });

    const world = await worldOn(old);
    world.file.statements.length = 0;
    await world.restart();
    expect(world.file.statements.filter((sql) => /BEGIN|INSERT|integrity/.test(sql))).toEqual([]);
  });

  test.each([
    [
      'raised',
      { maxBacPct: 0.08, maxRaisedAt: new Date(longAgo('22:00')).toISOString() },
      '22:00',
      108,
    ],
    ['lowered', { firstMaxBacPct: 0.08, maxBacPct: 0.04 }, '23:30', 0],
  ])(
    'a maximum that was %s gets its time, and the night its verdict',
    async (_, maxima, clock, minutes) => {
      const beers = Array(3).fill({ ...BEER, atMs: longAgo('20:00') });
      const updatedAt = new Date(longAgo('23:30')).toISOString();
      const night = await migrated(
        insertFirstReleaseNight(old, longAgo('20:00'), beers, { ...maxima, updatedAt }),
      );
      expect(JSON.parse(night.maxChanges)).toEqual([
        { at: new Date(longAgo(clock)).toISOString(), maxBacPct: maxima.maxBacPct },
      ]);
      expect(night.minutesAboveMax).toBe(minutes);
    },
  );

  test('a file whose index has silently lost drinks is not migrated', async () => {
    const [{ rootpage }] = old.query(
      "SELECT rootpage FROM sqlite_schema WHERE name = 'drinks_by_night'",
    );
    const bytes = old.bytes();
    // The low byte of the page's count of cells.
    bytes[(rootpage - 1) * 4096 + 4] -= 2;
    const world = await createWorld({ bytes });
    expect([world.state.phase, versionOf(world.file)]).toEqual(['unreadable', 1]);
  });
});

describe('the runner', () => {
  async function runWith(extra) {
    const file = await openDump(MIGRATIONS.length);
    const db = connectTo(await file.open());
    await db.execute('PRAGMA foreign_keys = ON');
    const error = await migrate(db, [...MIGRATIONS, extra(file)]).catch((thrown) => thrown);
    await db.close();
    return { failed: Boolean(error), version: versionOf(file), drinks: file.rows().drinks.length };
  }

  test('keeps every drink through a rebuild of nights', async () => {
    const rebuild = (file) => {
      const [{ sql }] = file.query("SELECT sql FROM sqlite_schema WHERE name = 'nights'");
      return `${sql.replace('nights', 'rebuilt')};
        INSERT INTO rebuilt SELECT * FROM nights;
        DROP TABLE nights;
        ALTER TABLE rebuilt RENAME TO nights;`;
    };
    expect(await runWith(rebuild)).toEqual({
      failed: false,
      version: MIGRATIONS.length + 1,
      drinks: 5,
    });
  });

  test('does not commit a migration that orphans drinks', async () => {
    expect(await runWith(() => 'DELETE FROM nights;')).toEqual({
      failed: true,
      version: MIGRATIONS.length,
      drinks: 5,
    });
  });
});
