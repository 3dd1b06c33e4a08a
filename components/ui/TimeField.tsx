import { useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { TIME_PROBLEMS } from '@/constants/wording/common';
import { readsAs, type ClockTime } from '@/lib/format/instants';
import type { ClockTimeProblem } from '@/lib/format/parseClockTime';
import { TimeInput } from './TimeInput';

/** An instant, not a clock time: it is fixed when picked, so that nothing else can move it. */
export interface TimeValue {
  ms: number | null;
  typed?: string;
  unreadable?: ClockTimeProblem;
}

interface Props<Form extends FieldValues> {
  form: UseFormReturn<Form>;
  name: FieldPathByValue<Form, TimeValue>;
  label: string;
  hint: (shownMs: number) => string;
  /** What is wrong with the instant now held, which can change as the clock moves. */
  error?: string;
  /** Null hides the field. */
  shownMs: number | null;
  clock24: boolean;
  resolve: (time: ClockTime) => number;
  testID: string;
}

export function TimeField<Form extends FieldValues>(props: Props<Form>): ReactNode {
  const { form, name, error: instantError, resolve, hint, shownMs, ...input } = props;
  const errorFor = ({ unreadable }: TimeValue): string | undefined =>
    unreadable ? TIME_PROBLEMS[unreadable] : instantError;
  const { field } = useController({ control: form.control, name, rules: { validate: errorFor } });
  const value: TimeValue = field.value;

  const revalidate = useEffectEvent(() => void form.trigger(name));
  useEffect(() => revalidate(), [instantError]);

  if (shownMs === null) return null;

  // When daylight saving repeats an hour, picking the time already shown must not move it.
  const instantOf = (time: ClockTime): number => (readsAs(shownMs, time) ? shownMs : resolve(time));
  return (
    <TimeInput
      {...input}
      shownMs={shownMs}
      hint={hint(shownMs)}
      typed={value.typed}
      error={errorFor(value)}
      onPick={({ value: time, problem }, typed) =>
        field.onChange({ ms: time ? instantOf(time) : value.ms, typed, unreadable: problem })
      }
    />
  );
}
