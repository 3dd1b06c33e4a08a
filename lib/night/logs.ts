import type { ActiveNight, EndedNight, Night, NightLog } from '@/types/records';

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

export function logsBefore(logs: readonly NightLog[], night: Night): NightLog[] {
  return logs.filter((log) => log.night.startAt < night.startAt);
}

export function logsAfter(logs: readonly NightLog[], night: Night): NightLog[] {
  return logs.filter((log) => log.night.startAt > night.startAt);
}
