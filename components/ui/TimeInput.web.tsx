import type { ReactElement } from 'react';
import { parseClockTime } from '@/lib/format/parseClockTime';
import { formatTime } from '@/lib/format/times';
import { Field } from './Field';
import type { TimeInputProps } from './timeInputProps';

export function TimeInput({
  shownMs,
  typed,
  clock24,
  onPick,
  ...field
}: TimeInputProps): ReactElement {
  return (
    <Field
      {...field}
      selectTextOnFocus
      value={typed ?? formatTime(shownMs, clock24)}
      onChangeText={(text) => onPick(parseClockTime(text, clock24), text)}
    />
  );
}
