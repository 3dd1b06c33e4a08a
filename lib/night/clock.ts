import { CLOCK_TOLERANCE_MS, LONGEST_NIGHT_MS, MAX_REPAIRABLE_NIGHTS } from '@/constants/limits';
import { floorToMinute, stampAfter, toIso, toMs } from '@/lib/time/instants';
import type { Drink, IsoTime, Night, NightLog } from '@/types/records';
import { activeLog } from './logs';
import { holding, lastEntryMs, startMsOf } from './span';

// The phone's clock is "now". The app cannot tell whether a stamp ahead of it came from a clock
// that was fast then or is slow now, so that stamp counts as now, which errs toward more alcohol.

/** The stamp for something logged as "now": never before what is already logged. */
export function loggingTimeMs(logs: readonly NightLog[], nowMs: number): number {
  return Math.max(floorToMinute(nowMs), lastEntryMs(logs));
}

export function checkClock(
  logs: readonly NightLog[],
  nowMs: number,
): 'agrees' | 'repairable' | 'beyond_repair' {
  if (lastEntryMs(logs) - floorToMinute(nowMs) <= CLOCK_TOLERANCE_MS) return 'agrees';
  const ahead = logs.filter((log) => lastEntryMs([log]) > nowMs);
  return ahead.length > MAX_REPAIRABLE_NIGHTS ? 'beyond_repair' : 'repairable';
}

function movedBack({ night, drinks }: NightLog, byMs: number, nowMs: number): NightLog {
  const startMoves = startMsOf(night) > nowMs;
  // Drinks stamped by two different wrong clocks must still fit in one night.
  const floorMs = startMoves ? -Infinity : floorToMinute(nowMs) - LONGEST_NIGHT_MS;
  const moves = (time: IsoTime): boolean => startMoves || floorToMinute(toMs(time)) > nowMs;
  const move = (time: IsoTime): IsoTime =>
    moves(time) ? toIso(Math.max(floorMs, toMs(time) - byMs)) : time;
  const updatedAt = toIso(nowMs);

  const { plannedEndAt } = night;
  // An end before the start was chosen after the clock had been put right.
  const endMoves = startMoves && plannedEndAt !== null && plannedEndAt > night.startAt;
  const moved: Night = {
    ...night,
    ...(night.status === 'ended' && { endedAt: move(night.endedAt) }),
    startAt: move(night.startAt),
    plannedEndAt: endMoves ? move(plannedEndAt) : plannedEndAt,
    maxChanges: night.maxChanges.map((change) => ({ ...change, at: move(change.at) })),
    maxRaisedAt: night.maxRaisedAt && move(night.maxRaisedAt),
    confirmedAt: move(night.confirmedAt),
    createdAt: move(night.createdAt),
    updatedAt,
  };
  // A drink that lands in another's minute must still be the later one, which Repeat logs.
  let createdAt: IsoTime | undefined;
  const inLoggedOrder = [...drinks].sort((a, b) => toMs(a.createdAt) - toMs(b.createdAt));
  const movedDrinks = inLoggedOrder.map((drink): Drink => {
    const stays = !moves(drink.consumedAt);
    createdAt = stays ? drink.createdAt : stampAfter(createdAt, toMs(move(drink.createdAt)));
    return stays ? drink : { ...drink, consumedAt: move(drink.consumedAt), createdAt, updatedAt };
  });
  return holding(moved, movedDrinks);
}

/** No two starts the same, and the active night's still the last. */
function withStartsInOrder(logs: readonly NightLog[]): NightLog[] {
  const active = activeLog(logs);
  const latestMs = active ? startMsOf(active.night) : Infinity;
  const startOf = ({ night }: NightLog): number => Math.min(toMs(night.startAt), latestMs);
  let startAt: IsoTime | undefined;
  return [...logs]
    .sort((a, b) => startOf(a) - startOf(b) || logs.indexOf(a) - logs.indexOf(b))
    .map((log) => {
      startAt = stampAfter(startAt, startOf(log));
      return startAt === log.night.startAt ? log : holding({ ...log.night, startAt }, log.drinks);
    });
}

/** Moves the drinks and starts that are ahead back, gaps kept, so that the latest is now. */
export function repairedTimes(logs: readonly NightLog[], nowMs: number): NightLog[] {
  const byMs = lastEntryMs(logs) - floorToMinute(nowMs);
  return withStartsInOrder(
    logs.map((log) => (lastEntryMs([log]) > nowMs ? movedBack(log, byMs, nowMs) : log)),
  );
}
