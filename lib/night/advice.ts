import { HOUR_MS } from '@/constants/time';
import {
  fitTimes,
  VERY_HIGH_PCT,
  type EstimateInput,
  type Level,
  type NightEstimate,
} from '@/lib/estimate';
import { toThousandths } from '@/lib/format/numbers';
import { floorToMinute, toMs } from '@/lib/time/instants';
import type { NightLog } from '@/types/records';
import { checkClock } from './clock';

/** On a red card, a longer countdown would read as something to sit out. */
const LONGEST_RED_COUNTDOWN_MS = 5 * HOUR_MS;

/** A time, or none in this plan. Null says nothing: that a drink fits would be an invitation. */
export type DrinkWait = number | 'none' | null;

/** When a drink of any size fits, but never before the signal's own time, nor without a signal. */
export function drinkWaits(
  logs: readonly NightLog[],
  input: EstimateInput,
): (grams: number) => DrinkWait {
  if (checkClock(logs, input.nowMs) === 'beyond_repair') return () => null;
  const fitMsOf = fitTimes(input);
  const signalMs = fitMsOf(input.standardDrinkGrams);
  return (grams) => {
    const ownMs = fitMsOf(grams);
    if (ownMs === null || signalMs === null) return 'none';
    const fitMs = Math.max(ownMs, signalMs);
    return fitMs === floorToMinute(input.nowMs) ? null : fitMs;
  };
}

/** The time that the user is waiting for, if there is a wait. */
export function awaitedFitMs({ guidance: { state, nextFitAt } }: NightEstimate): number | null {
  return state === 'fits' || nextFitAt === null ? null : toMs(nextFitAt);
}

export function countdownUntilMs(estimate: NightEstimate): number | null {
  const fitMs = awaitedFitMs(estimate);
  const red = estimate.guidance.state !== 'wait';
  return fitMs !== null && red && fitMs - estimate.nowMs > LONGEST_RED_COUNTDOWN_MS ? null : fitMs;
}

export function levelOf({ guidance, comingPeak }: NightEstimate): Level {
  return { bacPct: guidance.currentBacPct, comingPeak };
}

/** Whether the estimate as shown, now or ahead, is high enough to need the emergency line. */
export function isVeryHigh(level: Level): boolean {
  return toThousandths((level.comingPeak ?? level).bacPct) >= toThousandths(VERY_HIGH_PCT);
}
