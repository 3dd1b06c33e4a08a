import type { Body } from '@/types/records';
import { minuteOf } from './formulas';
import { minutesAbove, peakOf } from './readings';
import { onwardFrom, simulate } from './timeline';
import type { BacPoint, Intake } from './types';

/** The peak from `startMs` on, and the minutes above each limit, which holds until the next. */
export function reviewNight(
  drinks: readonly Intake[],
  body: Body,
  startMs: number,
  limits: readonly BacPoint[],
): { peak: BacPoint; minutesAboveEach: number[] } {
  const timeline = simulate(drinks, body);
  const aboveFrom = (from: BacPoint | undefined, limitPct: number): number =>
    from ? minutesAbove(onwardFrom(timeline, minuteOf(from.tMs)), limitPct) : 0;
  return {
    peak: peakOf(onwardFrom(timeline, minuteOf(startMs)), 'bacPct'),
    minutesAboveEach: limits.map(
      (limit, index) => aboveFrom(limit, limit.bacPct) - aboveFrom(limits[index + 1], limit.bacPct),
    ),
  };
}
