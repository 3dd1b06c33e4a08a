export {
  ABSORPTION_MINUTES,
  DISTRIBUTION_RATIO,
  HIGH_SIDE_ELIMINATION_PCT_PER_H,
  VERY_HIGH_PCT,
} from './constants';
export { estimateNight } from './estimateNight';
export { dosePct, exceeds } from './formulas';
export { standardDrinkCanFit } from './pacing';
export { peakSince, remainingPct, unabsorbedPct, whatIf } from './questions';
export type { BacPoint, Guidance, Intake, NightEstimate } from './types';
