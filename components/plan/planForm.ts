import type { TimeValue } from '@/components/ui/TimeField';
import type { Plan } from '@/lib/night/plan';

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
