import { MAX_REPAIRABLE_NIGHTS } from '@/constants/limits';
import { DAY_MS } from '@/constants/time';
import { findLog, isEnded } from '@/lib/night/logs';
import { startMsOf } from '@/lib/night/span';
import type { CurrentRecords, Reader } from '@/lib/storage/types';
import { toIso } from '@/lib/time/instants';
import type { NightLog } from '@/types/records';
import { loadAround, loadWithEarlier } from './nearbyNights';
import type { Browsing, History, PastRecords } from './state';

/** Longer than any month in any zone. */
const OVER_A_MONTH_MS = 32 * DAY_MS;

/** Which nights bear on tonight depends on the clock only through this. */
export function readingDayMs(nowMs: number): number {
  return Math.floor(nowMs / DAY_MS) * DAY_MS;
}

/** The nights around today, and the newest few wherever they lie: a wrong clock shows in those. */
async function readLatestLogs(reader: Reader, nowMs: number): Promise<NightLog[]> {
  const dayMs = readingDayMs(nowMs);
  const near = await loadWithEarlier(reader, dayMs - DAY_MS, dayMs + 2 * DAY_MS);
  const newest = await reader.loadLogs({ newest: MAX_REPAIRABLE_NIGHTS + 1 });
  const far = newest.filter(({ night }) => !findLog(near, night.id));
  return [...near, ...far].sort((a, b) => (a.night.startAt < b.night.startAt ? -1 : 1));
}

/** It reaches back a month further than asked, so that no month's total counts only a part. */
async function readHistory(reader: Reader, length: number): Promise<History> {
  const newest = await reader.loadEndedNights({ newest: length });
  if (newest.length < length) return { nights: newest, wholeFromMs: null };
  const oldest = newest[length - 1];
  const wholeFromMs = startMsOf(oldest) - OVER_A_MONTH_MS;
  const rest = await reader.loadEndedNights({ from: toIso(wholeFromMs), before: oldest.startAt });
  return { nights: [...newest, ...rest], wholeFromMs };
}

/** All that the screens show. Without `browsing`, only the part that needs no ended night. */
export async function readState(
  reader: Reader,
  nowMs: number,
  browsing?: Browsing,
): Promise<CurrentRecords & Partial<PastRecords & Browsing>> {
  const current = await reader.load();
  if (!browsing) return current;
  const { historyLength, openedNightId } = browsing;
  return {
    ...current,
    historyLength,
    openedNightId,
    earlierLogs: (await readLatestLogs(reader, nowMs)).filter(isEnded),
    notices: await reader.loadNotices(),
    history: await readHistory(reader, historyLength),
    openedLogs: openedNightId ? (await loadAround(reader, openedNightId)).filter(isEnded) : [],
  };
}
