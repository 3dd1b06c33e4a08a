import type { ReactElement } from 'react';
import { Note } from '@/components/ui/Note';
import { SIGNAL } from '@/constants/wording/tonight';
import { useFormat } from '@/hooks/useFormat';
import { exceeds } from '@/lib/estimate';
import type { Forecast } from '@/lib/night/forecast';

/** Where the estimate is going. A number that reads low may be on its way far up. */
export function Outlook({ forecast: { night, estimate } }: { forecast: Forecast }): ReactElement {
  const format = useFormat();
  const { comingPeak, guidance, peakBacPct, peakAtMs } = estimate;

  if (comingPeak) {
    const rising = SIGNAL.rising(
      format.bac(comingPeak.bacPct, night.maxBacPct),
      format.time(comingPeak.tMs),
    );
    return exceeds(comingPeak.bacPct, night.maxBacPct) ? (
      <Note icon="trending-up" tone="danger" spoken>{`${rising} ${SIGNAL.risingAbove}`}</Note>
    ) : (
      <Note icon="trending-up">{rising}</Note>
    );
  }
  if (format.bac(guidance.currentBacPct) === format.bac(0))
    return <Note icon="trending-flat">{SIGNAL.zero}</Note>;
  return (
    <Note icon="trending-down">
      {SIGNAL.falling(format.bac(peakBacPct, night.maxBacPct), format.time(peakAtMs))}
    </Note>
  );
}
