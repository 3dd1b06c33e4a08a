import { createStore, type StoreApi } from 'zustand/vanilla';
import { Refusal } from '@/lib/night/refusal';
import { createQueue } from '@/lib/storage/queue';
import type { Storage } from '@/lib/storage/types';
import type { Outcome } from '@/types/outcome';
import { addDrink, deleteDrink, editDrink, removePreset, undo } from './drinkActions';
import {
  deleteNight,
  dismissNotice,
  editPlan,
  endNight,
  endStaleNight,
  startNight,
} from './nightActions';
import { createProfile, deleteAllData, updateProfile } from './profileActions';
import { loadMoreHistory, open, openNight } from './readActions';
import { NO_DATA, selectNowMs, type AppState } from './state';
import type { Update, Workspace } from './workspace';

const ACTIONS = {
  open,
  createProfile,
  updateProfile,
  deleteAllData,
  startNight,
  editPlan,
  endNight,
  endStaleNight,
  dismissNotice,
  deleteNight,
  addDrink,
  editDrink,
  deleteDrink,
  undo,
  removePreset,
  loadMoreHistory,
  openNight,
};

type Action<Args extends unknown[]> = (work: Workspace, ...args: Args) => Update;
type Bound<A> = A extends Action<infer Args> ? (...args: Args) => Promise<Outcome> : never;
type BoundActions = { [Name in keyof typeof ACTIONS]: Bound<(typeof ACTIONS)[Name]> };

/** Actions never reject: they resolve to null, or to why nothing changed. */
export interface Actions extends BoundActions {
  /** Reads the clock again, and ends the night if it has gone stale. */
  tick(): Promise<Outcome>;
}

export interface AppStore extends StoreApi<AppState> {
  actions: Actions;
}

export interface Surroundings {
  storage: Storage;
  now: () => number;
  newId: () => string;
}

export function createAppStore({ storage, now, newId }: Surroundings): AppStore {
  const store = createStore<AppState>(() => ({ ...NO_DATA, phase: 'loading', clockMs: now() }));
  const enqueue = createQueue();

  function bind(action: Action<never[]>): (...args: never[]) => Promise<Outcome> {
    return (...args) =>
      enqueue(async () => {
        const state = { ...store.getState(), clockMs: now() };
        try {
          const next = await action({ state, storage, newId, nowMs: selectNowMs(state) }, ...args);
          store.setState({ ...next, clockMs: now() });
          return null;
        } catch (error) {
          return error instanceof Refusal ? error.code : 'storage';
        }
      });
  }

  const bound = Object.fromEntries(
    Object.entries(ACTIONS).map(([name, action]) => [name, bind(action)]),
  ) as BoundActions;

  function tick(): Promise<Outcome> {
    // Not queued: the signal must follow the clock even while a write is slow or failing.
    store.setState({ clockMs: now() });
    return bound.endStaleNight();
  }

  return { ...store, actions: { ...bound, tick } };
}
