import type { ActiveNight, Drink, EndedNight, NightLog } from '@/types/records';

// A list of logs is always in order of start, oldest first. An active night is the last.

export function isActive(log: NightLog | undefined): log is NightLog<ActiveNight> {
  return log?.night.status === 'active';
}

export function isEnded(log: NightLog | undefined): log is NightLog<EndedNight> {
  return log?.night.status === 'ended';
}

export function activeLog(logs: readonly NightLog[]): NightLog<ActiveNight> | undefined {
  const last = logs.at(-1);
  return isActive(last) ? last : undefined;
}

export function findLog(logs: readonly NightLog[], nightId: string): NightLog | undefined {
  return logs.find(({ night }) => night.id === nightId);
}

export function withReplaced(logs: readonly NightLog[], changed: readonly NightLog[]): NightLog[] {
  return logs.map((log) => findLog(changed, log.night.id) ?? log);
}

export function newestFirst(a: Drink, b: Drink): number {
  return a.consumedAt + a.createdAt > b.consumedAt + b.createdAt ? -1 : 1;
}
