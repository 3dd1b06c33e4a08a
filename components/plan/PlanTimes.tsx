import { useState, type ReactElement } from 'react';
import { AgoChoice } from '@/components/ui/AgoChoice';
import { Choice } from '@/components/ui/Choice';
import { Section } from '@/components/ui/Section';
import { TimeField, type TimeValue } from '@/components/ui/TimeField';
import { HOUR_MS } from '@/constants/time';
import { COMMON } from '@/constants/wording/common';
import { PLAN } from '@/constants/wording/plan';
import { useFormat } from '@/hooks/useFormat';
import { formatDuration, formatNearbyDay } from '@/lib/format/times';
import { timeOfEnd, timeTonight } from '@/lib/night/clockTimes';
import { ceilToLocalHour } from '@/lib/time/localTime';
import type { Range } from '@/types/range';

interface Props {
  value: TimeValue;
  onChange: (value: TimeValue) => void;
  nowMs: number;
  error?: string;
}

const FIRST_OFFER_MS = { end: 3 * HOUR_MS, start: HOUR_MS };

function howFarOff(ms: number, nowMs: number, zone: string): string {
  const hint = ms > nowMs ? PLAN.ahead : PLAN.ago;
  return hint(formatNearbyDay(ms, nowMs, zone), formatDuration(Math.abs(ms - nowMs)));
}

export function PlanEnd({ value, onChange, nowMs, error }: Props): ReactElement {
  const face = useFormat();
  const [appears, setAppears] = useState(false);

  function choose(timed: boolean): void {
    const offerMs = ceilToLocalHour(nowMs + FIRST_OFFER_MS.end, face.zone);
    setAppears(true);
    onChange({ ms: timed ? (value.ms ?? offerMs) : null });
  }

  return (
    <Section title={PLAN.end}>
      <Choice
        rearranges
        label={PLAN.end}
        options={[
          { value: false, label: PLAN.openEnded, testID: 'plan-open-ended' },
          { value: true, label: PLAN.setEnd, testID: 'plan-set-end' },
        ]}
        value={value.ms !== null}
        onChange={choose}
      />
      {value.ms !== null && (
        <TimeField
          label={PLAN.endsAt}
          testID="plan-end-time"
          shownMs={value.ms}
          hint={howFarOff(value.ms, nowMs, face.zone)}
          meaning={timeOfEnd(nowMs, face.zone)}
          {...{ face, value, error, appears, onChange }}
        />
      )}
    </Section>
  );
}

interface StartProps extends Props {
  range: Range;
  /** The night has begun, so "now" is no longer a choice. */
  begun: boolean;
}

export function PlanStart({
  value,
  onChange,
  nowMs,
  range,
  begun,
  error,
}: StartProps): ReactElement {
  const face = useFormat();
  const startAgo = (agoMs: number): void => onChange({ ms: Math.max(range.min, nowMs - agoMs) });

  const field = value.ms !== null && (
    <TimeField
      label={PLAN.startedAt}
      testID="plan-start-time"
      shownMs={value.ms}
      hint={howFarOff(value.ms, nowMs, face.zone)}
      meaning={timeTonight(range, nowMs, face.zone)}
      appears={!begun}
      under={
        !begun && (
          <AgoChoice label={PLAN.startedEarlier} agoMs={nowMs - value.ms} onChange={startAgo} />
        )
      }
      {...{ face, value, error, onChange }}
    />
  );
  if (begun && field) return field;

  function choose(earlier: boolean): void {
    if (!earlier) onChange({ ms: null });
    else if (value.ms === null) startAgo(FIRST_OFFER_MS.start);
  }

  return (
    <Section title={PLAN.begin}>
      <Choice
        rearranges
        label={PLAN.begin}
        options={[
          { value: false, label: COMMON.now, testID: 'plan-now' },
          { value: true, label: PLAN.startedEarlier, testID: 'plan-earlier' },
        ]}
        value={value.ms !== null}
        onChange={choose}
      />
      {field}
    </Section>
  );
}
