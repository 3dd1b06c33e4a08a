import { tzOffset } from '@date-fns/tz';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';

// Everything here takes the zone by name. Hermes keeps `Date` in the zone that the app started in.

export interface ClockTime {
  hours: number;
  minutes: number;
}

/** Offsets are whole quarter hours, and change only on one. */
export const QUARTER_HOUR_MS = HOUR_MS / 4;

// On a phone each look-up is a native call, and a chart makes dozens.
const knownOffsets = new Map<string, number>();

function offsetMs(ms: number, zone: string): number {
  const key = `${zone} ${Math.floor(ms / QUARTER_HOUR_MS)}`;
  const offset = knownOffsets.get(key) ?? tzOffset(zone, new Date(ms)) * MINUTE_MS;
  if (Number.isNaN(offset)) throw new RangeError(`No local time for ${key}`);
  knownOffsets.set(key, offset);
  return offset;
}

/** A date whose UTC fields read as the local clock and calendar do. */
function wallClock(ms: number, zone: string): Date {
  return new Date(ms + offsetMs(ms, zone));
}

export function clockTimeOf(ms: number, zone: string): ClockTime {
  const wall = wallClock(ms, zone);
  return { hours: wall.getUTCHours(), minutes: wall.getUTCMinutes() };
}

/** The local date, as days since 1970. */
export function dayOf(ms: number, zone: string): number {
  return Math.floor(wallClock(ms, zone).getTime() / DAY_MS);
}

/** The local month, as months since the year 0. */
export function monthOf(ms: number, zone: string): number {
  const wall = wallClock(ms, zone);
  return wall.getUTCFullYear() * 12 + wall.getUTCMonth();
}

/** When the local clock reads `time` on `day`. A time that spring skips lands an hour off. */
export function instantOn(day: number, { hours, minutes }: ClockTime, zone: string): number {
  const wallMs = day * DAY_MS + hours * HOUR_MS + minutes * MINUTE_MS;
  return wallMs - offsetMs(wallMs - offsetMs(wallMs, zone), zone);
}

/** In the hour that autumn repeats, which of the two this is. Otherwise null. */
export function repeatOf(ms: number, zone: string): 'first' | 'second' | null {
  const offset = offsetMs(ms, zone);
  const repeatsToward = (direction: 1 | -1): boolean => {
    const other = offsetMs(ms + direction * DAY_MS, zone);
    return direction * (offset - other) > 0 && offsetMs(ms + offset - other, zone) === other;
  };
  if (repeatsToward(1)) return 'first';
  return repeatsToward(-1) ? 'second' : null;
}

/** The first whole local hour at or after `ms`. Some zones are not whole hours from UTC. */
export function ceilToLocalHour(ms: number, zone: string): number {
  const minuteMs = Math.ceil(ms / MINUTE_MS) * MINUTE_MS;
  return minuteMs + ((60 - clockTimeOf(minuteMs, zone).minutes) % 60) * MINUTE_MS;
}
