import { TZDateMini } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { MINUTE_MS } from '@/constants/time';
import { NEARBY_DAYS, REPEATED_HOUR } from '@/constants/wording/common';
import { clockTimeOf, dayOf, repeatOf } from '@/lib/time/localTime';

/** How the user's clock reads. */
export interface ClockFace {
  zone: string;
  clock24: boolean;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The bare reading, as a time field holds it. */
export function formatClockTime(ms: number, { zone, clock24 }: ClockFace): string {
  const { hours, minutes } = clockTimeOf(ms, zone);
  if (clock24) return `${twoDigits(hours)}:${twoDigits(minutes)}`;
  // A no-break space, so that "PM" is never alone on a line.
  return `${hours % 12 || 12}:${twoDigits(minutes)}\u00a0${hours < 12 ? 'AM' : 'PM'}`;
}

export function formatTime(ms: number, face: ClockFace): string {
  const repeat = repeatOf(ms, face.zone);
  return formatClockTime(ms, face) + (repeat ? ` ${REPEATED_HOUR[repeat]}` : '');
}

export function formatHour(ms: number, face: ClockFace): string {
  return formatClockTime(ms, face).replace(/:\d\d\u00a0/, ' ');
}

const DATE_PATTERNS = {
  weekday: 'EEE',
  dayOfMonth: 'd MMM',
  day: 'EEE d MMM',
  full: 'EEE d MMM yyyy',
  month: 'MMMM yyyy',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(ms: number, style: DateStyle, zone: string): string {
  return format(new TZDateMini(ms, zone), DATE_PATTERNS[style]);
}

export function formatNearbyDay(ms: number, nowMs: number, zone: string): string {
  return NEARBY_DAYS[dayOf(ms, zone) - dayOf(nowMs, zone)] ?? formatDate(ms, 'day', zone);
}

export function formatDuration(ms: number): string {
  const total = Math.ceil(ms / MINUTE_MS);
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
