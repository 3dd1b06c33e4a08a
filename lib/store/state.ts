import { MINUTE_MS } from '@/constants/time';
import { trustedNowMs } from '@/lib/night/clock';
import type { DrinkChange } from '@/lib/night/drinks';
import type { Essentials } from '@/lib/storage/types';
import type { OpenFailure } from '@/types/outcome';
import type { IsoTime, Night, NightLog, NightSummary } from '@/types/records';

export interface History {
  /** Whole months of ended nights, newest first. */
  summaries: NightSummary[];
  /** Where the next page ends, or null once all of history is loaded. */
  olderThan: IsoTime | null;
}

export interface Undoable extends DrinkChange {
  night: Night;
  /** The recent drink that this change created, which goes if it is undone. */
  newPresetId: string | null;
  clockMs: number;
}

export interface AppState extends Essentials {
  phase: 'loading' | 'ready' | OpenFailure;
  /** The phone's clock at the last tick or action. Screens use `selectNowMs`. */
  clockMs: number;
  /** The latest night, last, after the nights that can carry into it. */
  recent: NightLog[];
  /** The same for the night that is open in History. */
  opened: NightLog[];
  history: History;
  undoable: Undoable | null;
}

export const NO_DATA = {
  profile: null,
  presets: [],
  notices: [],
  recent: [],
  opened: [],
  history: { summaries: [], olderThan: null },
  undoable: null,
} satisfies Partial<AppState>;

export function selectNowMs({ recent, clockMs }: AppState): number {
  return trustedNowMs(recent, clockMs);
}

/** An Undo left on screen could be tapped by accident an hour later, and take a real drink away. */
export function selectUndoable({ undoable, clockMs }: AppState): Undoable | null {
  return undoable && Math.abs(clockMs - undoable.clockMs) < MINUTE_MS ? undoable : null;
}
