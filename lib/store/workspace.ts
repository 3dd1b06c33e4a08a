import type { Storage } from '@/lib/storage/types';
import type { AppState } from './state';

/** What an action works with. Nothing else changes while it runs. */
export interface Workspace {
  state: AppState;
  storage: Storage;
  nowMs: number;
  newId: () => string;
}

/**
 * An action reads what it needs, writes once, and resolves to the state that follows. It never
 * reads after its write, so a failure at any point leaves both the database and the state alone.
 */
export type Update = Promise<Partial<AppState>>;
