import { useFormat } from '@/hooks/useFormat';
import { exceeds, type Intake } from '@/lib/estimate';
import { previewPeak, type Forecast } from '@/lib/night/forecast';
import type { Drink } from '@/types/records';

/**
 * Gives the peak that a drink would lead to, formatted, if that is above the maximum. A drink
 * that fits gets null and no comment, since a comment would be an invitation.
 */
export function useOverMax(forecast: Forecast, replaced?: Drink): (added: Intake) => string | null {
  const format = useFormat();
  const peakWith = previewPeak(forecast, replaced);
  const { maxBacPct } = forecast.night;
  return (added) => {
    const peakPct = peakWith(added);
    return exceeds(peakPct, maxBacPct) ? format.bac(peakPct, maxBacPct) : null;
  };
}
