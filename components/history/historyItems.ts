import { isSameMonth } from 'date-fns/isSameMonth';
import { startMsOf } from '@/lib/night/clock';
import { keptMaximum } from '@/lib/night/ending';
import type { NightSummary } from '@/types/records';

interface Month {
  ms: number;
  nights: number;
  kept: number;
}

export interface HistoryItem extends NightSummary {
  month: Month;
  first: boolean;
  last: boolean;
}

/** Gives each night its month's tally, and its place in that month's card. */
export function historyItems(summaries: readonly NightSummary[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  for (const summary of summaries) {
    const ms = startMsOf(summary.night);
    const previous = items.at(-1);
    const continues = previous !== undefined && isSameMonth(previous.month.ms, ms);
    const month = continues ? previous.month : { ms, nights: 0, kept: 0 };
    if (continues) previous.last = false;
    month.nights++;
    if (keptMaximum(summary.night)) month.kept++;
    items.push({ ...summary, month, first: !continues, last: true });
  }
  return items;
}
