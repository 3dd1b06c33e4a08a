import { MINUTE_MS } from '@/constants/time';
import { checkPlan } from './checks';
import { DRAWN_AHEAD_MINUTES } from './constants';
import { drawCurve, drawHighSide } from './drawing';
import { minuteOf } from './formulas';
import { advise, endHasPassed } from './pacing';
import { comingPeakOf, peakOf } from './readings';
import { onwardFrom, simulate } from './timeline';
import type { EstimateInput, NightEstimate } from './types';

/** The forecast for one night, and the advice that follows from it. Throws on invalid input. */
export function estimateNight(input: EstimateInput): NightEstimate {
  checkPlan(input);
  const timeline = simulate(input.drinks, input);
  const nowMin = minuteOf(input.nowMs);
  const { guidance, reason } = advise(timeline, input, nowMin);

  const night = onwardFrom(timeline, minuteOf(input.startMs));
  const peak = peakOf(night, 'bacPct');
  const atOnce = peakOf(night, 'highSidePct');
  const highSidePeak = atOnce.bacPct < peak.bacPct ? peak : atOnce;

  return {
    nowMs: nowMin * MINUTE_MS,
    curve: drawCurve(night, nowMin + DRAWN_AHEAD_MINUTES),
    highSide: drawHighSide(night, nowMin + DRAWN_AHEAD_MINUTES),
    peakBacPct: peak.bacPct,
    peakAtMs: peak.tMs,
    highSidePeakBacPct: highSidePeak.bacPct,
    highSidePeakAtMs: highSidePeak.tMs,
    comingPeak: comingPeakOf(timeline, nowMin),
    endPassed: endHasPassed(input),
    guidance,
    reason,
  };
}
