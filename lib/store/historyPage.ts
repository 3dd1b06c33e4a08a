import { startOfMonth } from 'date-fns/startOfMonth';
import { toIso, toMs } from '@/lib/format/instants';
import type { Storage } from '@/lib/storage/types';
import type { IsoTime } from '@/types/records';
import type { History } from './state';

const FEWEST_NIGHTS = 12;

/** A page runs on to the start of its last month, so that no month's header counts only a part. */
export async function loadHistoryPage(storage: Storage, before?: IsoTime): Promise<History> {
  const newest = await storage.loadSummaries({ before, newest: FEWEST_NIGHTS });
  if (newest.length < FEWEST_NIGHTS) return { summaries: newest, olderThan: null };

  const { startAt } = newest[newest.length - 1].night;
  const from = toIso(startOfMonth(toMs(startAt)).getTime());
  const restOfMonth = await storage.loadSummaries({ from, before: startAt });
  return { summaries: [...newest, ...restOfMonth], olderThan: from };
}
