import { useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { COMMON } from '@/constants/wording/common';
import { PLAN } from '@/constants/wording/plan';
import { NOTHING_FITS, TONIGHT } from '@/constants/wording/tonight';
import { useActions, useAppState, useNowMs, useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { exceeds, standardDrinkCanFit } from '@/lib/estimate';
import { carriedOverPct } from '@/lib/night/carryOver';
import { RANGES, STEPS } from '@/lib/night/limits';
import { isEnded } from '@/lib/night/logs';
import { DEFAULT_PLAN, planLike, planOf } from '@/lib/night/plan';
import type { ActiveNight } from '@/types/records';
import { planFormOf, readPlanForm } from './planForm';
import { PlanEnd, PlanStart } from './PlanTimes';

interface Props {
  /** The night whose plan is being edited, if any. */
  current?: ActiveNight;
  onClose: () => void;
}

export function PlanSheet({ current, onClose }: Props): ReactElement {
  const { startNight, editPlan } = useActions();
  const profile = useProfile();
  const format = useFormat();
  const nowMs = useNowMs();
  const earlier = useAppState(({ recent }) => recent).filter(isEnded);
  const { save, problem } = useSave();
  const [asking, setAsking] = useState(false);

  const form = useForm({
    defaultValues: planFormOf(current ? planOf(current) : DEFAULT_PLAN),
    mode: 'onChange',
  });
  const { isValid } = useFormState({ control: form.control });
  const plan = useWatch({ control: form.control, compute: readPlanForm });
  const carriedPct = carriedOverPct(earlier, profile, plan.startMs ?? nowMs);
  const lastNight = current ? undefined : earlier.at(-1)?.night;
  const lastPlan = lastNight && planLike(lastNight, nowMs);

  const store = (): Promise<void> =>
    save(() => (current ? editPlan(plan) : startNight(plan)), onClose);
  const raising = current !== undefined && plan.maxBacPct > current.maxBacPct;

  const footer = (
    <Button
      label={current ? COMMON.save : PLAN.start}
      testID={current ? 'plan-save' : 'plan-start'}
      disabled={!isValid}
      onPress={raising ? () => setAsking(true) : store}
    />
  );

  const question = asking && current && (
    <Dialog
      title={PLAN.raiseTitle}
      message={PLAN.raiseMessage(format.bac(current.maxBacPct), format.bac(plan.maxBacPct))}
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
      problem={asking ? undefined : problem}
      dialog={question}
    >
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
          onPress={() => form.reset(planFormOf({ ...lastPlan, startMs: plan.startMs }))}
        />
      )}
      <Section title={PLAN.maximum}>
        <Stepper
          label={PLAN.maximum}
          testID="plan-max"
          value={plan.maxBacPct}
          range={RANGES.maxBacPct}
          step={STEPS.maxBacPct}
          format={format.bac}
          onChange={(maxBacPct) => form.setValue('maxBacPct', maxBacPct)}
        />
        {/* One line or the other, so that the stepper does not move under a finger. */}
        {standardDrinkCanFit(profile, plan.maxBacPct) ? (
          <Note tone="faint">{PLAN.maximumHint}</Note>
        ) : (
          <Note icon="block" tone="danger" spoken>
            {NOTHING_FITS}
          </Note>
        )}
      </Section>
      {exceeds(carriedPct, 0) && (
        <Note icon="history">{PLAN.carried(format.bac(carriedPct, 0))}</Note>
      )}
      <PlanEnd form={form} plan={plan} current={current} />
      <PlanStart form={form} plan={plan} current={current} />
    </Sheet>
  );
}
