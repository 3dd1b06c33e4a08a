import { MINUTE_MS } from '@/constants/time';
import type { IsoTime } from '@/types/records';

export function toIso(ms: number): IsoTime {
  return new Date(ms).toISOString();
}

export function toMs(time: IsoTime): number {
  return Date.parse(time);
}

export function floorToMinute(ms: number): number {
  return Math.floor(ms / MINUTE_MS) * MINUTE_MS;
}

/** `ms`, but strictly after `previous`, so that stored times also give the order of events. */
export function stampAfter(previous: IsoTime | undefined, ms: number): IsoTime {
  return toIso(previous ? Math.max(ms, toMs(previous) + 1) : ms);
}
