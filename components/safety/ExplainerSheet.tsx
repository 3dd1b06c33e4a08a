import type { ReactElement } from 'react';
import { Facts } from '@/components/ui/Facts';
import { Passages, Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { EXPLAINER, explainerSections } from '@/constants/wording/explainer';
import { useFormat } from '@/hooks/useFormat';
import {
  ABSORPTION_MINUTES,
  DISTRIBUTION_RATIO,
  HIGH_SIDE_ELIMINATION_PCT_PER_H,
} from '@/lib/estimate';
import { formatGrams } from '@/lib/format/numbers';
import { arithmeticOf } from '@/lib/night/arithmetic';
import type { Forecast } from '@/lib/night/forecast';

interface Props {
  forecast: Forecast;
  onClose: () => void;
}

export function ExplainerSheet({ forecast, onClose }: Props): ReactElement {
  const { bac, weight } = useFormat();
  const sum = arithmeticOf(forecast);
  const sections = explainerSections({
    weight: weight(forecast.body.weightKg),
    ratio: DISTRIBUTION_RATIO[forecast.body.sex],
    absorptionMinutes: ABSORPTION_MINUTES,
    rate: bac(forecast.body.eliminationRatePctPerH),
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
