import { reviewNight } from '@/lib/estimate';
import type { EndedNight, NightLog, Verdict } from '@/types/records';
import { carriedIntake, CARRY_REACH_MS, intakeOf } from './carryOver';
import { isEnded } from './logs';
import { judgedLimits } from './maximum';
import { startMsOf } from './span';

/** For a night on its way to storage, where the same transaction judges it. */
export const NOT_YET_JUDGED: Verdict = {
  peakBacPct: 0,
  peakCarriedIn: false,
  minutesAboveMax: 0,
  judgedMaxBacPct: 0,
};

export function keptMaximum({ minutesAboveMax }: Verdict): boolean {
  return minutesAboveMax === 0;
}

function judge(earlier: readonly NightLog[], log: NightLog<EndedNight>): Verdict {
  const { night } = log;
  const startMs = startMsOf(night);
  const intake = [...carriedIntake(earlier, night, startMs), ...intakeOf(log)];
  const limits = judgedLimits(log);
  const { peak, minutesAboveEach } = reviewNight(intake, night, startMs, limits);
  const passed = limits.find((_, index) => minutesAboveEach[index] > 0);
  const atPeak = limits.findLast(({ tMs }) => tMs < peak.tMs);
  return {
    peakBacPct: peak.bacPct,
    peakCarriedIn: peak.bacPct > 0 && !atPeak,
    minutesAboveMax: minutesAboveEach.reduce((sum, minutes) => sum + minutes, 0),
    judgedMaxBacPct: (passed ?? atPeak ?? limits.at(0))?.bacPct ?? night.maxBacPct,
  };
}

/** The ended nights from `fromMs` onward whose stored verdict no longer holds, corrected. */
export function correctedVerdicts(logs: readonly NightLog[], fromMs: number): EndedNight[] {
  const starts = logs.map(({ night }) => startMsOf(night));
  let firstInReach = 0;
  return logs.flatMap((log, index) => {
    if (!isEnded(log) || starts[index] < fromMs) return [];
    while (starts[firstInReach] < starts[index] - CARRY_REACH_MS) firstInReach++;
    const verdict = judge(logs.slice(firstInReach, index), log);
    const fields = Object.keys(verdict) as (keyof Verdict)[];
    const holds = fields.every((field) => verdict[field] === log.night[field]);
    return holds ? [] : { ...log.night, ...verdict };
  });
}
