import { DRINKS } from '@/constants/wording/drinks';
import type { Format } from '@/lib/format/userFormat';
import type { DrinkWait } from '@/lib/night/advice';

export function describeWait(wait: DrinkWait, format: Format, nowMs: number): string | undefined {
  if (wait === null) return undefined;
  return wait === 'none' ? DRINKS.notInPlan : DRINKS.notBefore(format.timeFrom(nowMs, wait));
}
