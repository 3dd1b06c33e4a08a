import { createContext, use, type ReactNode } from 'react';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useLogs, useNowMs, useProfile } from '@/hooks/useAppState';
import { drinkWaits, type DrinkWait } from '@/lib/night/advice';
import { gramsOf } from '@/lib/night/alcohol';
import { servingToRepeat } from '@/lib/night/drinks';
import { forecastNight, type Forecast } from '@/lib/night/forecast';
import { activeLog } from '@/lib/night/logs';
import { isQuiet } from '@/lib/night/quiet';
import type { NightLog, Profile, Serving } from '@/types/records';

export interface Tonight extends Forecast {
  quiet: boolean;
  /** What Repeat would log, and how long that has to wait. */
  repeat?: { serving: Serving; wait: DrinkWait };
}

const Current = createContext<Tonight | null>(null);
const Deferred = createContext<Tonight | null>(null);

function deriveTonight(logs: NightLog[], profile: Profile, nowMs: number): Tonight | null {
  const active = activeLog(logs);
  if (!active) return null;
  const forecast = forecastNight(logs, active, profile, nowMs);
  const serving = servingToRepeat(active);
  const repeat = serving && { serving, wait: drinkWaits(logs, forecast.input)(gramsOf(serving)) };
  return { ...forecast, quiet: isQuiet(active, nowMs), repeat };
}

/** Derives the active night's forecast once. Only the parts that read it are drawn again. */
export function TonightForecast({ children }: { children: ReactNode }): ReactNode {
  const current = deriveTonight(useLogs(), useProfile(), useNowMs());
  const deferred = useAfterFrame(current);
  return (
    current && (
      <Current value={current}>
        <Deferred value={deferred ?? current}>{children}</Deferred>
      </Current>
    )
  );
}

function provided(tonight: Tonight | null): Tonight {
  if (!tonight) throw new Error('The forecast is provided by TonightForecast');
  return tonight;
}

/** For the signal, and for every control that writes. */
export function useTonight(): Tonight {
  return provided(use(Current));
}

/** For what may be drawn just after the signal. */
export function useDeferredTonight(): Tonight {
  return provided(use(Deferred));
}
