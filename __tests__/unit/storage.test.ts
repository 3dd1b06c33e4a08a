import { createMemoryStorage } from '@/lib/storage/memoryStorage';
import { createSqliteStorage } from '@/lib/storage/sqliteStorage';
import { BEER, iso, MAN } from '../helpers/samples';
import { createSqlFile } from '../helpers/sqlFile';

const stamps = { createdAt: iso('20:00'), updatedAt: iso('20:00') };
const profile = { id: 'me', ...MAN, ...stamps, ageConfirmedAt: iso('20:00') };
const preset = (id, clock) => ({ id, ...BEER, lastUsedAt: iso(clock) });
const active = (id, clock, drinkCount = 0) => ({
  id,
  ...stamps,
  status: 'active',
  startAt: iso(clock),
  plannedEndAt: null,
  maxBacPct: 0.05,
  firstMaxBacPct: 0.05,
  maxChanges: [{ at: iso(clock), maxBacPct: 0.05 }],
  maxRaisedAt: null,
  confirmedAt: iso(clock),
  drinkCount,
  totalGrams: drinkCount * 13.0185,
});
const ended = (id, clock, autoEndNotice = null, drinkCount = 0) => ({
  ...active(id, clock, drinkCount),
  status: 'ended',
  endedAt: iso(clock),
  peakBacPct: 0.02,
  peakCarriedIn: true,
  minutesAboveMax: 0,
  judgedMaxBacPct: 0.05,
  weightKg: 70,
  sex: 'male',
  eliminationRatePctPerH: 0.015,
  autoEndNotice,
});
const drink = (id, nightId, clock = '20:00') => ({
  id,
  nightId,
  ...BEER,
  ...stamps,
  share: 1,
  gramsAlcohol: 13.0185,
  consumedAt: iso(clock),
});

const KINDS = {
  memory: async () => {
    const storage = createMemoryStorage();
    return { storage, breakWrites: () => (storage.failWrites = true) };
  },
  sqlite: async () => {
    const file = await createSqlFile();
    return {
      storage: createSqliteStorage(file),
      breakWrites: () => (file.failWhen = (sql) => sql === 'COMMIT'),
    };
  },
};

describe.each(Object.keys(KINDS))('the %s storage', (kind) => {
  let storage, breakWrites;
  const everything = async () => ({
    ...(await storage.load()),
    notices: await storage.loadNotices(),
    logs: await storage.loadLogs({}),
  });
  const EMPTY = { profile: null, presets: [], active: null, notices: [], logs: [] };
  beforeEach(async () => ({ storage, breakWrites } = await KINDS[kind]()));

  test('starts empty', async () => {
    expect(await everything()).toEqual(EMPTY);
  });

  test('gives back what was saved, in order', async () => {
    const nights = [
      active('c', '22:00', 2),
      ended('b', '21:00', 'dismissed'),
      ended('a', '20:00', 'pending'),
    ];
    const drinks = [drink('1', 'c', '22:00'), drink('2', 'c', '22:30')];
    const presets = [preset('old', '20:00'), preset('new', '21:00')];
    await storage.save({ profile, nights, drinks, presets });
    expect(await everything()).toStrictEqual({
      profile,
      presets: presets.toReversed(),
      active: { night: nights[0], drinks: drinks.toReversed() },
      notices: [nights[2]],
      logs: [
        { night: nights[2], drinks: [] },
        { night: nights[1], drinks: [] },
        { night: nights[0], drinks: drinks.toReversed() },
      ],
    });
  });

  test('reads a range of nights, the ended ones only, or one by its id', async () => {
    const nights = [
      ended('a', '18:00'),
      ended('b', '19:00'),
      ended('c', '20:00', null, 2),
      active('d', '21:00'),
    ];
    await storage.save({ nights, drinks: [drink('1', 'c'), drink('2', 'c')] });
    const ids = async (range) => (await storage.loadLogs(range)).map(({ night }) => night.id);
    expect(await ids({ from: iso('19:00'), before: iso('21:00') })).toEqual(['b', 'c']);
    expect(await ids({ newest: 1 })).toEqual(['d']);
    expect(await storage.loadEndedNights({ newest: 2 })).toEqual([nights[2], nights[1]]);
    expect([await storage.loadNight('d'), await storage.loadNight('e')]).toEqual([
      nights[3],
      undefined,
    ]);
  });

  test('saving a night again keeps its drinks, and removing it takes them along', async () => {
    await storage.save({ profile, nights: [active('a', '20:00', 1)], drinks: [drink('1', 'a')] });
    await storage.save({ nights: [ended('a', '20:00', null, 1)] });
    expect((await everything()).logs[0].drinks).toHaveLength(1);
    await storage.remove({ nights: ['a'] });
    await storage.save({ nights: [ended('a', '20:00')] });
    expect((await everything()).logs[0].drinks).toEqual([]);
  });

  test.each([
    ['a second active night', { nights: [active('b', '21:00')] }],
    ['a drink without its night', { drinks: [drink('1', 'nowhere')] }],
  ])('refuses %s, and the rest of that write', async (_, records) => {
    await storage.save({ profile, nights: [active('a', '20:00')] });
    const before = await everything();
    await expect(
      storage.save({ profile: { ...profile, weightKg: 80 }, ...records }),
    ).rejects.toBeDefined();
    expect(await everything()).toEqual(before);
  });

  test('a failed write changes nothing', async () => {
    await storage.save({ profile, nights: [active('a', '20:00', 1)], drinks: [drink('1', 'a')] });
    const before = await everything();
    breakWrites();
    await expect(storage.save({ profile: { ...profile, weightKg: 80 } })).rejects.toBeDefined();
    await expect(storage.remove({ drinks: ['1'] })).rejects.toBeDefined();
    expect(await everything()).toEqual(before);
  });

  test('a failing write does not take an overlapping one with it', async () => {
    const results = await Promise.allSettled([
      storage.save({ presets: [preset('lost', '20:00')], drinks: [drink('1', 'nowhere')] }),
      storage.save({ presets: [preset('kept', '20:00')] }),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect((await storage.load()).presets).toEqual([preset('kept', '20:00')]);
  });

  test('text stays text', async () => {
    const presets = [{ ...preset('a', '20:00'), name: `'); DROP TABLE nights; -- "<b>🍺` }];
    await storage.save({ presets });
    expect(await everything()).toEqual({ ...EMPTY, presets });
  });

  test('a transaction sees its own writes, and a bug in it undoes them and stays a bug', async () => {
    const bug = new TypeError('not storage');
    const work = storage.transaction(async (tables) => {
      await tables.save({ profile });
      expect((await tables.load()).profile).toEqual(profile);
      throw bug;
    });
    await expect(work).rejects.toBe(bug);
    expect(await everything()).toEqual(EMPTY);
  });

  test('wipe leaves nothing', async () => {
    await storage.save({
      profile,
      nights: [active('a', '20:00')],
      drinks: [drink('1', 'a')],
      presets: [preset('p', '20:00')],
    });
    await storage.wipe();
    expect(await everything()).toEqual(EMPTY);
  });
});

describe('SQLite itself', () => {
  test.each([
    ['a second profile', { profile: { ...profile, id: 'other' } }],
    ['a weight of 29 kg', { profile: { ...profile, weightKg: 29 } }],
    ['a weight that is not a number', { profile: { ...profile, weightKg: NaN } }],
    ['an ended night without a peak', { nights: [{ ...ended('b', '21:00'), peakBacPct: null }] }],
    ['an ABV of 120', { drinks: [{ ...drink('1', 'a'), abvPct: 120 }] }],
  ])('refuses %s', async (_, records) => {
    const { storage } = await KINDS.sqlite();
    await storage.save({ profile, nights: [active('a', '20:00')] });
    await expect(storage.save(records)).rejects.toHaveProperty(
      'cause.message',
      expect.stringContaining('constraint'),
    );
  });

  test('saving a night that has lost fields clears their columns', async () => {
    const file = await createSqlFile();
    const storage = createSqliteStorage(file);
    await storage.save({ nights: [ended('a', '20:00', 'pending')] });
    await storage.save({ nights: [active('a', '20:00')] });
    expect(file.rows().nights).toMatchObject([
      {
        endedAt: null,
        peakBacPct: null,
        weightKg: null,
        autoEndNotice: null,
        minutesAboveMax: null,
      },
    ]);
  });

  test('is opened with foreign keys, overwriting deletes, full syncs and no WAL', async () => {
    const file = await createSqlFile();
    await createSqliteStorage(file).load();
    const pragma = (name) => file.query(`PRAGMA ${name}`)[0][name];
    expect(
      ['foreign_keys', 'secure_delete', 'synchronous', 'fullfsync', 'journal_mode'].map(pragma),
    ).toEqual([1, 1, 3, 1, 'delete']);
  });

  test('reads nights and drinks through indexes, so history does not slow it', async () => {
    const file = await createSqlFile();
    const storage = createSqliteStorage(file);
    await storage.save({ profile, nights: [active('a', '20:00')] });
    file.statements.length = 0;
    await Promise.all([
      storage.load(),
      storage.loadNight('a'),
      storage.loadLogs({}),
      storage.loadEndedNights({}),
      storage.loadNotices(),
    ]);
    const steps = file.statements
      .filter((sql) => /^SELECT .*FROM (nights|drinks)/s.test(sql))
      .flatMap((sql) => file.query(`EXPLAIN QUERY PLAN ${sql}`).map(({ detail }) => detail));
    expect(steps.filter((step) => step.startsWith('SCAN'))).toEqual([
      'SCAN nights USING INDEX pending_notices',
    ]);
  });
});
