import { dosePct, levelAt, unabsorbedPct } from '@/lib/estimate';
import { shownAgainst } from '@/lib/format/numbers';
import type { Forecast } from './forecast';

export interface Arithmetic {
  grams: number;
  beforeEliminationPct: number;
  /** The estimate at the night's start. */
  carriedPct: number;
  /** What earlier nights' drinks had still to add by then. */
  carriedUnabsorbedPct: number;
  unabsorbedPct: number;
  eliminatedPct: number;
  currentPct: number;
}

/** The sum behind the current estimate, in rounded figures that add up as shown. */
export function arithmeticOf({ night, input, estimate }: Forecast): Arithmetic {
  const { carried, startMs } = input;
  const beforeEliminationPct = shownAgainst(dosePct(night.totalGrams, input), 0);
  const carriedPct = shownAgainst(levelAt(carried, input, startMs).bacPct, 0);
  const carriedUnabsorbedPct = shownAgainst(unabsorbedPct(carried, input, startMs), 0);
  const currentPct = shownAgainst(estimate.guidance.currentBacPct, night.maxBacPct);
  const takenInPct = beforeEliminationPct + carriedPct + carriedUnabsorbedPct;
  const restPct = Math.max(0, takenInPct - currentPct);
  const waitingPct = unabsorbedPct(input.drinks, input, estimate.nowMs);
  const shownWaitingPct = Math.min(restPct, shownAgainst(waitingPct, 0));
  return {
    grams: night.totalGrams,
    beforeEliminationPct,
    carriedPct,
    carriedUnabsorbedPct,
    unabsorbedPct: shownWaitingPct,
    eliminatedPct: restPct - shownWaitingPct,
    currentPct,
  };
}
