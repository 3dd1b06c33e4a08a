import type { ReactElement } from 'react';
import { Facts, type Fact } from '@/components/ui/Facts';
import { MINUTE_MS } from '@/constants/time';
import { HISTORY } from '@/constants/wording/history';
import { PLAN } from '@/constants/wording/plan';
import { PROFILE } from '@/constants/wording/profile';
import { SETTINGS } from '@/constants/wording/settings';
import { useFormat } from '@/hooks/useFormat';
import { formatDuration } from '@/lib/format/times';
import { carriedIn, type Forecast } from '@/lib/night/forecast';
import { toMs } from '@/lib/time/instants';
import type { EndedNight, IsoTime } from '@/types/records';

interface Props {
  night: EndedNight;
  forecast: Forecast;
}

export function NightFacts({ night, forecast }: Props): ReactElement {
  const { maxChanges, maxRaisedAt, minutesAboveMax } = night;
  const format = useFormat();
  const time = (at: IsoTime): string => format.time(toMs(at));
  const when = (at: IsoTime): string => `${format.date(toMs(at), 'day')}, ${time(at)}`;
  const carried = carriedIn(forecast);
  const changes = maxChanges.map(({ at, maxBacPct }): Fact => [
    HISTORY.maximumFrom(time(at)),
    format.bac(maxBacPct),
  ]);
  return (
    <>
      <Facts
        testID="night-facts"
        of={[
          [HISTORY.alcohol, format.alcohol(night.totalGrams)],
          carried !== null && [
            HISTORY.carried,
            format.bac(carried.bacPct, 0) + (carried.comingPeak ? HISTORY.stillRising : ''),
          ],
          [
            changes.length > 0 ? HISTORY.firstMaximum : HISTORY.maximum,
            format.bac(night.firstMaxBacPct),
          ],
          ...changes,
          // Data from the first release knows of a raise that was taken back only by its time.
          changes.length === 0 &&
            maxRaisedAt !== null && [HISTORY.raised, HISTORY.at(time(maxRaisedAt))],
          [
            HISTORY.timeAbove,
            minutesAboveMax > 0 ? formatDuration(minutesAboveMax * MINUTE_MS) : HISTORY.none,
          ],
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
