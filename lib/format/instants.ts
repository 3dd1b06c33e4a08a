import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { IsoTime } from '@/types/records';

export interface ClockTime {
  hours: number;
  minutes: number;
}

export function toIso(ms: number): IsoTime {
  return new Date(ms).toISOString();
}

export function toMs(time: IsoTime): number {
  return Date.parse(time);
}

export function floorToMinute(ms: number): number {
  return Math.floor(ms / MINUTE_MS) * MINUTE_MS;
}

export function clockTimeOf(ms: number): ClockTime {
  const date = new Date(ms);
  return { hours: date.getHours(), minutes: date.getMinutes() };
}

/** Changes with the time zone, and not with daylight saving: it holds both seasons' offsets. */
export function zoneSignature(ms: number): string {
  const year = new Date(ms).getUTCFullYear();
  return [0, 6].map((month) => new Date(Date.UTC(year, month)).getTimezoneOffset()).join();
}

export function readsAs(ms: number, time: ClockTime): boolean {
  const { hours, minutes } = clockTimeOf(ms);
  return hours === time.hours && minutes === time.minutes;
}

/**
 * Walks real time until the local clock reads `time`. Calendar arithmetic would get the repeated
 * and the skipped hour of daylight saving wrong.
 */
function walkTo(time: ClockTime, fromMs: number, direction: 1 | -1): number {
  // Every zone's offset is a whole number of quarter hours, so only those minutes can match.
  const quarterMs = HOUR_MS / 4;
  const gapMs = (direction * (time.minutes * MINUTE_MS - fromMs)) % quarterMs;
  let ms = fromMs + direction * ((gapMs + quarterMs) % quarterMs);
  while (Number.isFinite(ms) && !readsAs(ms, time)) ms += direction * quarterMs;
  return ms;
}

/** What a clock time means for a planned end: the first such minute after `afterMs`. */
export function nextOccurrence(time: ClockTime, afterMs: number): number {
  return walkTo(time, floorToMinute(afterMs) + MINUTE_MS, 1);
}

/** What a clock time means for a drink or a start: the last such minute up to `untilMs`. */
export function latestOccurrence(time: ClockTime, untilMs: number): number {
  return walkTo(time, floorToMinute(untilMs), -1);
}

/** The first whole local hour at or after `ms`. Some zones are not whole hours from UTC. */
export function ceilToLocalHour(ms: number): number {
  const minuteMs = Math.ceil(ms / MINUTE_MS) * MINUTE_MS;
  return minuteMs + ((60 - clockTimeOf(minuteMs).minutes) % 60) * MINUTE_MS;
}
