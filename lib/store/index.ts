import { createStore, type StoreApi } from 'zustand/vanilla';
import { refuseUnless } from '@/lib/night/refusal';
import type { Preferences } from '@/types/records';
import type { ActionResult } from '@/types/results';
import type { ActionContext, Change } from './action';
import * as drinkActions from './drinkActions';
import * as nightActions from './nightActions';
import { firstProfile, updateProfile } from './profileActions';
import { createRunner, type StoreDependencies } from './runner';
import { NO_DATA, type AppState } from './state';

/** Each function that these files export is an action. */
const CHANGES = { ...drinkActions, ...nightActions, updateProfile };

type Action<Args extends unknown[]> = (
  context: ActionContext,
  ...args: Args
) => Change | Promise<Change>;
type Bound<A> = A extends Action<infer Args> ? (...args: Args) => Promise<ActionResult> : never;
type BoundChanges = { [Name in keyof typeof CHANGES]: Bound<(typeof CHANGES)[Name]> };

/** They run one at a time, and resolve to whether they worked. */
export interface Actions extends BoundChanges {
  open(): Promise<ActionResult>;
  tick(): Promise<ActionResult>;
  openNight(nightId: string): Promise<ActionResult>;
  loadMoreHistory(): Promise<ActionResult>;
  createProfile(preferences: Preferences): Promise<ActionResult>;
  undo(): Promise<ActionResult>;
  deleteAllData(): Promise<ActionResult>;
}

export interface AppStore extends StoreApi<AppState> {
  actions: Actions;
}

export function createAppStore(dependencies: StoreDependencies): AppStore {
  const { storage, now, newId } = dependencies;
  const store = createStore<AppState>(() => ({ ...NO_DATA, phase: 'loading', nowMs: now() }));
  const { getState, setState } = store;
  const { queue, read, reread, commit, followClock, catchUp, context } = createRunner(
    store,
    dependencies,
  );

  function bind(action: Action<never[]>): (...args: never[]) => Promise<ActionResult> {
    return (...args) =>
      queue(async () => {
        await catchUp();
        await commit(await action(context(), ...args));
      });
  }

  function takeBack(): Change {
    const change = getState().undoable?.change;
    refuseUnless(change, 'no_longer_there');
    return { before: change.after, after: change.before };
  }

  async function startAfresh(): Promise<void> {
    setState({ undoable: null });
    await reread(NO_DATA);
  }

  const bound = Object.entries(CHANGES).map(([name, action]) => [name, bind(action)]);
  const actions: Actions = {
    ...(Object.fromEntries(bound) as BoundChanges),
    undo: bind(takeBack),
    open: () => queue(startAfresh),
    tick() {
      // Not queued: the signal must follow the clock even while a write is slow.
      followClock();
      return queue(catchUp);
    },
    openNight: (openedNightId) => queue(() => read({ ...getState(), openedNightId })),
    loadMoreHistory: () =>
      // Doubling keeps the cost of reading from the top again in proportion.
      queue(() => read({ ...getState(), historyLength: 2 * getState().history.nights.length + 1 })),
    createProfile: (preferences) =>
      queue(async () => commit(firstProfile(preferences, newId(), now()))),
    deleteAllData: () => queue(() => storage.wipe().finally(startAfresh)),
  };
  return { ...store, actions };
}
