import type { ReactElement } from 'react';
import { Facts } from '@/components/ui/Facts';
import { MINUTE_MS } from '@/constants/time';
import { HISTORY } from '@/constants/wording/history';
import { PLAN } from '@/constants/wording/plan';
import { PROFILE } from '@/constants/wording/profile';
import { SETTINGS } from '@/constants/wording/settings';
import { useFormat } from '@/hooks/useFormat';
import { exceeds } from '@/lib/estimate';
import { toMs } from '@/lib/format/instants';
import { formatDay, formatDuration } from '@/lib/format/times';
import type { Forecast } from '@/lib/night/forecast';
import { totalGrams } from '@/lib/night/servings';
import type { EndedNight, IsoTime } from '@/types/records';

interface Props {
  night: EndedNight;
  forecast: Forecast;
}

export function NightFacts({ night, forecast }: Props): ReactElement {
  const { drinks, estimate, carriedPct } = forecast;
  const { maxBacPct, firstMaxBacPct, maxRaisedAt } = night;
  const format = useFormat();
  const when = (time: IsoTime): string => `${formatDay(toMs(time))}, ${format.time(toMs(time))}`;
  const aboveMs = estimate.minutesAboveMax * MINUTE_MS;
  return (
    <>
      <Facts
        testID="night-facts"
        of={[
          [HISTORY.alcohol, format.alcohol(totalGrams(drinks))],
          exceeds(carriedPct, 0) && [HISTORY.carried, format.bac(carriedPct, 0)],
          [HISTORY.maximum, format.bac(maxBacPct)],
          firstMaxBacPct !== maxBacPct && [HISTORY.firstMaximum, format.bac(firstMaxBacPct)],
          maxRaisedAt !== null && [HISTORY.raised, HISTORY.at(format.time(toMs(maxRaisedAt)))],
          [HISTORY.timeAbove, aboveMs > 0 ? formatDuration(aboveMs) : HISTORY.none],
        ]}
      />
      <Facts
        of={[
          [HISTORY.started, when(night.startAt)],
          [HISTORY.plannedEnd, night.plannedEndAt ? when(night.plannedEndAt) : PLAN.openEnded],
          [night.autoEndNotice ? HISTORY.autoEnded : HISTORY.ended, when(night.endedAt)],
          [HISTORY.profile, `${format.weight(night.weightKg)} · ${PROFILE.sexes[night.sex]}`],
          [SETTINGS.elimination, SETTINGS.perHour(format.bac(night.eliminationRatePctPerH))],
        ]}
      />
    </>
  );
}
