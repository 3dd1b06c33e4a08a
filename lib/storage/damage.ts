import { totalGrams } from '@/lib/night/alcohol';
import { inRanges } from '@/lib/night/refusal';
import { toMs } from '@/lib/time/instants';
import type { IsoTime, NightLog, Profile } from '@/types/records';
import { StorageError, type Connection } from './types';

// A damaged file can give fewer rows with no error, and SQLite's own check reads all of it. These
// checks compare what was read with a second record of it, so they cost no more than the read.

/** A lost profile must not look like a first run. */
export function checkProfile(profile: Profile | null, hasNights: boolean): void {
  if (profile ? !inRanges(profile) : hasNights) throw new StorageError();
}

export function checkAgainstTotals({ night, drinks }: NightLog): void {
  const gramsAgree = Math.abs(totalGrams(drinks) - night.totalGrams) < 1e-6;
  if (drinks.length !== night.drinkCount || !gramsAgree || !inRanges(night))
    throw new StorageError();
}

/** Finds the same drinks by their times, which shows a whole night that its index has lost. */
export async function checkAgainstTimes(
  db: Connection,
  logs: readonly NightLog[],
  from: IsoTime,
  before: IsoTime,
): Promise<void> {
  const [{ seconds }] = await db.query<{ seconds: number }>(
    `SELECT total(unixepoch(consumedAt)) AS seconds
     FROM drinks INDEXED BY drinks_by_time CROSS JOIN nights ON nights.id = nightId
     WHERE consumedAt >= ?1 AND consumedAt < ?2 AND startAt >= ?1 AND startAt < ?2`,
    [from, before],
  );
  const secondsRead = logs
    .flatMap(({ drinks }) => drinks)
    .filter(({ consumedAt }) => consumedAt >= from && consumedAt < before)
    .reduce((sum, { consumedAt }) => sum + Math.floor(toMs(consumedAt) / 1000), 0);
  if (secondsRead !== seconds) throw new StorageError();
}
