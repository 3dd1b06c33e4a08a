import type { Body, IsoTime } from '@/types/records';

export interface Intake {
  atMs: number;
  grams: number;
}

export interface EstimateInput extends Body {
  /** In any order, carried-over ones included. */
  drinks: readonly Intake[];
  standardDrinkGrams: number;
  maxBacPct: number;
  startMs: number;
  plannedEndMs: number | null;
  /** Where the pacing steps count from. Not after `nowMs`. */
  stepsFromMs: number;
  nowMs: number;
}

export interface BacPoint {
  tMs: number;
  bacPct: number;
}

export interface Level {
  bacPct: number;
  /** The highest point still ahead, or null when nothing ahead is higher. */
  comingPeak: BacPoint | null;
}

export interface Guidance {
  state: 'fits' | 'wait' | 'none_before_end' | 'above_max';
  nextFitAt: IsoTime | null;
  currentBacPct: number;
}

/** Why the guidance is what it is. The last four divide `none_before_end`. */
export type Reason =
  | 'fits'
  | 'wait'
  | 'above_max'
  | 'end_passed'
  | 'standard_drink_too_much'
  | 'wait_outlasts_end'
  | 'wait_outlasts_night';

export interface NightEstimate {
  /** The whole minute that the answer is for. */
  nowMs: number;
  /** One point a minute from the start. Its end is a limit of the drawing, not always zero. */
  curve: BacPoint[];
  /** The corners of the high side, never below the curve. */
  highSide: BacPoint[];
  peakBacPct: number;
  peakAtMs: number;
  highSidePeakBacPct: number;
  highSidePeakAtMs: number;
  comingPeak: Level['comingPeak'];
  endPassed: boolean;
  guidance: Guidance;
  reason: Reason;
}
