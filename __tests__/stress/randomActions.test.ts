import { literalPeak } from '../helpers/literalModel';
import { createRandom } from '../helpers/random';
import { BEER, DAY, IPA, MAN, MINUTE, SHOT } from '../helpers/samples';
import { createWorld, failureOf } from '../helpers/world';

const STEPS = 400;
const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 8) }, (_, index) => index + 1);
const HEAVY = { name: 'Punch', volumeMl: 600, abvPct: 40 };
const OCCASIONS = ['same_night', 'same_night', 'same_night', 'forgotten', 'new_night'];

/** Any action with any arguments, sensible or not. */
function pickMove(world, random) {
  const { openedLogs, history, presets, notices, undoable, profile, phase } = world.state;
  const minutesAgo = (most) => world.clockMs - random.between(0, most) * MINUTE;
  const plan = () => ({
    maxBacPct: random.between(2, 30) / 200,
    startMs: random.chance(0.7) ? null : minutesAgo(780),
    plannedEndMs: random.chance(0.5) ? null : world.clockMs + random.between(-10, 600) * MINUTE,
  });
  const entry = () => ({
    ...random.pick([BEER, BEER, SHOT, SHOT, IPA, IPA, HEAVY]),
    share: random.pick([1, 1, 0.5]),
    when: random.pick([
      { agoMs: 0 },
      { agoMs: 0 },
      { agoMs: 90 * MINUTE },
      { atMs: minutesAgo(900) },
    ]),
  });
  const typed = {
    name: `Own ${random.between(1, 12)}`,
    remember: true,
    typedIn: random.pick(['ml', 'cl']),
  };
  const log = random.chance(0.6) ? world.logs.at(-1) : random.pick([...world.logs, ...openedLogs]);
  const drink = log && random.pick(log.drinks);
  const listed = random.pick(history.nights);

  if (phase !== 'ready') return ['open'];
  if (!profile) return ['createProfile', MAN];
  if (random.chance(0.002)) return ['deleteAllData'];
  return random.pick(
    [
      ['startNight', plan()],
      ['startNight', plan()],
      ['editPlan', plan()],
      ['endNight'],
      [random.pick(['resumeNight', 'confirmStillOut', 'loadMoreHistory'])],
      ['repairClock'],
      ['addPastNight', { ...plan(), startMs: minutesAgo(6000) }],
      [
        'updateProfile',
        { weightKg: random.between(45, 120), sex: random.pick(['female', 'male']) },
      ],
      log && ['addDrink', log.night.id, entry(), random.pick(OCCASIONS)],
      log && ['addDrink', log.night.id, { ...entry(), ...typed }, random.pick(OCCASIONS)],
      log && ['repeatDrink', log.night.id, random.pick(OCCASIONS)],
      drink && ['editDrink', drink, entry()],
      drink && ['deleteDrink', drink],
      undoable && ['undo'],
      listed && [random.pick(['openNight', 'applyCurrentProfile']), listed.id],
      listed && random.chance(0.3) && ['deleteNight', listed.id],
      presets[0] && random.chance(0.3) && ['removePreset', random.pick(presets).id],
      notices[0] && ['dismissNotice', random.pick(notices).id],
    ].filter(Boolean),
  );
}

const DRINKS_ADDED = { addDrink: 1, repeatDrink: 1, deleteDrink: -1 };
const UNDONE = { added: -1, deleted: 1 };

/** How many drinks a move leaves, if it works. */
function drinksAfter([name, nightId], world) {
  const { drinks } = world.file.rows();
  if (name === 'deleteAllData') return 0;
  if (name === 'deleteNight') return drinks.filter((drink) => drink.nightId !== nightId).length;
  const change = name === 'undo' ? UNDONE[world.state.undoable?.deed.verb] : DRINKS_ADDED[name];
  return drinks.length + (change ?? 0);
}

const startOf = ({ startAt }) => Math.floor(Date.parse(startAt) / MINUTE) * MINUTE;

const knownPeaks = new Map();
function recomputedPeak(night, { nights, drinks }) {
  const { weightKg, sex, eliminationRatePctPerH, startAt } = night;
  const counted = new Set(nights.filter((other) => other.startAt <= startAt).map(({ id }) => id));
  const intake = drinks
    .filter(({ nightId }) => counted.has(nightId))
    .map(({ consumedAt, gramsAlcohol }) => ({ atMs: Date.parse(consumedAt), grams: gramsAlcohol }))
    .filter(({ atMs }) => atMs >= startOf(night) - 14 * DAY);
  const input = { weightKg, sex, eliminationRatePctPerH, startAt, drinks: intake };
  const key = JSON.stringify(input);
  if (!knownPeaks.has(key)) knownPeaks.set(key, literalPeak(input, startOf(night)));
  return knownPeaks.get(key);
}

function checkDatabase(world) {
  const rows = world.file.rows();
  const inOrder = world.file.query('SELECT * FROM nights ORDER BY startAt');
  const isOutside = ({ nightId, consumedAt }) => {
    const sinceStartMs = Date.parse(consumedAt) - startOf(inOrder.find(({ id }) => id === nightId));
    return sinceStartMs < 0 || sinceStartMs > DAY;
  };
  const hasWrongPeak = (night) =>
    night.status === 'ended' && Math.abs(night.peakBacPct - recomputedPeak(night, rows)) > 1e-9;
  expect(inOrder.slice(0, -1).filter(({ status }) => status === 'active')).toEqual([]);
  expect(rows.drinks.filter(isOutside)).toEqual([]);
  expect(inOrder.filter(hasWrongPeak)).toEqual([]);
}

async function checkAgainstFreshLaunch(world) {
  const held = world.state;
  const fresh = world.newStore(() => held.nowMs);
  await fresh.actions.open();
  if (held.openedNightId) await fresh.actions.openNight(held.openedNightId);
  while (fresh.getState().history.wholeFromMs !== null) await fresh.actions.loadMoreHistory();

  const { history, historyLength, undoable, ...launched } = fresh.getState();
  expect(held).toMatchObject(launched);
  const wholeFromMs = held.history.wholeFromMs ?? -Infinity;
  expect(held.history.nights).toEqual(
    history.nights.filter((night) => startOf(night) >= wholeFromMs),
  );
}

test.each(SEEDS)(`seed %d: ${STEPS} random steps lose nothing`, async (seed) => {
  const random = createRandom(seed * 7919);
  const world = await createWorld();
  const outcomes = new Set();

  for (let step = 0; step < STEPS; step++) {
    const leap = random.chance(0.25) ? random.between(-600, 5000) : 1;
    world.clockMs += random.pick([0, 0, 0.3, 5, 20, 45, 90, -120, leap]) * MINUTE;
    if (random.chance(0.03)) await world.restart();
    if (random.chance(0.7)) await world.actions.tick();

    const move = pickMove(world, random);
    const [name, ...args] = move;
    const counts = { before: world.file.rows().drinks.length, after: drinksAfter(move, world) };
    if (name !== 'deleteAllData' && random.chance(0.2))
      world.file.failWhen = () => random.chance(0.1);
    const failure = await failureOf(world.actions[name](...args));
    world.file.failWhen = null;
    outcomes.add(failure);

    expect(world.file.rows().drinks).toHaveLength(failure ? counts.before : counts.after);
    checkDatabase(world);
    if (world.state.phase === 'ready') await checkAgainstFreshLaunch(world);
  }
  expect([...outcomes]).toEqual(expect.arrayContaining([null, 'storage', 'time_out_of_range']));
});
