import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Choice } from '@/components/ui/Choice';
import { Section } from '@/components/ui/Section';
import { TimeField } from '@/components/ui/TimeField';
import { HOUR_MS } from '@/constants/time';
import { COMMON, TIME_PROBLEMS } from '@/constants/wording/common';
import { PLAN } from '@/constants/wording/plan';
import { useAppState, useNowMs, useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { ceilToLocalHour, latestOccurrence, nextOccurrence } from '@/lib/format/instants';
import { formatDuration, formatNearbyDay } from '@/lib/format/times';
import { within } from '@/lib/format/units';
import { endProblem, startRange, type Plan } from '@/lib/night/plan';
import type { ActiveNight } from '@/types/records';
import type { PlanForm } from './planForm';

interface Props {
  form: UseFormReturn<PlanForm>;
  plan: Plan;
  current?: ActiveNight;
}

const FIRST_OFFER_MS = { end: 3 * HOUR_MS, start: HOUR_MS };

function howFarOff(ms: number, nowMs: number): string {
  const hint = ms > nowMs ? PLAN.ahead : PLAN.ago;
  return hint(formatNearbyDay(ms, nowMs), formatDuration(Math.abs(ms - nowMs)));
}

export function PlanEnd({ form, plan, current }: Props): ReactElement {
  const { clock24 } = useProfile();
  const nowMs = useNowMs();
  const endMs = plan.plannedEndMs;
  const problem = endProblem(plan, nowMs, current);

  function choose(timed: boolean): void {
    const ms = timed ? (endMs ?? ceilToLocalHour(nowMs + FIRST_OFFER_MS.end)) : null;
    form.setValue('end', { ms }, { shouldValidate: true });
  }

  return (
    <Section title={PLAN.end}>
      <Choice
        label={PLAN.end}
        options={[
          { value: false, label: PLAN.openEnded, testID: 'plan-open-ended' },
          { value: true, label: PLAN.setEnd, testID: 'plan-set-end' },
        ]}
        value={endMs !== null}
        onChange={choose}
      />
      <TimeField
        form={form}
        name="end"
        label={PLAN.endsAt}
        testID="plan-end-time"
        clock24={clock24}
        shownMs={endMs}
        hint={(ms) => howFarOff(ms, nowMs)}
        error={problem ? PLAN[problem] : undefined}
        resolve={(time) => nextOccurrence(time, nowMs)}
      />
    </Section>
  );
}

export function PlanStart({ form, plan: { startMs }, current }: Props): ReactElement {
  const { clock24 } = useProfile();
  const format = useFormat();
  const nowMs = useNowMs();
  const range = startRange(
    useAppState(({ recent }) => recent),
    nowMs,
  );
  const outOfRange = `${TIME_PROBLEMS.between(format.time(range.min), format.time(range.max))} ${PLAN.startLimit}`;

  function choose(earlier: boolean): void {
    const ms = earlier ? (startMs ?? Math.max(range.min, nowMs - FIRST_OFFER_MS.start)) : null;
    form.setValue('start', { ms }, { shouldValidate: true });
  }

  const field = (
    <TimeField
      form={form}
      name="start"
      label={PLAN.startedAt}
      testID="plan-start-time"
      clock24={clock24}
      shownMs={startMs}
      hint={(ms) => howFarOff(ms, nowMs)}
      error={startMs === null || within(startMs, range) ? undefined : outOfRange}
      resolve={(time) => latestOccurrence(time, nowMs)}
    />
  );
  if (current) return field;

  return (
    <Section title={PLAN.begin}>
      <Choice
        label={PLAN.begin}
        options={[
          { value: false, label: COMMON.now, testID: 'plan-now' },
          { value: true, label: PLAN.startedEarlier, testID: 'plan-earlier' },
        ]}
        value={startMs !== null}
        onChange={choose}
      />
      {field}
    </Section>
  );
}
