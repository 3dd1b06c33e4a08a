import type { StoreApi } from 'zustand/vanilla';
import { isStale } from '@/lib/night/ending';
import { Refusal, refuseUnless } from '@/lib/night/refusal';
import { createQueue } from '@/lib/storage/queue';
import { StorageError, type Storage } from '@/lib/storage/types';
import type { ActionResult } from '@/types/results';
import type { ActionContext, Change } from './action';
import { keepUnchanged } from './keepUnchanged';
import { endNight } from './nightActions';
import { readingDayMs, readState } from './read';
import { latestLogs, NO_DATA, type AppState, type Browsing, type Undoable } from './state';
import { write } from './write';

export interface StoreDependencies {
  storage: Storage;
  now: () => number;
  newId: () => string;
  /** Hears of each bug. The store has by then replaced the screens with its error. */
  onError: (error: unknown) => void;
}

/** The steps that every action is made of. Those that wait on storage run inside `queue`. */
export interface Runner {
  queue(job: () => Promise<void>): Promise<ActionResult>;
  /** Reads the database into the state. A failure leaves the state as it was. */
  read(browsing: Browsing): Promise<void>;
  /** The same, for when the state may be out of date: a failure takes it off the screen. */
  reread(browsing: Browsing): Promise<void>;
  commit(change: Change): Promise<void>;
  /** Sets the state's time at once, unless it has moved too far for the nights that were read. */
  followClock(): boolean;
  /** Brings the state up to the clock, and ends the night if it has gone stale. */
  catchUp(): Promise<void>;
  context(): ActionContext;
}

export function createRunner(
  { getState, setState }: StoreApi<AppState>,
  { storage, now, newId, onError }: StoreDependencies,
): Runner {
  const enqueue = createQueue();

  function resultOf(error: unknown): ActionResult {
    if (error instanceof Refusal)
      return { ok: false, failure: error.code, inTheWay: error.inTheWay };
    if (error instanceof StorageError) return { ok: false, failure: 'storage' };
    setState({ phase: 'crashed' });
    onError(error);
    return { ok: false, failure: 'crashed' };
  }

  const alreadyRead = (nowMs: number): boolean =>
    readingDayMs(nowMs) === readingDayMs(getState().nowMs);

  function followClock(): boolean {
    const nowMs = now();
    if (alreadyRead(nowMs)) setState({ nowMs });
    return getState().nowMs === nowMs;
  }

  async function read(browsing?: Browsing, undoable = getState().undoable): Promise<void> {
    const nowMs = now();
    const wanted = browsing ?? (alreadyRead(nowMs) ? undefined : getState());
    const records = await readState(storage, nowMs, wanted);
    const state = getState();
    const fresh = keepUnchanged(state, { ...state, ...records });
    setState({ ...fresh, undoable, nowMs, phase: 'ready' });
  }

  async function reread(browsing?: Browsing, undoable?: Undoable | null): Promise<void> {
    try {
      await read(browsing, undoable);
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      setState({ ...NO_DATA, phase: error.trouble });
    }
  }

  async function commit(change: Change): Promise<void> {
    const reach = await write(storage, change);
    if (reach === 'nothing') return;
    const { historyLength, openedNightId } = getState();
    const browsing = { historyLength, openedNightId: change.opensNightId ?? openedNightId };
    const undoable = change.deed ? { deed: change.deed, change, doneAtMs: now() } : null;
    await reread(reach === 'past' ? browsing : undefined, undoable);
  }

  function context(): ActionContext {
    const state = getState();
    const { phase, profile, presets, nowMs } = state;
    refuseUnless(phase === 'ready' && profile, 'no_longer_there');
    return { profile, presets, logs: latestLogs(state), reader: storage, nowMs, newId };
  }

  async function catchUp(): Promise<void> {
    if (getState().phase !== 'ready') return;
    if (!followClock()) await reread(getState());
    const state = getState();
    if (state.active && isStale(state.active.night, state.nowMs)) await commit(endNight(context()));
  }

  return {
    queue: (job) => enqueue(() => job().then(() => ({ ok: true }) as const, resultOf)),
    read,
    reread,
    commit,
    followClock,
    catchUp,
    context,
  };
}
