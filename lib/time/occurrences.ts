import { MINUTE_MS } from '@/constants/time';
import type { Range } from '@/types/range';
import { floorToMinute } from './instants';
import { clockTimeOf, QUARTER_HOUR_MS, type ClockTime } from './localTime';

export function readsAs(ms: number, time: ClockTime, zone: string): boolean {
  const { hours, minutes } = clockTimeOf(ms, zone);
  return hours === time.hours && minutes === time.minutes;
}

/**
 * Walks real time until the local clock reads `time`. Calendar arithmetic would get the repeated
 * and the skipped hour of daylight saving wrong.
 */
function walkTo(time: ClockTime, fromMs: number, direction: 1 | -1, zone: string): number {
  const gapMs = (direction * (time.minutes * MINUTE_MS - fromMs)) % QUARTER_HOUR_MS;
  let ms = fromMs + direction * ((gapMs + QUARTER_HOUR_MS) % QUARTER_HOUR_MS);
  while (!readsAs(ms, time, zone)) ms += direction * QUARTER_HOUR_MS;
  return ms;
}

/** What a clock time means for a planned end: the first such minute after `afterMs`. */
export function nextOccurrence(time: ClockTime, afterMs: number, zone: string): number {
  return walkTo(time, floorToMinute(afterMs) + MINUTE_MS, 1, zone);
}

/** What it means for tonight's start and drinks: the last such minute up to `untilMs`. */
export function latestOccurrence(time: ClockTime, untilMs: number, zone: string): number {
  return walkTo(time, floorToMinute(untilMs), -1, zone);
}

/** What it means in a past night: the minute nearest the span of its drinks. */
export function nearestOccurrence(time: ClockTime, { min, max }: Range, zone: string): number {
  const earlierMs = latestOccurrence(time, max, zone);
  const laterMs = nextOccurrence(time, max, zone);
  return min - earlierMs < laterMs - max ? earlierMs : laterMs;
}
