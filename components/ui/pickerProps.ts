import type { ClockFace } from '@/lib/format/times';
import type { FieldFrameProps } from './Field';

// Shared by the phone's pickers and their web twins.

export interface PickerProps extends FieldFrameProps {
  shownMs: number;
  face: ClockFace;
  testID: string;
}

export interface TimePickerProps extends PickerProps {
  /** Gets a moment at which the clock reads as picked, on any day. */
  onPick: (ms: number) => void;
  /** Only a browser takes a typed time. */
  typed?: string;
  onType: (text: string) => void;
}

export interface DatePickerProps extends PickerProps {
  /** Gets days since 1970, or null while the date is incomplete. */
  onPick: (day: number | null) => void;
}
