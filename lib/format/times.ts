import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { MINUTE_MS } from '@/constants/time';
import { NEARBY_DAYS } from '@/constants/wording/common';

export function formatTime(ms: number, clock24: boolean): string {
  // A no-break space, so that "PM" is never alone on a line.
  return lightFormat(ms, clock24 ? 'HH:mm' : 'h:mm\u00a0a');
}

export function formatHour(ms: number, clock24: boolean): string {
  return lightFormat(ms, clock24 ? 'HH:mm' : 'h a');
}

export function formatDay(ms: number): string {
  return format(ms, 'EEE d MMM');
}

export function formatDate(ms: number): string {
  return format(ms, 'EEE d MMM yyyy');
}

export function formatMonth(ms: number): string {
  return format(ms, 'MMMM yyyy');
}

export function formatNearbyDay(ms: number, nowMs: number): string {
  return NEARBY_DAYS[differenceInCalendarDays(ms, nowMs)] ?? formatDay(ms);
}

export function formatDuration(ms: number): string {
  const total = Math.ceil(ms / MINUTE_MS);
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
