import { selectNowMs } from '@/lib/store/state';
import { literalCurve, literalFits, literalPeak } from '../helpers/literalModel';
import { createRandom } from '../helpers/random';
import { BEER, HOUR, IPA, MAN, MINUTE, SHOT } from '../helpers/samples';
import { createWorld } from '../helpers/world';

const STEPS = 400;
const HEAVY = { name: 'Punch', volumeMl: 2000, abvPct: 40 };

/** Picks an action with its arguments, and says how a success changes the model: drink counts by night. */
function pickMove(world, random) {
  const { recent, opened, history, presets, notices, undoable, profile } = world.state;
  const nowMs = selectNowMs(world.state);
  const ago = (most) => (random.chance(0.7) ? null : nowMs - random.between(0, most) * MINUTE);
  const plan = () => ({
    maxBacPct: random.between(2, 30) / 200,
    startMs: ago(780),
    plannedEndMs: random.chance(0.5) ? null : nowMs + random.between(-10, 600) * MINUTE,
  });
  const entry = () => ({
    ...random.pick([BEER, BEER, SHOT, SHOT, IPA, IPA, HEAVY]),
    atMs: ago(90),
  });
  const log = random.chance(0.6) ? recent.at(-1) : random.pick([...recent, ...opened]);
  const drink = log && random.pick(log.drinks);
  const listed = random.pick(history.summaries)?.night;

  if (!profile) return ['createProfile', MAN];
  if (random.chance(0.002)) return ['deleteAllData'];
  return random.pick(
    [
      ['startNight', plan()],
      ['startNight', plan()],
      ['editPlan', plan()],
      ['endNight'],
      [
        'updateProfile',
        { weightKg: random.between(45, 120), sex: random.pick(['female', 'male']) },
      ],
      ['loadMoreHistory'],
      log && ['addDrink', log.night, entry()],
      log && ['addDrink', log.night, entry()],
      log && [
        'addDrink',
        log.night,
        { ...entry(), name: `Own ${random.between(1, 12)}` },
        random.pick(['ml', 'floz']),
      ],
      drink && ['editDrink', log.night, drink.id, entry()],
      drink && ['deleteDrink', log.night, drink.id],
      undoable && ['undo'],
      listed && ['openNight', listed],
      listed && random.chance(0.3) && ['deleteNight', listed],
      presets[0] && random.chance(0.3) && ['removePreset', random.pick(presets).id],
      notices[0] && ['dismissNotice', random.pick(notices)],
    ].filter(Boolean),
  );
}

/** The model: how many drinks each night holds, from confirmed actions alone. */
function applyToModel(model, [name, night]) {
  const count = (nightId, change) => {
    model.counts[nightId] = (model.counts[nightId] ?? 0) + change;
    model.last = [nightId, change];
  };
  if (name === 'addDrink') count(night.id, 1);
  if (name === 'editDrink') count(night.id, 0);
  if (name === 'deleteDrink') count(night.id, -1);
  if (name === 'undo') count(model.last[0], -model.last[1]);
  if (name === 'deleteNight') delete model.counts[night.id];
  if (name === 'deleteAllData') model.counts = {};
}

function intakeFor(night, { nights, drinks }) {
  const fromMs = Math.floor(Date.parse(night.startAt) / MINUTE) * MINUTE - 48 * HOUR;
  const counted = new Set(
    nights.filter(({ startAt }) => startAt <= night.startAt).map(({ id }) => id),
  );
  return drinks
    .filter(({ nightId, consumedAt }) => counted.has(nightId) && Date.parse(consumedAt) >= fromMs)
    .map(({ consumedAt, gramsAlcohol }) => ({ atMs: Date.parse(consumedAt), grams: gramsAlcohol }));
}

const knownPeaks = new Map();
function recomputedPeak(night, rows) {
  const { weightKg, sex, eliminationRatePctPerH, startAt } = night;
  const input = { weightKg, sex, eliminationRatePctPerH, startAt, drinks: intakeFor(night, rows) };
  const key = JSON.stringify(input);
  if (!knownPeaks.has(key)) knownPeaks.set(key, literalPeak(input, Date.parse(startAt)));
  return knownPeaks.get(key);
}

function checkDatabase(world, model) {
  const rows = world.file.rows();
  const counts = world.file.query('SELECT nightId, count(*) AS count FROM drinks GROUP BY nightId');
  expect(rows.nights.filter(({ status }) => status === 'active').length).toBeLessThanOrEqual(1);
  expect(world.file.query('PRAGMA foreign_key_check')).toEqual([]);
  expect(Object.fromEntries(counts.map(({ nightId, count }) => [nightId, count]))).toEqual(
    Object.fromEntries(Object.entries(model.counts).filter(([, count]) => count > 0)),
  );
  const ended = rows.nights.filter(({ status }) => status === 'ended');
  expect(
    ended.filter((night) => Math.abs(night.peakBacPct - recomputedPeak(night, rows)) > 1e-9),
  ).toEqual([]);
}

async function checkReload(world) {
  const held = world.state;
  const fresh = world.newStore();
  await fresh.actions.open();
  if (held.opened.length > 0) await fresh.actions.openNight(held.opened.at(-1).night);
  while (fresh.getState().history.olderThan !== null)
    expect(await fresh.actions.loadMoreHistory()).toBeNull();

  const { profile, presets, notices, recent, opened, history } = fresh.getState();
  expect({ ...held, history: null, undoable: null, clockMs: 0 }).toEqual({
    ...{ phase: 'ready', history: null, undoable: null, clockMs: 0 },
    ...{ profile, presets, notices, recent, opened },
  });
  expect(held.history.summaries).toEqual(
    history.summaries.filter(({ night }) => night.startAt >= (held.history.olderThan ?? '')),
  );
}

/** The signal against a literal simulation of what is in the database, not of what is in memory. */
function checkSignal(world) {
  if (world.state.recent.at(-1)?.night.status !== 'active') return;
  const { guidance, nowMs } = world.forecast.estimate;
  const input = {
    ...world.state.profile,
    maxBacPct: world.night.maxBacPct,
    drinks: intakeFor(world.night, world.file.rows()),
  };
  expect(guidance.currentBacPct).toBeCloseTo(literalCurve(input, nowMs)[0].bac, 9);
  if (guidance.state === 'fits') expect(literalFits(input, nowMs)).toBe(true);
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(`seed %d: ${STEPS} random steps lose nothing`, async (seed) => {
  const random = createRandom(seed);
  const world = await createWorld();
  const model = { counts: {}, last: null };
  const outcomes = new Set();

  for (let step = 0; step < STEPS; step++) {
    const jumpMinutes = random.pick([
      0,
      0,
      0.3,
      5,
      20,
      45,
      90,
      -120,
      random.chance(0.25) ? random.between(-600, 5000) : 1,
    ]);
    world.clockMs += jumpMinutes * MINUTE;
    if (random.chance(0.03)) await world.restart();
    if (random.chance(0.2)) world.file.failWhen = () => random.chance(0.15);

    const moves = Array.from({ length: random.pick([1, 1, 1, 2, 3]) }, () =>
      pickMove(world, random),
    );
    if (random.chance(0.7)) moves.unshift(['tick']);
    const results = await Promise.all(moves.map(([name, ...args]) => world.actions[name](...args)));
    world.file.failWhen = null;
    results.forEach((failure, index) => {
      outcomes.add(failure);
      if (!failure) applyToModel(model, moves[index]);
    });

    checkDatabase(world, model);
    checkSignal(world);
    await checkReload(world);
  }
  expect([...outcomes]).toEqual(expect.arrayContaining([null, 'storage', 'time_out_of_range']));
});
