import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { TimeField } from '@/components/ui/TimeField';
import { TIME_PROBLEMS } from '@/constants/wording/common';
import { DRINKS } from '@/constants/wording/drinks';
import { useNowMs } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { formatNearbyDay } from '@/lib/format/times';
import { timeOfDrink } from '@/lib/night/clockTimes';
import { movesStart, NOW, type When } from '@/lib/night/placement';
import { startMsOf } from '@/lib/night/span';
import { outOfReach, type DrinkTime } from './drinkForm';
import { usePlacement, type Destination, type WaitFor } from './usePlacement';

interface DrinkTimeControl {
  field: ReactElement;
  /** Null while the field holds a time that cannot be saved. */
  when: When | null;
  waitFor: WaitFor | null;
}

/** The form's time. `storedMs` is that of the drink being edited, which may always stay. */
export function useDrinkTime(
  time: DrinkTime,
  onChange: (time: DrinkTime) => void,
  destination: Destination,
  storedMs?: number,
): DrinkTimeControl {
  const format = useFormat();
  const nowMs = useNowMs();
  const when = time.ms === null ? NOW : { atMs: time.ms };
  const { placement, waitFor } = usePlacement(destination, when);

  const picked = time.ms !== null && time.ms !== storedMs;
  const shownMs = time.ms ?? Math.min(placement.atMs, placement.range.max);
  const unreachable = picked ? outOfReach(placement, format, nowMs) : undefined;
  const needsConsent = !unreachable && movesStart(placement) && !time.movesStart;
  const error = needsConsent
    ? TIME_PROBLEMS.beforeStart(format.time(startMsOf(placement.log.night)))
    : unreachable;
  const day =
    placement.occasion === 'forgotten'
      ? format.date(shownMs, 'day')
      : formatNearbyDay(shownMs, nowMs, format.zone);

  const offer = needsConsent && !time.unreadable && (
    <Button
      small
      look="quiet"
      label={DRINKS.startThen(format.time(shownMs))}
      testID="start-then"
      onPress={() => onChange({ ...time, movesStart: true })}
    />
  );
  const field = (
    <TimeField
      label={DRINKS.time}
      testID="drink-time"
      face={format}
      meaning={timeOfDrink(placement, nowMs, format.zone)}
      hint={movesStart(placement) ? DRINKS.logsAtStart(format.datedTime(shownMs)) : day}
      under={offer}
      value={time}
      {...{ shownMs, error, onChange }}
    />
  );
  return { field, when: error || time.unreadable ? null : when, waitFor };
}
