import type { ClockTime } from '@/lib/format/instants';
import type { ClockTimeProblem } from '@/lib/format/parseClockTime';
import type { Parsed } from '@/lib/format/typedText';
import type { FieldFrameProps } from './Field';

/** Shared by the phone's picker and its web twin, which takes typed text. */
export interface TimeInputProps extends FieldFrameProps {
  shownMs: number;
  typed?: string;
  clock24: boolean;
  onPick: (time: Parsed<ClockTime, ClockTimeProblem>, typed?: string) => void;
  testID: string;
}
