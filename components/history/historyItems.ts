import { startMsOf } from '@/lib/night/span';
import { keptMaximum } from '@/lib/night/verdict';
import type { History } from '@/lib/store/state';
import { dayOf, monthOf } from '@/lib/time/localTime';
import type { EndedNight } from '@/types/records';

interface Month {
  index: number;
  nights: number;
  kept: number;
  grams: number;
}

export interface HistoryItem {
  night: EndedNight;
  day: number;
  month: Month;
  first: boolean;
  last: boolean;
  sharesDate: boolean;
}

/** Gives each night its month's tally and its place in that month's card. Only whole months. */
export function historyItems({ nights, wholeFromMs }: History, zone: string): HistoryItem[] {
  const partMonth = wholeFromMs === null ? null : monthOf(wholeFromMs, zone);
  const items: HistoryItem[] = [];
  for (const night of nights) {
    const startMs = startMsOf(night);
    const [index, day] = [monthOf(startMs, zone), dayOf(startMs, zone)];
    if (index === partMonth) break;

    const previous = items.at(-1);
    const continues = previous?.month.index === index;
    const sharesDate = previous?.day === day;
    const month = continues ? previous.month : { index, nights: 0, kept: 0, grams: 0 };
    if (continues) previous.last = false;
    if (sharesDate) previous.sharesDate = true;
    month.nights++;
    month.grams += night.totalGrams;
    if (keptMaximum(night)) month.kept++;
    items.push({ night, day, month, first: !continues, last: true, sharesDate });
  }
  return items;
}
