import type { BacPoint, NightEstimate } from '@/lib/estimate';
import type { Box } from './shapes';

export interface ChartInput {
  width: number;
  height: number;
  estimate: NightEstimate;
  maxBacPct: number;
  startMs: number;
  /** Null for a past night, which is drawn solid throughout. */
  nowMs: number | null;
  endMs: number | null;
  nextFitMs: number | null;
  drinkTimesMs: number[];
  format: {
    bac: (bacPct: number, limitPct?: number) => string;
    bacNumber: (bacPct: number) => string;
    time: (ms: number) => string;
    hour: (ms: number) => string;
  };
}

export interface Plot {
  area: Box;
  fromMs: number;
  toMs: number;
  /** The corners of the estimate. */
  line: BacPoint[];
  xOf: (ms: number) => number;
  yOf: (bacPct: number) => number;
  msOf: (x: number) => number;
}
