import type { BacPoint, NightEstimate } from '@/lib/estimate';
import type { Format } from '@/lib/format/userFormat';
import type { Box, Point } from './shapes';

export interface ChartInput {
  width: number;
  height: number;
  estimate: NightEstimate;
  /** The first covers the start. Each later one is a step in the line. */
  maxima: BacPoint[];
  startMs: number;
  /** Null for a past night, which is drawn solid throughout. */
  nowMs: number | null;
  endMs: number | null;
  drinkTimesMs: number[];
  format: Format;
}

export interface Plot {
  area: Box;
  fromMs: number;
  toMs: number;
  /** The corners of the estimate, and of the maximum. */
  line: BacPoint[];
  maxLine: Point[];
  xOf: (ms: number) => number;
  yOf: (bacPct: number) => number;
  msOf: (x: number) => number;
}
