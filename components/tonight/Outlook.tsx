import type { ReactElement } from 'react';
import { Note } from '@/components/ui/Note';
import { SIGNAL } from '@/constants/wording/tonight';
import { useFormat } from '@/hooks/useFormat';
import type { Level } from '@/lib/estimate';
import { toThousandths } from '@/lib/format/numbers';
import { exceeds } from '@/lib/math/exceeds';

interface Props {
  level: Level;
  maxBacPct: number;
}

/** Where the estimate is going. A number that reads low may be on its way far up. */
export function Outlook({ level: { bacPct, comingPeak }, maxBacPct }: Props): ReactElement {
  const format = useFormat();
  if (comingPeak) {
    const peak = format.bac(comingPeak.bacPct, maxBacPct);
    const rising = SIGNAL.rising(peak, format.time(comingPeak.tMs));
    return exceeds(comingPeak.bacPct, maxBacPct) ? (
      <Note icon="trending-up" tone="danger" spoken>{`${rising} ${SIGNAL.risingAbove}`}</Note>
    ) : (
      <Note icon="trending-up">{rising}</Note>
    );
  }
  return toThousandths(bacPct) === 0 ? (
    <Note icon="trending-flat">{SIGNAL.zero}</Note>
  ) : (
    <Note icon="trending-down">{SIGNAL.falling}</Note>
  );
}
