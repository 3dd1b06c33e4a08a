import { MINUTE_MS } from '@/constants/time';
import { exceeds, TOLERANCE_PCT } from '@/lib/math/exceeds';
import { ABSORPTION_MINUTES } from './constants';
import { bacOn, indexAt, onwardFrom, type Timeline } from './timeline';
import type { BacPoint } from './types';

/** The earliest highest point. Stretches are straight, so it is always at the start of one. */
export function peakOf(timeline: Timeline, line: 'bacPct' | 'highSidePct'): BacPoint {
  let highest = timeline[0];
  for (let index = 1; index < timeline.length; index++) {
    if (timeline[index][line] > highest[line]) highest = timeline[index];
  }
  return { tMs: highest.fromMin * MINUTE_MS, bacPct: highest[line] };
}

export function comingPeakOf(timeline: Timeline, nowMin: number): BacPoint | null {
  const ahead = onwardFrom(timeline, nowMin);
  const peak = peakOf(ahead, 'bacPct');
  return exceeds(peak.bacPct, ahead[0].bacPct) ? peak : null;
}

/** The peak from `atMin` onward, if one more dose were taken then. */
export function peakWithDose(timeline: Timeline, atMin: number, addedPct: number): number {
  const absorbedMin = atMin + ABSORPTION_MINUTES;
  let index = indexAt(timeline, atMin);
  let minute = atMin;
  let bacPct = bacOn(timeline[index], minute);
  let peakPct = bacPct;

  // Once this dose and all the others are absorbed, the curve only falls.
  while (minute < absorbedMin || index < timeline.length - 1) {
    const { toMin, slopePctPerMin } = timeline[index];
    const absorbing = minute < absorbedMin;
    const untilMin = absorbing ? Math.min(toMin, absorbedMin) : toMin;
    const slope = absorbing ? slopePctPerMin + addedPct / ABSORPTION_MINUTES : slopePctPerMin;
    bacPct = Math.max(0, bacPct + slope * (untilMin - minute));
    peakPct = Math.max(peakPct, bacPct);
    minute = untilMin;
    if (minute === toMin) index++;
  }
  return peakPct;
}

export function minutesAbove(timeline: Timeline, limitPct: number): number {
  let minutes = 0;
  for (let index = 0; index < timeline.length; index++) {
    const { fromMin, toMin, bacPct, slopePctPerMin } = timeline[index];
    const beginsAbove = exceeds(bacPct, limitPct);
    const endsAbove = exceeds(timeline[index + 1]?.bacPct ?? 0, limitPct);
    if (beginsAbove === endsAbove) {
      if (beginsAbove) minutes += toMin - fromMin;
    } else {
      const untilCrossing = Math.ceil((limitPct + TOLERANCE_PCT - bacPct) / slopePctPerMin);
      minutes += beginsAbove ? untilCrossing : toMin - fromMin - untilCrossing;
    }
  }
  return minutes;
}
