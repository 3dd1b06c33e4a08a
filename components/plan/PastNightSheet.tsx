import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { DatePicker } from '@/components/ui/Pickers';
import { Sheet } from '@/components/ui/Sheet';
import { TimeField, type TimeValue } from '@/components/ui/TimeField';
import { TIME_PROBLEMS } from '@/constants/wording/common';
import { PAST_NIGHT, PLAN } from '@/constants/wording/plan';
import { useActions, useNowMs } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { formatNearbyDay } from '@/lib/format/times';
import { timeOnSameDay } from '@/lib/night/clockTimes';
import { pastStartRange } from '@/lib/night/pastNight';
import { DEFAULT_PLAN } from '@/lib/night/plan';
import { startMsOf } from '@/lib/night/span';
import { clockTimeOf, dayOf, instantOn } from '@/lib/time/localTime';
import type { Night } from '@/types/records';
import { MaximumField } from './MaximumField';

interface PastNightForm {
  start: TimeValue & { ms: number };
  hasDate: boolean;
  maxBacPct: number;
}

interface Props {
  /** The store has opened the night that takes the drinks, and they begin at `startMs`. */
  onReady: (startMs: number) => void;
  onClose: () => void;
}

const USUAL_START = { hours: 20, minutes: 0 };

export function PastNightSheet({ onReady, onClose }: Props): ReactElement {
  const { addPastNight, openNight } = useActions();
  const format = useFormat();
  const { zone } = format;
  const nowMs = useNowMs();
  const adding = useSave();
  const joining = useSave();
  const [inTheWay, setInTheWay] = useState<Night>();

  const { control, setValue } = useForm<PastNightForm>({
    defaultValues: {
      start: { ms: instantOn(dayOf(nowMs, zone) - 1, USUAL_START, zone) },
      hasDate: true,
      maxBacPct: DEFAULT_PLAN.maxBacPct,
    },
  });
  const { start, hasDate, maxBacPct } = useWatch({ control, compute: (all: PastNightForm) => all });
  const startMs = start.ms;
  const range = pastStartRange(nowMs);
  const tooOld = startMs < range.min ? PAST_NIGHT.tooOld : undefined;
  const dateError = hasDate ? tooOld : PAST_NIGHT.noDate;
  const timeError = startMs > range.max ? TIME_PROBLEMS.notYet : undefined;
  const ready = (): void => onReady(startMs);

  function pickDay(day: number | null): void {
    setValue('hasDate', day !== null);
    if (day === null) return;
    setValue('start', { ...start, ms: instantOn(day, clockTimeOf(startMs, zone), zone) });
  }

  function add(): void {
    void adding.save(async () => {
      const result = await addPastNight({ startMs, maxBacPct });
      if (!result.ok) setInTheWay(result.inTheWay);
      return result;
    }, ready);
  }

  const footer = (
    <Button
      label={PAST_NIGHT.next}
      testID="past-night-save"
      disabled={Boolean(dateError || timeError || start.unreadable)}
      onPress={add}
    />
  );

  const offer = inTheWay && (
    <Dialog
      title={PAST_NIGHT.inTheWayTitle}
      message={PAST_NIGHT.inTheWayMessage(format.dayAndTime(startMsOf(inTheWay)))}
      confirmLabel={PAST_NIGHT.addThere}
      problem={joining.problem}
      onConfirm={() => joining.save(() => openNight(inTheWay.id), ready)}
      onCancel={() => setInTheWay(undefined)}
    />
  );

  return (
    <Sheet
      title={PAST_NIGHT.title}
      {...{ onClose, footer }}
      problem={adding.problem}
      dialog={offer}
    >
      <DatePicker
        label={PAST_NIGHT.date}
        testID="past-night-date"
        face={format}
        shownMs={startMs}
        hint={formatNearbyDay(startMs, nowMs, zone)}
        error={dateError}
        onPick={pickDay}
      />
      <TimeField
        label={PLAN.startedAt}
        testID="past-night-time"
        face={format}
        shownMs={startMs}
        value={start}
        meaning={timeOnSameDay(startMs, range, zone)}
        error={timeError}
        onChange={(time) => setValue('start', { ...time, ms: time.ms ?? startMs })}
      />
      <MaximumField maxBacPct={maxBacPct} onChange={(pct) => setValue('maxBacPct', pct)} />
    </Sheet>
  );
}
