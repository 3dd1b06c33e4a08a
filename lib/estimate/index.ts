export {
  ABSORPTION_MINUTES,
  DISTRIBUTION_RATIO,
  HIGH_SIDE_ELIMINATION_PCT_PER_H,
  VERY_HIGH_PCT,
} from './constants';
export { estimateNight } from './estimateNight';
export { dosePct } from './formulas';
export { levelAt, stillCounting, unabsorbedPct } from './level';
export { fitTimes, standardDrinkCanFit } from './pacing';
export { reviewNight } from './reviewNight';
export type { BacPoint, EstimateInput, Intake, Level, NightEstimate } from './types';
