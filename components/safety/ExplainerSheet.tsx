import type { ReactNode } from 'react';
import { Facts } from '@/components/ui/Facts';
import { Passages, Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { EXPLAINER, explainerSections } from '@/constants/wording/explainer';
import { useLogs, useNowMs, useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import {
  ABSORPTION_MINUTES,
  DISTRIBUTION_RATIO,
  HIGH_SIDE_ELIMINATION_PCT_PER_H,
} from '@/lib/estimate';
import { formatGrams } from '@/lib/format/numbers';
import { arithmeticOf } from '@/lib/night/arithmetic';
import { forecastNight } from '@/lib/night/forecast';
import { activeLog } from '@/lib/night/logs';

export function ExplainerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { bac, weight } = useFormat();
  const profile = useProfile();
  const nowMs = useNowMs();
  const logs = useLogs();
  const tonight = activeLog(logs);
  if (!tonight) return null;

  const sum = arithmeticOf(forecastNight(logs, tonight, profile, nowMs));
  const sections = explainerSections({
    weight: weight(profile.weightKg),
    ratio: DISTRIBUTION_RATIO[profile.sex],
    absorptionMinutes: ABSORPTION_MINUTES,
    rate: bac(profile.eliminationRatePctPerH),
    highSideRate: bac(HIGH_SIDE_ELIMINATION_PCT_PER_H),
    bac,
  });

  return (
    <Sheet title={EXPLAINER.title} onClose={onClose}>
      <Section title={EXPLAINER.sum}>
        <Facts
          testID="arithmetic"
          of={[
            [EXPLAINER.grams, formatGrams(sum.grams)],
            [EXPLAINER.beforeElimination, bac(sum.beforeEliminationPct)],
            sum.carriedPct > 0 && [EXPLAINER.carried, `+ ${bac(sum.carriedPct)}`],
            sum.carriedUnabsorbedPct > 0 && [
              EXPLAINER.carriedUnabsorbed,
              `+ ${bac(sum.carriedUnabsorbedPct)}`,
            ],
            sum.unabsorbedPct > 0 && [EXPLAINER.unabsorbed, `− ${bac(sum.unabsorbedPct)}`],
            [EXPLAINER.eliminated, `− ${bac(sum.eliminatedPct)}`],
            [EXPLAINER.current, `= ${bac(sum.currentPct)}`],
          ]}
        />
      </Section>
      <Passages of={sections} />
    </Sheet>
  );
}
