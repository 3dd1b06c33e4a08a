import { StorageError } from '@/lib/storage/types';

/** Long enough for the page that a reload replaces to let go. */
const PATIENCE_MS = 1500;

let claimed = false;

/** Only one tab can hold SQLite's files, and one that tries and fails cannot try again. */
export async function claimDatabase(): Promise<void> {
  if (claimed) return;
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
        resolve();
        // Never settles, so the lock is held until the tab closes.
        return new Promise(() => {});
      })
      .catch(() => reject(new StorageError('open_elsewhere')));
  });
  claimed = true;
}
