import { dosePct, unabsorbedPct } from '@/lib/estimate';
import { shownAgainst, type Forecast } from './forecast';
import { totalGrams } from './servings';

export interface Arithmetic {
  grams: number;
  beforeEliminationPct: number;
  carriedPct: number;
  unabsorbedPct: number;
  eliminatedPct: number;
  currentPct: number;
}

/** The sum behind the current estimate, in rounded figures that add up as shown. */
export function arithmeticOf({ night, drinks, estimate, body, ...forecast }: Forecast): Arithmetic {
  const grams = totalGrams(drinks);
  const beforeEliminationPct = shownAgainst(dosePct(grams, body), 0);
  const carriedPct = shownAgainst(forecast.carriedPct, 0);
  const currentPct = shownAgainst(estimate.guidance.currentBacPct, night.maxBacPct);
  const restPct = Math.max(0, beforeEliminationPct + carriedPct - currentPct);
  const waitingPct = unabsorbedPct(forecast.intake, body, estimate.nowMs);
  const shownWaitingPct = Math.min(restPct, shownAgainst(waitingPct, 0));
  return {
    grams,
    beforeEliminationPct,
    carriedPct,
    unabsorbedPct: shownWaitingPct,
    eliminatedPct: restPct - shownWaitingPct,
    currentPct,
  };
}
