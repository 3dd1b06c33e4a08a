import type { TimeValue } from '@/components/ui/TimeField';
import { TIME_PROBLEMS } from '@/constants/wording/common';
import type { Format } from '@/lib/format/userFormat';
import { within } from '@/lib/math/range';
import type { Plan } from '@/lib/night/plan';
import type { Range } from '@/types/range';

export interface PlanForm {
  maxBacPct: number;
  start: TimeValue;
  end: TimeValue;
}

export function planFormOf({ maxBacPct, startMs, plannedEndMs }: Plan): PlanForm {
  return { maxBacPct, start: { ms: startMs }, end: { ms: plannedEndMs } };
}

export function readPlanForm({ maxBacPct, start, end }: PlanForm): Plan {
  return { maxBacPct, startMs: start.ms, plannedEndMs: end.ms };
}

export function startProblem(
  { startMs }: Plan,
  range: Range,
  format: Format,
  nowMs: number,
): string | undefined {
  if (startMs === null || within(startMs, range)) return undefined;
  if (startMs < range.min) return TIME_PROBLEMS.tooEarlyTonight(format.datedTime(range.min));
  if (startMs > nowMs) return TIME_PROBLEMS.notYet;
  return TIME_PROBLEMS.afterFirstDrink(format.datedTime(range.max));
}
