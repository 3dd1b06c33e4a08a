import type { ReactElement } from 'react';
import { TIME_PROBLEMS } from '@/constants/wording/common';
import {
  readTypedTime,
  type ClockTimeProblem,
  type TimeMeaning,
} from '@/lib/format/parseClockTime';
import { clockTimeOf, type ClockTime } from '@/lib/time/localTime';
import { readsAs } from '@/lib/time/occurrences';
import type { PickerProps } from './pickerProps';
import { TimePicker } from './Pickers';

/** An instant, not a clock time: it is fixed when picked, so that nothing else can move it. */
export interface TimeValue {
  ms: number | null;
  typed?: string;
  unreadable?: ClockTimeProblem;
}

interface Props extends PickerProps {
  value: TimeValue;
  meaning: TimeMeaning;
  onChange: (value: TimeValue) => void;
}

export function TimeField({ value, meaning, onChange, error, ...picker }: Props): ReactElement {
  const { shownMs, face } = picker;
  // When daylight saving repeats an hour, picking the time already shown must not move it.
  const resolve = (time: ClockTime): number =>
    readsAs(shownMs, time, face.zone) ? shownMs : meaning.resolve(time);

  function type(typed: string): void {
    const { value: ms, problem } = readTypedTime(typed, face.clock24, { ...meaning, resolve });
    onChange({ ms: ms ?? value.ms, typed, unreadable: problem });
  }

  return (
    <TimePicker
      {...picker}
      typed={value.typed}
      error={value.unreadable ? TIME_PROBLEMS[value.unreadable] : error}
      onPick={(ms) => onChange({ ms: resolve(clockTimeOf(ms, face.zone)) })}
      onType={type}
    />
  );
}
