import { MINUTE_MS } from '@/constants/time';
import type { CurrentRecords } from '@/lib/storage/types';
import type { EndedNight, NightLog } from '@/types/records';
import type { Trouble } from '@/types/results';
import type { Change, Deed } from './action';

/** How much of the past the screens are looking at. */
export interface Browsing {
  /** History holds at least this many nights, if there are as many. */
  historyLength: number;
  openedNightId: string | null;
}

export interface History {
  /** Newest first. */
  nights: EndedNight[];
  /** Every night from this time on is among them. Null when all are. */
  wholeFromMs: number | null;
}

/** What changes only with an ended night, or with a jump of the clock. */
export interface PastRecords {
  /** The ended nights that can bear on tonight. */
  earlierLogs: NightLog[];
  notices: EndedNight[];
  history: History;
  /** The ended nights around the one that is open in History, and that one. */
  openedLogs: NightLog[];
}

export interface Undoable {
  deed: Deed;
  change: Change;
  doneAtMs: number;
}

export interface AppState extends CurrentRecords, PastRecords, Browsing {
  phase: 'loading' | 'ready' | Trouble;
  /** The phone's clock at the last tick or action. */
  nowMs: number;
  undoable: Undoable | null;
}

export const NO_DATA = {
  profile: null,
  presets: [],
  active: null,
  earlierLogs: [],
  notices: [],
  history: { nights: [], wholeFromMs: null },
  openedLogs: [],
  historyLength: 12,
  openedNightId: null,
  undoable: null,
} satisfies Omit<AppState, 'phase' | 'nowMs'>;

export function withActive(ended: NightLog[], active: NightLog | null): NightLog[] {
  return active ? [...ended, active] : ended;
}

/** All the nights that bear on tonight. */
export function latestLogs({ earlierLogs, active }: AppState): NightLog[] {
  return withActive(earlierLogs, active);
}

/** An Undo left on screen could be tapped by accident an hour later, and take a real drink away. */
export function selectUndoable({ undoable, nowMs }: AppState): Undoable | null {
  return undoable && Math.abs(nowMs - undoable.doneAtMs) < MINUTE_MS ? undoable : null;
}
