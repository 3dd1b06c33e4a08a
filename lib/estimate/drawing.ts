import { MINUTE_MS } from '@/constants/time';
import {
  bacOn,
  HIGH_SIDE_FALL_PCT_PER_MIN,
  highSideOn,
  type Stretch,
  type Timeline,
} from './timeline';
import type { BacPoint } from './types';

/** Whole minutes until a falling line reads exactly zero. */
function minutesToZero(bacPct: number, fallPctPerMin: number): number {
  return bacPct === 0 ? 0 : Math.floor(bacPct / fallPctPerMin) + 1;
}

/** One point a minute, until zero after the last drink or until `limitMin`. */
export function drawCurve(timeline: Timeline, limitMin: number): BacPoint[] {
  const last = timeline[timeline.length - 1];
  const zeroMin = last.fromMin + minutesToZero(last.bacPct, -last.slopePctPerMin);
  const endMin = Math.min(zeroMin, limitMin) + 1;

  // The engine's hottest loop: no calls and no array growth, which cost most without a JIT.
  const points = new Array<BacPoint>(Math.max(0, endMin - timeline[0].fromMin));
  let count = 0;
  for (let index = 0; index < timeline.length; index++) {
    const { fromMin, toMin, bacPct, slopePctPerMin } = timeline[index];
    const untilMs = Math.min(toMin, endMin) * MINUTE_MS;
    let value = bacPct;
    for (let tMs = fromMin * MINUTE_MS; tMs < untilMs; tMs += MINUTE_MS) {
      points[count++] = { tMs, bacPct: value > 0 ? value : 0 };
      value += slopePctPerMin;
    }
  }
  return points;
}

function highSidePoint(stretch: Stretch, minute: number): BacPoint {
  const bacPct = Math.max(highSideOn(stretch, minute), bacOn(stretch, minute));
  return { tMs: minute * MINUTE_MS, bacPct };
}

/** Corners only. A drink is a vertical jump: two points with the same time. */
export function drawHighSide(timeline: Timeline, limitMin: number): BacPoint[] {
  const points: BacPoint[] = [];
  for (let index = 0; timeline[index]?.fromMin <= limitMin; index++) {
    const stretch = timeline[index];
    const endMin = Math.min(stretch.toMin, limitMin);
    const zeroMin =
      stretch.fromMin + minutesToZero(stretch.highSidePct, HIGH_SIDE_FALL_PCT_PER_MIN);
    // Read straight off the stretch: without a JIT, `highSidePoint` costs three calls.
    points.push({
      tMs: stretch.fromMin * MINUTE_MS,
      bacPct: Math.max(stretch.highSidePct, stretch.bacPct),
    });
    if (zeroMin < endMin) points.push(highSidePoint(stretch, zeroMin));
    points.push(highSidePoint(stretch, endMin));
  }
  return points;
}
