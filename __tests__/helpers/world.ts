import { createSqliteStorage } from '@/lib/storage/sqliteStorage';
import { createAppStore } from '@/lib/store';
import { selectNowMs } from '@/lib/store/state';
import { forecastNight } from '@/lib/night/forecast';
import { at, BEER, HOUR, MAN, OPEN_PLAN } from './samples';
import { createSqlFile } from './sqlFile';

async function stored(action) {
  const failure = await action;
  if (failure) throw new Error(`The action failed: ${failure}`);
}

/** The real store on real SQL at 20:00, with a clock to set and short words for common steps. */
export async function createWorld({ profile = {}, bytes = undefined } = {}) {
  const file = await createSqlFile(bytes);
  let ids = 0;

  const world = {
    file,
    clockMs: at('20:00'),
    store: null,
    get actions() {
      return world.store.actions;
    },
    get state() {
      return world.store.getState();
    },
    /** The latest night. */
    get night() {
      return world.state.recent.at(-1).night;
    },
    get drinks() {
      return world.state.recent.at(-1).drinks;
    },
    get forecast() {
      const { recent, profile: current } = world.state;
      return forecastNight(recent, recent.at(-1), current, selectNowMs(world.state));
    },
    newStore: (now = () => world.clockMs) =>
      createAppStore({
        storage: createSqliteStorage(file),
        now,
        newId: () => `id-${++ids}`,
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
    async drink(count = 1, entry = {}) {
      for (let index = 0; index < count; index++) {
        await stored(world.actions.addDrink(world.night, { ...BEER, atMs: null, ...entry }));
      }
    },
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
    async longHistory(days = 50) {
      for (let day = days; day > 0; day--) await world.pastNight(at('20:00') - day * 24 * HOUR, 0);
      await world.restart();
      return world;
    },
  };

  await world.restart();
  if (profile && !bytes) await stored(world.actions.createProfile({ ...MAN, ...profile }));
  return world;
}
