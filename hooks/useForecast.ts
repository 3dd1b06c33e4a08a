import { forecastNight, type Forecast } from '@/lib/night/forecast';
import type { NightLog } from '@/types/records';
import { useNowMs, useProfile } from './useAppState';

/** `logs` holds the nights that can carry into `log`. */
export function useForecast(logs: NightLog[], log: NightLog): Forecast {
  const profile = useProfile();
  const nowMs = useNowMs();
  return forecastNight(logs, log, profile, nowMs);
}
