import { MINUTE_MS } from '@/constants/time';
import type { BacPoint } from '@/lib/estimate';
import { clamp } from '@/lib/math/range';
import { stampAfter, toMs } from '@/lib/time/instants';
import type { Drink, Night, NightLog } from '@/types/records';

type Maxima = Pick<Night, 'maxBacPct' | 'firstMaxBacPct' | 'maxChanges' | 'maxRaisedAt'>;

export function onlyMaximum(maxBacPct: number): Maxima {
  return { maxBacPct, firstMaxBacPct: maxBacPct, maxChanges: [], maxRaisedAt: null };
}

/** Before the first drink, a higher maximum is just another plan. */
export function isRaise({ night, drinks }: NightLog, maxBacPct: number): boolean {
  return drinks.length > 0 && maxBacPct > night.maxBacPct;
}

/** What a later night takes over. A maximum raised mid-night is not offered again. */
export function maximumToReuse(night: Night): number {
  return Math.min(night.firstMaxBacPct, night.maxBacPct);
}

/** Within a drink's minute, the order of logging says whether it came before a change. */
function momentOf(drink: Drink): number {
  const minuteMs = toMs(drink.consumedAt);
  return clamp(toMs(drink.createdAt), minuteMs, minuteMs + MINUTE_MS - 1);
}

export function changeMaximum(log: NightLog, maxBacPct: number, nowMs: number): Partial<Maxima> {
  const { night, drinks } = log;
  if (maxBacPct === night.maxBacPct) return {};
  if (drinks.length === 0) return onlyMaximum(maxBacPct);
  const at = stampAfter(night.maxChanges.at(-1)?.at, Math.max(nowMs, momentOf(drinks[0]) + 1));
  return {
    maxBacPct,
    maxChanges: [...night.maxChanges, { at, maxBacPct }],
    maxRaisedAt: isRaise(log, maxBacPct) ? at : night.maxRaisedAt,
  };
}

/** What a night is judged by: from each drink on, the lowest maximum in force at any drink so far. */
export function judgedLimits({ night, drinks }: NightLog): BacPoint[] {
  const limits: BacPoint[] = [];
  for (const drink of [...drinks].reverse()) {
    const change = night.maxChanges.findLast(({ at }) => toMs(at) <= momentOf(drink));
    const bacPct = change?.maxBacPct ?? night.firstMaxBacPct;
    if (bacPct < (limits.at(-1)?.bacPct ?? Infinity)) {
      limits.push({ tMs: toMs(drink.consumedAt), bacPct });
    }
  }
  return limits;
}
