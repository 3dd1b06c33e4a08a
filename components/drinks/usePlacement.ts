import { useNowMs, useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { drinkWaits } from '@/lib/night/advice';
import { engineInput } from '@/lib/night/forecast';
import { placeDrink, type Occasion, type Placement, type When } from '@/lib/night/placement';
import type { NightLog } from '@/types/records';
import { describeWait } from './describeWait';

/** The night that a sheet was opened from, among its neighbours. */
export interface Destination {
  logs: NightLog[];
  log: NightLog;
  occasion: Occasion;
}

/** Gives a drink's own time in words, if it has to wait. */
export type WaitFor = (grams: number) => string | undefined;

const NO_ID = (): string => '';

/** Where and when the store would put a drink. One that is already drunk has no wait. */
export function usePlacement(
  { logs, log, occasion }: Destination,
  when: When,
): { placement: Placement; waitFor: WaitFor | null } {
  const profile = useProfile();
  const format = useFormat();
  const nowMs = useNowMs();
  const placement = placeDrink(logs, log, { occasion, when }, NO_ID, nowMs);
  if (placement.occasion === 'forgotten') return { placement, waitFor: null };

  const waitOf = drinkWaits(logs, engineInput(logs, placement.log, profile, nowMs));
  const waitFor: WaitFor = (grams) =>
    placement.atMs < nowMs ? undefined : describeWait(waitOf(grams), format, nowMs);
  return { placement, waitFor };
}
