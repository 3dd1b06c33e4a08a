import { forecastNight } from '@/lib/night/forecast';
import { NOW } from '@/lib/night/placement';
import { createSqliteStorage } from '@/lib/storage/sqliteStorage';
import { createAppStore } from '@/lib/store';
import { latestLogs } from '@/lib/store/state';
import { at, BEER, DAY, MAN, OPEN_PLAN } from './samples';
import { createSqlFile } from './sqlFile';

/** What the stores passed to `onError`. Any fails the test. */
export const reportedBugs = [];

/** Null if the action worked, or else why not. */
export const failureOf = async (action) => (await action).failure ?? null;

async function stored(action) {
  const failure = await failureOf(action);
  if (failure) throw new Error(`The action failed: ${failure}`, { cause: reportedBugs.at(-1) });
}

/** A beer now, unless told otherwise. */
export const entryOf = ({ atMs, ...entry } = {}) => ({
  ...BEER,
  when: atMs === undefined ? NOW : { atMs },
  ...entry,
});

/** The real store on real SQL at 20:00, with a clock to set and short words for common steps. */
export async function createWorld({
  profile = {},
  bytes = undefined,
  clockMs = at('20:00'),
  failWhen = null,
} = {}) {
  const file = await createSqlFile(bytes);
  file.failWhen = failWhen;
  // Past those of any frozen database.
  let ids = 1000;

  const world = {
    file,
    clockMs,
    store: null,
    get actions() {
      return world.store.actions;
    },
    get state() {
      return world.store.getState();
    },
    get logs() {
      return latestLogs(world.state);
    },
    /** The latest night. */
    get night() {
      return world.logs.at(-1).night;
    },
    get drinks() {
      return world.logs.at(-1).drinks;
    },
    get forecast() {
      return forecastNight(world.logs, world.logs.at(-1), world.state.profile, world.state.nowMs);
    },
    get guidance() {
      return world.forecast.estimate.guidance;
    },
    newStore: (now = () => world.clockMs) =>
      createAppStore({
        storage: createSqliteStorage(file),
        now,
        newId: () => `id-${++ids}`,
        onError: (error) => reportedBugs.push(error),
      }),
    async restart() {
      world.store = world.newStore();
      await world.actions.open();
    },
    setClock(time) {
      world.clockMs = typeof time === 'string' ? at(time) : time;
      return world.actions.tick();
    },
    plan: (plan = {}) => stored(world.actions.startNight({ ...OPEN_PLAN, ...plan })),
    /** Logs in the latest night, as a forgotten drink if that has ended. */
    add: (entry = {}, occasion = world.state.active ? 'same_night' : 'forgotten') =>
      world.actions.addDrink(world.night.id, entryOf(entry), occasion),
    async drink(count = 1, entry = {}) {
      for (let index = 0; index < count; index++) await stored(world.add(entry));
    },
    /** One drink at each of these times, as the clock reaches it. */
    async drinkAt(times, entry = {}) {
      for (const time of times) {
        await world.setClock(time);
        await world.drink(1, entry);
      }
    },
    edit: (drink, changes = {}) =>
      world.actions.editDrink(
        drink,
        entryOf({ ...drink, atMs: Date.parse(drink.consumedAt), ...changes }),
      ),
    end: () => stored(world.actions.endNight()),
    /** A whole night of beers, begun and ended at `time`. */
    async pastNight(time, beers, plan = {}) {
      await world.setClock(time);
      await world.plan(plan);
      await world.drink(beers);
      await world.end();
      return world.night;
    },
    /** A night a day up to yesterday, of which only the first page is loaded. */
    async longHistory(days = 80) {
      for (let day = days; day > 0; day--) await world.pastNight(at('20:00') - day * DAY, 0);
      await world.restart();
      return world;
    },
  };

  await world.restart();
  if (profile && !bytes) await stored(world.actions.createProfile({ ...MAN, ...profile }));
  return world;
}
