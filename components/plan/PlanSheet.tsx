import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Outlook } from '@/components/tonight/Outlook';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { COMMON } from '@/constants/wording/common';
import { PLAN } from '@/constants/wording/plan';
import { NOTHING_FITS, TONIGHT } from '@/constants/wording/tonight';
import { useActions, useLogs, useNowMs, useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { standardDrinkCanFit } from '@/lib/estimate';
import { leftOver } from '@/lib/night/carryOver';
import { activeLog } from '@/lib/night/logs';
import { isRaise } from '@/lib/night/maximum';
import { DEFAULT_PLAN, endProblem, planLike, planOf, startRange } from '@/lib/night/plan';
import { MaximumField } from './MaximumField';
import { planFormOf, readPlanForm, startProblem, type PlanForm } from './planForm';
import { PlanEnd, PlanStart } from './PlanTimes';

/** Edits the active night's plan or, with no night active, makes one. */
export function PlanSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { startNight, editPlan } = useActions();
  const profile = useProfile();
  const format = useFormat();
  const nowMs = useNowMs();
  const logs = useLogs();
  const current = activeLog(logs);
  const { save, problem } = useSave();
  const [asking, setAsking] = useState(false);

  const { control, reset, setValue } = useForm({
    defaultValues: planFormOf(current ? planOf(current.night) : DEFAULT_PLAN),
  });
  const values = useWatch({ control, compute: (all: PlanForm) => all });
  const plan = readPlanForm(values);
  const range = startRange(logs, nowMs);
  const startError = startProblem(plan, range, format, nowMs);
  const endError = endProblem(plan, nowMs, current?.night);
  const valid = !(startError || endError || values.start.unreadable || values.end.unreadable);

  const left = current ? null : leftOver(logs, profile, nowMs);
  const lastNight = current ? undefined : logs.at(-1)?.night;
  const lastPlan = lastNight && planLike(lastNight, nowMs, format.zone);
  const raising = current && isRaise(current, plan.maxBacPct);
  const store = (): Promise<void> =>
    save(() => (current ? editPlan(plan) : startNight(plan)), onClose);

  const footer = (
    <Button
      label={current ? COMMON.save : PLAN.start}
      testID={current ? 'plan-save' : 'plan-start'}
      disabled={!valid}
      onPress={raising ? () => setAsking(true) : store}
    />
  );

  const question = asking && raising && (
    <Dialog
      title={PLAN.raiseTitle}
      message={PLAN.raiseMessage(format.bac(current.night.maxBacPct), format.bac(plan.maxBacPct))}
      confirmLabel={PLAN.raise}
      problem={problem}
      onConfirm={store}
      onCancel={() => setAsking(false)}
    />
  );

  return (
    <Sheet
      title={current ? TONIGHT.editPlan : TONIGHT.planNight}
      onClose={onClose}
      footer={footer}
      problem={problem}
      dialog={question}
    >
      {left && <Note icon="history">{PLAN.carried(format.bac(left.bacPct, 0))}</Note>}
      {left?.comingPeak && <Outlook level={left} maxBacPct={plan.maxBacPct} />}
      {lastPlan && (
        <Button
          small
          look="quiet"
          icon="history"
          label={PLAN.lastTime(
            format.bac(lastPlan.maxBacPct),
            lastPlan.plannedEndMs === null ? null : format.time(lastPlan.plannedEndMs),
          )}
          testID="plan-last"
          onPress={() => reset(planFormOf({ ...lastPlan, startMs: plan.startMs }))}
        />
      )}
      <MaximumField
        maxBacPct={plan.maxBacPct}
        warning={standardDrinkCanFit(profile, plan.maxBacPct) ? undefined : NOTHING_FITS}
        onChange={(maxBacPct) => setValue('maxBacPct', maxBacPct)}
      />
      <PlanEnd
        value={values.end}
        onChange={(end) => setValue('end', end)}
        nowMs={nowMs}
        error={endError ? PLAN[endError] : undefined}
      />
      <PlanStart
        value={values.start}
        onChange={(start) => setValue('start', start)}
        {...{ nowMs, range }}
        begun={Boolean(current)}
        error={startError}
      />
    </Sheet>
  );
}
