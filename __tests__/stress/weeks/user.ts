import { readTypedTime } from '@/lib/format/parseClockTime';
import { leftOver } from '@/lib/night/carryOver';
import { timeOfDrink } from '@/lib/night/clockTimes';
import { NOW, placeDrink } from '@/lib/night/placement';
import { planOf } from '@/lib/night/plan';
import { isQuiet } from '@/lib/night/quiet';
import { MAN } from '../../helpers/samples';
import { createDiary, floored, lastEntryMs, stretch } from './diary';
import { typeStrength, typeVolume, typeWeight } from './typing';

const gramsIn = ({ volumeMl, abvPct }) => volumeMl * abvPct * 0.00789;

function shownSignal(world) {
  const { active, profile, nowMs } = world.state;
  return active
    ? { ...world.guidance, quiet: isQuiet(active, nowMs) }
    : { currentBacPct: leftOver(world.logs, profile, nowMs)?.bacPct ?? 0 };
}

/** Does each thing to the app and to the diary, then holds the one's signal against the other's. */
export function createUser(world, random, tally) {
  const diary = createDiary();
  const steps = [];
  let beforeLastDrink;

  async function act(name, ...args) {
    expect({ steps, name, ...(await world.actions[name](...args)) }).toMatchObject({ ok: true });
  }
  const stored = ({ id }, night) => ({ id, nightId: night.id });
  const noteForUndo = () => (beforeLastDrink = JSON.stringify(diary.nights));

  /** A tile's serving, or else one that is typed. */
  function order(serving) {
    if (serving) return { entry: serving, grams: gramsIn(serving), wholeGrams: gramsIn(serving) };
    const [volume, abv] = [typeVolume(random), typeStrength(random)];
    const share = random.pick([1, 1, 1, 0.25, 0.5, 0.75]);
    const wholeGrams = gramsIn({ volumeMl: volume.meant, abvPct: abv.meant });
    const entry = { name: '', volumeMl: volume.read, abvPct: abv.read, share, remember: true };
    return { entry, grams: wholeGrams * share, wholeGrams };
  }

  function write(night, { grams, wholeGrams }, atMs) {
    const { id, nightId } = world.state.undoable.deed.drink;
    night.id ??= nightId;
    night.drinks.push({ id, grams, wholeGrams, atMs, changedMs: world.clockMs });
    stretch(night, atMs);
  }

  function nightFor(seen, occasion) {
    if (seen.active && occasion === 'same_night') return seen;
    seen.active = false;
    const maxBacPct = Math.min(seen.firstMaxBacPct, seen.maxBacPct);
    return diary.addNight({ startMs: diary.stampOfNow(world.clockMs), maxBacPct }, world.clockMs);
  }

  const deeds = {
    async setClock(ms) {
      await world.setClock(ms);
      diary.endIfStale(ms);
    },
    restart: () => world.restart(),
    async typeProfile() {
      const { meant, read } = typeWeight(random);
      const sex = random.pick(['female', 'male']);
      const rest = { ...MAN, sex, standardDrinkGrams: random.pick([8, 10, 14]) };
      await act(diary.body ? 'updateProfile' : 'createProfile', { ...rest, weightKg: read });
      diary.body = { ...rest, weightKg: meant };
    },

    async plan(maxBacPct, earlierMs, endMs) {
      const wishMs = floored(world.clockMs) - earlierMs;
      const startMs = wishMs > lastEntryMs(diary.nights) && earlierMs > 0 ? wishMs : null;
      await act('startNight', { maxBacPct, startMs, plannedEndMs: endMs });
      const begunMs = startMs ?? diary.stampOfNow(world.clockMs);
      diary.addNight({ id: world.night.id, startMs: begunMs, maxBacPct, endMs }, world.clockMs);
    },
    async changeMaximum(maxBacPct) {
      const { tonight } = diary;
      await act('editPlan', { ...planOf(world.night), maxBacPct });
      if (maxBacPct === tonight.maxBacPct) return;
      Object.assign(tonight, { maxBacPct, confirmedMs: world.clockMs });
      if (tonight.drinks.length === 0) tonight.firstMaxBacPct = maxBacPct;
    },
    async sayStillOut() {
      await act('confirmStillOut');
      diary.tonight.confirmedMs = world.clockMs;
    },
    async end() {
      await act('endNight');
      diary.tonight.active = false;
    },
    async resume() {
      await act('resumeNight');
      diary.nights.at(-1).active = true;
    },
    async repairClock() {
      await act('repairClock');
      diary.repair(world.clockMs);
    },

    async log(serving, agoMs = 0, occasion = 'same_night') {
      const [seen, drink] = [diary.nights.at(-1), order(serving)];
      noteForUndo();
      await act('addDrink', seen.id, { ...drink.entry, when: { agoMs } }, occasion);
      const night = nightFor(seen, occasion);
      const limitMs = lastEntryMs(diary.nights.slice(0, -1));
      const agoAtMs = Math.max(limitMs, floored(world.clockMs) - agoMs);
      write(night, drink, agoMs > 0 ? agoAtMs : diary.stampOfNow(world.clockMs));
    },
    async repeat(occasion = 'same_night') {
      const seen = diary.tonight;
      const last = seen.drinks.toSorted((a, b) => a.atMs - b.atMs).at(-1);
      noteForUndo();
      await act('repeatDrink', seen.id, occasion);
      const whole = { ...last, grams: last.wholeGrams };
      write(nightFor(seen, occasion), whole, diary.stampOfNow(world.clockMs));
    },
    async retype(night, drink) {
      const { entry, ...amounts } = order();
      noteForUndo();
      await act('editDrink', stored(drink, night), {
        ...entry,
        name: `${steps.length}`,
        when: { atMs: drink.atMs },
      });
      Object.assign(drink, amounts, { changedMs: world.clockMs });
    },
    async logAtTypedTime(atMs) {
      const { active, nowMs } = world.state;
      const asked = { occasion: 'same_night', when: NOW };
      const meaning = timeOfDrink(
        placeDrink(world.logs, active, asked, String, nowMs),
        nowMs,
        'UTC',
      );
      const { value } = readTypedTime(new Date(atMs).toISOString().slice(11, 16), true, meaning);
      const drink = order();
      noteForUndo();
      await act(
        'addDrink',
        active.night.id,
        { ...drink.entry, when: { atMs: value } },
        'same_night',
      );
      write(diary.tonight, drink, atMs);
    },
    async deleteDrink(night, drink) {
      noteForUndo();
      await act('deleteDrink', stored(drink, night));
      night.drinks = night.drinks.filter((other) => other !== drink);
    },
    async undo() {
      await act('undo');
      diary.nights = JSON.parse(beforeLastDrink);
    },

    async addForgotten(night, atMs?) {
      const drink = order();
      noteForUndo();
      await act('addDrink', night.id, { ...drink.entry, when: atMs ? { atMs } : NOW }, 'forgotten');
      write(night, drink, atMs ?? lastEntryMs([night]));
    },
    async addPastNight(startMs) {
      const covers = (night) =>
        night.startMs === startMs ||
        (night.startMs < startMs && (night.active || startMs < lastEntryMs([night])));
      const inTheWay = diary.nights.findLast(covers);
      const result = await world.actions.addPastNight({ startMs, maxBacPct: 0.05 });
      expect([result.ok, result.inTheWay?.id]).toEqual([!inTheWay, inTheWay?.id]);
      const fields = { id: world.state.openedNightId, startMs, maxBacPct: 0.05, active: false };
      await deeds.addForgotten(inTheWay ?? diary.addNight(fields, world.clockMs), startMs);
    },
    applyProfile: (night) => act('applyCurrentProfile', night.id),
    async deleteNight(night) {
      await act('deleteNight', night.id);
      diary.nights = diary.nights.filter(({ id }) => id !== night.id);
    },
  };

  const checked =
    (name) =>
    async (...args) => {
      steps.push(`${new Date(world.clockMs).toISOString()} ${name}`);
      await deeds[name](...args);
      const meant = diary.signal(world.clockMs);
      const currentBacPct = expect.closeTo(meant.currentBacPct, 9);
      const lastSteps = steps.slice(-8).join('\n');
      expect({ lastSteps, ...shownSignal(world) }).toEqual({ lastSteps, ...meant, currentBacPct });
      for (const kind of ['signals', name, meant.state ?? 'no night'])
        tally[kind] = (tally[kind] ?? 0) + 1;
    };
  return { diary, ...Object.fromEntries(Object.keys(deeds).map((name) => [name, checked(name)])) };
}
